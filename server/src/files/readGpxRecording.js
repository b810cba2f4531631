import { listChildren, readNumber, readText, readTimeS } from './xml.js';

/** @import { Recording } from './types.js' */

// `type` is free text, in any language, or one platform's number. Anything unknown is a ride.
const RUN_TYPE_PATTERN = /run|jog|^9$/i;
const OTHER_TYPE_PATTERN = /hik|walk|swim|ski|row|kayak|paddl|skat|motor|^(4|10)$/i;

/**
 * @param {object} gpx The root element.
 * @param {(element: object) => object} [readPoint] For a caller that needs less of each point.
 * @returns {Recording}
 */
export function readGpxRecording(gpx, readPoint = readTimedPoint) {
  const tracks = listChildren(gpx, 'trk');
  const routes = listChildren(gpx, 'rte');
  const trackSegments = tracks
    .flatMap((track) => listChildren(track, 'trkseg'))
    .map((segment) => listChildren(segment, 'trkpt'));
  const hasTrack = trackSegments.some((points) => points.length > 0);
  const segments = hasTrack ? trackSegments : routes.map((route) => listChildren(route, 'rtept'));
  const [first] = hasTrack ? tracks : routes;
  return {
    sport: identifySport(readText(first?.type)),
    name: readText(first?.name) || readText(gpx.metadata?.name),
    segments: segments.map((points) => points.map(readPoint)),
  };
}

function identifySport(type) {
  if (RUN_TYPE_PATTERN.test(type)) return 'run';
  return OTHER_TYPE_PATTERN.test(type) ? 'other' : 'cycle';
}

// GPX has no sensor fields, so each exporter uses one of these extensions.
function readTimedPoint({ time, lat, lon, ele, extensions }) {
  const sensors = { ...extensions, ...extensions?.TrackPointExtension };
  return {
    timeS: readTimeS(time),
    latitude: readNumber(lat),
    longitude: readNumber(lon),
    altitudeM: readNumber(ele),
    powerW: readNumber(
      sensors.power ?? sensors.PowerInWatts ?? sensors.PowerExtension?.PowerInWatts,
    ),
    heartRateBpm: readNumber(sensors.hr ?? sensors.heartrate),
    cadenceRpm: readNumber(sensors.cad ?? sensors.cadence),
  };
}
