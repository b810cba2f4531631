import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { findMapRegion } from '../findMapRegion';

const FOLLOW_ANIMATION_MS = 500;

/**
 * A route and pins on the system's map. It fills its parent.
 *
 * @param {import('../services').RouteMapProps} props
 */
export function RouteMap(props) {
  const { coordinates = [], color, markers = [], center, isInteractive = false, onPress } = props;
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => findMapRegion(props));
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude } = center ?? {};

  // Before the map is ready, Android drops the move, and iOS takes its zoom from an unframed map.
  useEffect(() => {
    if (!isReady || latitude === undefined) return;
    const camera = { center: { latitude, longitude } };
    mapRef.current.animateCamera(camera, { duration: FOLLOW_ANIMATION_MS });
  }, [isReady, latitude, longitude]);

  const reportPress = ({ nativeEvent }) => onPress?.(nativeEvent.coordinate);
  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      // A map that pans would trap the scrolling of the page around it. A pinch still zooms.
      scrollEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={reportPress}
      // Google's map reports a tap on a place's label only here.
      onPoiClick={reportPress}
      style={StyleSheet.absoluteFill}
    >
      {coordinates.length > 1 ? (
        <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={4} />
      ) : null}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={marker.coordinate}
          pinColor={marker.color}
          title={marker.label}
        />
      ))}
    </MapView>
  );
}
