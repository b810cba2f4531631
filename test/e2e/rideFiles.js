import { writeFitActivity } from '../../server/src/files/writeFitActivity.js';

/**
 * @param {{ start: string, durationS?: number, powerW?: number | null, name?: string, sport?: string }} ride
 * @returns {{ name: string, buffer: Buffer }} A steady ride with heart rate, as a FIT file.
 */
export function buildFitFile({
  start,
  durationS = 3600,
  powerW = 200,
  name = 'ride.fit',
  sport = 'cycle',
}) {
  const fillChannel = (value) => (value === null ? null : Array(durationS).fill(value));
  const samples = {
    powerW: fillChannel(powerW),
    heartRateBpm: fillChannel(145),
    cadenceRpm: null,
    altitudeM: null,
    resumeIndexes: [],
  };
  return {
    name,
    buffer: writeFitActivity({ start, sport, samples, distanceM: durationS * 8 }),
  };
}
