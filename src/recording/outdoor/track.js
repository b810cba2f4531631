import { calculateSplits, getSplitLengthM } from '@peakward/training';
import { MAX_FIX_GAP_MS } from '../gps/fixFilter.js';
import { createAscentCounter } from './ascent.js';
import { createLiveRoute } from './route.js';

const MAX_POINT_GAP_S = MAX_FIX_GAP_MS / 1000;

/**
 * What a ride's `point` events determine. It is changed in place, as the ride's state is.
 *
 * @typedef {object} Track
 * @property {Record<'latitude' | 'longitude' | 'altitudeM' | 'distanceM', (number | null)[]>} channels
 * @property {number} distanceM
 * @property {number} lastPointS The timer time of the last point.
 * @property {number} trackedS The time between points that no gap separates.
 * @property {(number | null)[]} heartRateBpm The ride's own channel.
 * @property {number} splitLengthM
 * @property {object[]} splits The complete ones.
 * @property {ReturnType<typeof createAscentCounter>} ascent
 * @property {ReturnType<typeof createLiveRoute>} route
 */

/**
 * @param {import('../types.js').OutdoorSetup} setup
 * @param {Track['heartRateBpm']} heartRateBpm
 * @returns {Track}
 */
export function createTrack({ sport, units }, heartRateBpm) {
  return {
    channels: { latitude: [], longitude: [], altitudeM: [], distanceM: [] },
    distanceM: 0,
    lastPointS: 0,
    trackedS: 0,
    heartRateBpm,
    splitLengthM: getSplitLengthM(sport, units),
    splits: [],
    ascent: createAscentCounter(),
    route: createLiveRoute(),
  };
}

/** @param {Track} track */
export function addTrackSecond({ channels, distanceM }) {
  channels.latitude.push(null);
  channels.longitude.push(null);
  channels.altitudeM.push(null);
  channels.distanceM.push(distanceM);
}

/** @param {Track} track */
export function resumeTrack(track) {
  track.ascent.skipNextChange();
}

// The seconds in a tunnel share its length, so that splits and steps get their own part of it.
function interpolateDistance(track, gainedM) {
  const { channels, distanceM: startM, lastPointS } = track;
  const gapS = channels.distanceM.length - lastPointS;
  for (let second = 1; second <= gapS; second += 1) {
    const distanceM = startM + (gainedM * second) / gapS;
    channels.distanceM[lastPointS + second - 1] = Math.round(distanceM * 10) / 10;
  }
  track.distanceM = channels.distanceM.at(-1);
  track.lastPointS += gapS;
  if (gapS <= MAX_POINT_GAP_S) track.trackedS += gapS;
}

/**
 * @param {Track} track With at least one second.
 * @param {number} latitude
 * @param {number} longitude
 * @param {number | null} altitudeM
 * @param {number} gainedM Since the previous point.
 * @param {number} [accuracyM]
 */
export function addTrackPoint(track, latitude, longitude, altitudeM, gainedM, accuracyM) {
  const { channels, heartRateBpm, splitLengthM } = track;
  const index = channels.distanceM.length - 1;
  channels.latitude[index] = latitude;
  channels.longitude[index] = longitude;
  channels.altitudeM[index] = altitudeM;
  interpolateDistance(track, gainedM);
  track.route.addPosition({ latitude, longitude });
  if (gainedM > 0 && altitudeM !== null) track.ascent.addAltitude(altitudeM, accuracyM);

  const splitCount = Math.floor(track.distanceM / splitLengthM);
  if (splitCount > track.splits.length) {
    track.splits = calculateSplits({ ...channels, heartRateBpm }, splitLengthM).slice(
      0,
      splitCount,
    );
  }
}
