import { encodeRoute } from './track.js';

/** @import { RideSamples } from '@peakward/training/src/ride/types.js' */

/**
 * @param {RideSamples} samples
 * @returns {boolean} Each latitude has a longitude, and `distanceM` never decreases.
 */
export function hasConsistentTrack({ latitude, longitude, distanceM }) {
  const isPaired = (value, index) => (value === null) === (longitude[index] === null);
  const isOrdered = (valueM, index) => index === 0 || valueM >= distanceM[index - 1];
  const hasPairs = latitude && longitude ? latitude.every(isPaired) : !latitude && !longitude;
  return hasPairs && (distanceM ?? []).every(isOrdered);
}

/**
 * @param {RideSamples | null | undefined} samples
 * @returns {string | null} An encoded polyline, or null without two positions.
 */
export function encodeSampledRoute(samples) {
  if (!samples?.latitude) return null;
  return encodeRoute(
    samples.latitude.map((latitude, index) => ({ latitude, longitude: samples.longitude[index] })),
  );
}
