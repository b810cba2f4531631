import { Profile } from '@garmin/fitsdk';
import { countSamples } from '@peakward/training';
import { SECOND_MS } from '../time.js';
import { encodeFit, FIT_SPORTS, SEMICIRCLES_PER_DEGREE } from './fit.js';
import { buildTrackFields } from './sampledTrack.js';

/** @import { RideSamples } from '@peakward/training/src/ride/types.js' */

const { ACTIVITY, EVENT, LAP, RECORD, SESSION, WORKOUT } = Profile.MesgNum;

/** Samples mark where a pause was, but not its length. */
const PAUSE_S = 60;

/**
 * @param {object} ride
 * @param {string} ride.start An ISO 8601 instant.
 * @param {'cycle' | 'run'} ride.sport
 * @param {RideSamples} ride.samples
 * @param {number | null} [ride.distanceM]
 * @param {[latitude: number, longitude: number][] | null} [ride.positions] Any number of them,
 *   spread evenly over the ride.
 * @param {string | null} [ride.name]
 * @returns {Buffer}
 */
export function writeFitActivity({ start, sport, samples, distanceM, positions, name }) {
  const durationS = countSamples(samples);
  const getTime = (offsetS) => new Date(Date.parse(start) + offsetS * SECOND_MS);
  const buildTimerEvent = (eventType, offsetS) => ({
    mesgNum: EVENT,
    timestamp: getTime(offsetS),
    event: 'timer',
    eventType,
  });

  const messages = name ? [{ mesgNum: WORKOUT, wktName: name }] : [];
  messages.push(buildTimerEvent('start', 0));
  let offsetS = 0;
  for (let index = 0; index < durationS; index += 1) {
    if (samples.resumeIndexes.includes(index)) {
      messages.push(
        buildTimerEvent('stopAll', offsetS),
        buildTimerEvent('start', offsetS + PAUSE_S),
      );
      offsetS += PAUSE_S;
    }
    const share = index / Math.max(1, durationS - 1);
    messages.push({
      mesgNum: RECORD,
      timestamp: getTime(offsetS),
      distance: distanceM && distanceM * share,
      ...buildSensorFields(samples, index),
      ...buildTrackFields(samples, index),
      ...(positions?.length > 0 && buildPositionFields(positions, share)),
    });
    offsetS += 1;
  }

  const timestamp = getTime(offsetS);
  const totals = {
    timestamp,
    startTime: getTime(0),
    sport: FIT_SPORTS[sport],
    totalTimerTime: durationS,
    totalElapsedTime: offsetS,
    totalDistance: distanceM,
  };
  return encodeFit({ type: 'activity', timeCreated: getTime(0) }, [
    ...messages,
    buildTimerEvent('stopAll', offsetS),
    { mesgNum: LAP, ...totals },
    { mesgNum: SESSION, ...totals, firstLapIndex: 0, numLaps: 1 },
    { mesgNum: ACTIVITY, timestamp, totalTimerTime: durationS, numSessions: 1 },
  ]);
}

function buildSensorFields({ powerW, heartRateBpm, cadenceRpm, altitudeM }, index) {
  return {
    power: powerW?.[index],
    heartRate: heartRateBpm?.[index],
    cadence: cadenceRpm?.[index],
    enhancedAltitude: altitudeM?.[index],
  };
}

function buildPositionFields(positions, share) {
  const [latitude, longitude] = positions[Math.round(share * (positions.length - 1))];
  return {
    positionLat: Math.round(latitude * SEMICIRCLES_PER_DEGREE),
    positionLong: Math.round(longitude * SEMICIRCLES_PER_DEGREE),
  };
}
