import { FileError } from './fileError.js';
import { selectMainRecording } from './selectMainRecording.js';
import { listChildren, readNumber, readText, readTimeS } from './xml.js';

/** @import { Recording } from './types.js' */

/**
 * @param {object} database The root element.
 * @returns {Recording}
 */
export function readTcxRecording(database) {
  const activities = listChildren(database.Activities, 'Activity');
  if (activities.length === 0) throw new FileError('notAnActivity');
  return selectMainRecording(activities.map(readActivity));
}

function readActivity(activity) {
  const laps = listChildren(activity, 'Lap');
  const segments = readSegments(laps);
  const lapStartsS = laps.map((lap) => readTimeS(lap.StartTime)).filter(Boolean);
  return {
    sport: identifySport(readText(activity.Sport), segments),
    segments,
    startS: lapStartsS.sort((left, right) => left - right)[0],
    timerS: sumLaps(laps, 'TotalTimeSeconds'),
    distanceM: sumLaps(laps, 'DistanceMeters'),
  };
}

// The format's only other sport is `Other`, which some platforms also use for a virtual ride.
function identifySport(sport, segments) {
  if (/^running$/i.test(sport)) return 'run';
  const hasPower = segments.some((points) => points.some(({ powerW }) => powerW > 0));
  return /^(biking|cycling)$/i.test(sport) || hasPower ? 'cycle' : 'other';
}

// A new lap continues the ride, and a further track within a lap follows a timer stop.
function readSegments(laps) {
  const segments = [[]];
  for (const lap of laps) {
    listChildren(lap, 'Track').forEach((track, index) => {
      if (index > 0) segments.push([]);
      for (const point of listChildren(track, 'Trackpoint')) segments.at(-1).push(readPoint(point));
    });
  }
  return segments;
}

function readPoint(point) {
  const extension = point.Extensions?.TPX;
  return {
    timeS: readTimeS(point.Time),
    latitude: readNumber(point.Position?.LatitudeDegrees),
    longitude: readNumber(point.Position?.LongitudeDegrees),
    distanceM: readNumber(point.DistanceMeters),
    altitudeM: readNumber(point.AltitudeMeters),
    powerW: readNumber(extension?.Watts),
    heartRateBpm: readNumber(point.HeartRateBpm?.Value),
    cadenceRpm: readNumber(point.Cadence ?? extension?.RunCadence),
  };
}

// A total that misses a lap would be too low, so the points then decide.
function sumLaps(laps, name) {
  const values = laps.map((lap) => readNumber(lap[name]));
  return values.includes(null) ? null : values.reduce((sum, value) => sum + value, 0);
}
