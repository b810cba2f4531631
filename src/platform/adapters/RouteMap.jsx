import { StyleSheet } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';

const MARGIN_FACTOR = 1.3;
const MIN_SPAN_DEGREES = 0.005;

function measureSpan(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return [(min + max) / 2, Math.max(MIN_SPAN_DEGREES, (max - min) * MARGIN_FACTOR)];
}

/**
 * A route on the system's map. It fills its parent.
 *
 * @param {import('../services').RouteMapProps} props
 */
export function RouteMap({ coordinates, color }) {
  const [latitude, latitudeDelta] = measureSpan(coordinates.map((point) => point.latitude));
  const [longitude, longitudeDelta] = measureSpan(coordinates.map((point) => point.longitude));
  return (
    <MapView
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      // A map that pans would trap the scrolling of the page around it. A pinch still zooms.
      scrollEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={4} />
    </MapView>
  );
}
