import { geoGraticule, geoMercator, geoPath } from 'd3-geo';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';
import { findMapRegion } from '../../src/platform/findMapRegion';
import { useTheme } from '../../src/theme';

const COUNTRIES = feature(world, world.objects.countries);
const GRID_CELL_COUNT = 6;
const MAX_GRID_SPAN_DEGREES = 4;
const MAX_LATITUDE = 80;
const MAX_TAP_MOVEMENT_PX = 4;
const ZOOM_PER_WHEEL_PIXEL = 0.003;
const LINE = { vectorEffect: 'non-scaling-stroke', strokeLinejoin: 'round' };

const toPosition = ({ longitude, latitude }) => [longitude, latitude];

function listCorners({ latitude, longitude, latitudeDelta, longitudeDelta }, factor) {
  return [-factor, factor].map((offset) => [
    longitude + offset * longitudeDelta,
    Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude + offset * latitudeDelta)),
  ]);
}

function drawBackground(region, { width, height }) {
  const corners = { type: 'MultiPoint', coordinates: listCorners(region, 0.5) };
  const projection = geoMercator().fitSize([width, height], corners);
  const toPath = geoPath(projection);
  const span = Math.max(region.latitudeDelta, region.longitudeDelta);
  const grid = geoGraticule()
    .step([span / GRID_CELL_COUNT, span / GRID_CELL_COUNT])
    .extent(listCorners({ ...region, latitudeDelta: span, longitudeDelta: span }, 8));
  const gridPath = span < MAX_GRID_SPAN_DEGREES ? toPath(grid()) : '';
  return { projection, landPath: toPath(COUNTRIES), gridPath };
}

/**
 * Stands in for the system's map, over Natural Earth outlines. Drag to pan. The wheel zooms an
 * interactive map; hold Ctrl (or pinch) for any other.
 *
 * @param {import('../../src/platform/services').RouteMapProps} props
 */
export function RouteMap(props) {
  const [region] = useState(() => findMapRegion(props));
  const [size, setSize] = useState(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size ? <MapDrawing {...props} region={region} size={size} /> : null}
    </View>
  );
}

function MapDrawing(props) {
  const { coordinates = [], color, markers = [], center, isInteractive, onPress } = props;
  const { region, size } = props;
  const { colors } = useTheme();
  const background = useMemo(() => drawBackground(region, size), [region, size]);
  const { projection } = background;
  const routePath = useMemo(
    () => geoPath(projection)({ type: 'LineString', coordinates: coordinates.map(toPosition) }),
    [coordinates, projection],
  );
  const [camera, setCamera] = useState({ x: 0, y: 0, zoom: 1 });
  const dragDistancePx = useRef(0);

  const { zoom } = camera;
  const [focusX, focusY] = center
    ? projection(toPosition(center))
    : [size.width / 2, size.height / 2];
  const left = focusX + camera.x - size.width / zoom / 2;
  const top = focusY + camera.y - size.height / zoom / 2;

  function panCamera({ buttons, movementX, movementY }) {
    if (!buttons) return;
    dragDistancePx.current += Math.hypot(movementX, movementY);
    setCamera(({ x, y }) => ({ x: x - movementX / zoom, y: y - movementY / zoom, zoom }));
  }

  function reportTap({ clientX, clientY, currentTarget }) {
    if (dragDistancePx.current > MAX_TAP_MOVEMENT_PX) return;
    const { x, y } = currentTarget.getBoundingClientRect();
    const point = [left + (clientX - x) / zoom, top + (clientY - y) / zoom];
    const [longitude, latitude] = projection.invert(point);
    onPress?.({ latitude, longitude });
  }

  function listenForZoom(element) {
    function changeZoom(event) {
      if (!event.ctrlKey && !isInteractive) return;
      event.preventDefault();
      const factor = Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
      setCamera((current) => ({ ...current, zoom: current.zoom * factor }));
    }
    element.addEventListener('wheel', changeZoom, { passive: false });
    return () => element.removeEventListener('wheel', changeZoom);
  }

  return (
    <svg
      ref={listenForZoom}
      viewBox={`${left} ${top} ${size.width / zoom} ${size.height / zoom}`}
      onPointerDown={() => (dragDistancePx.current = 0)}
      onPointerMove={panCamera}
      onClick={reportTap}
      style={{ width: '100%', height: '100%', background: colors.accentTint }}
    >
      <path d={background.landPath} fill={colors.goodTint} stroke={colors.muted} {...LINE} />
      <path d={background.gridPath} fill="none" stroke={colors.card} opacity={0.7} {...LINE} />
      <path d={routePath} fill="none" stroke={color} strokeWidth={4} {...LINE} />
      {markers.map(({ id, coordinate, color: markerColor, label }) => (
        <g
          key={id}
          transform={`translate(${projection(toPosition(coordinate))}) scale(${1 / zoom})`}
        >
          <circle r={7} fill={markerColor} stroke="white" strokeWidth={2.5} />
          <text
            y={-13}
            fill={colors.text}
            textAnchor="middle"
            style={{ font: '700 12px sans-serif' }}
          >
            {label}
          </text>
        </g>
      ))}
    </svg>
  );
}
