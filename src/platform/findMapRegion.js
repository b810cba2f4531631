const MARGIN_FACTOR = 1.3;
const MIN_SPAN_DEGREES = 0.005;
const WORLD = { latitude: 20, longitude: 0, latitudeDelta: 130, longitudeDelta: 350 };

function measureSpan(values, maxSpanDegrees) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const spanDegrees = Math.max(MIN_SPAN_DEGREES, (max - min) * MARGIN_FACTOR);
  return [(min + max) / 2, Math.min(spanDegrees, maxSpanDegrees)];
}

/**
 * @param {import('./services').RouteMapProps} props
 * @returns {{ latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number }}
 *   A frame around the line, the markers and the centre, or the whole world if there are none.
 */
export function findMapRegion({ coordinates = [], markers = [], center }) {
  const points = [...coordinates, ...markers.map((marker) => marker.coordinate)];
  if (center) points.push(center);
  if (points.length === 0) return WORLD;
  const latitudes = points.map((point) => point.latitude);
  const longitudes = points.map((point) => point.longitude);
  const [latitude, latitudeDelta] = measureSpan(latitudes, WORLD.latitudeDelta);
  const [longitude, longitudeDelta] = measureSpan(longitudes, WORLD.longitudeDelta);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
