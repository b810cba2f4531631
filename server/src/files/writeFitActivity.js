import { FitWriter } from '@markw65/fit-file-writer';
import { countSamples } from '@peakward/training';
import { SECOND_MS } from '../time.js';
import { FIT_SPORTS, SEMICIRCLES_PER_DEGREE } from './fit.js';

/** @import { RideSamples } from '@peakward/training/src/ride/types.js' */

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
export function writeFitActivity(ride) {
  const { start, sport, samples, distanceM, name } = ride;
  // Garmin's encoder takes five times as long, which is minutes for an account's export.
  const writer = new FitWriter({ noCompressedTimestamps: true });
  const getTime = (offsetS) => writer.time(new Date(Date.parse(start) + offsetS * SECOND_MS));
  const writeMessage = (kind, fields) => writer.writeMessage(kind, omitNullFields(fields));
  const writeTimerEvent = (eventType, offsetS) =>
    writeMessage('event', { timestamp: getTime(offsetS), event: 'timer', event_type: eventType });

  const fileId = { type: 'activity', manufacturer: 'development', product: 1 };
  writeMessage('file_id', { ...fileId, time_created: getTime(0) });
  // The writer stores one byte for each character, and FIT text is UTF-8.
  if (name) writeMessage('workout', { wkt_name: Buffer.from(name).toString('latin1') });
  writeTimerEvent('start', 0);

  const durationS = countSamples(samples);
  const resumeIndexes = new Set(samples.resumeIndexes);
  let offsetS = 0;
  for (let index = 0; index < durationS; index += 1) {
    if (resumeIndexes.has(index)) {
      writeTimerEvent('stop_all', offsetS);
      offsetS += PAUSE_S;
      writeTimerEvent('start', offsetS);
    }
    const share = index / Math.max(1, durationS - 1);
    writeMessage('record', { timestamp: getTime(offsetS), ...buildRecord(ride, index, share) });
    offsetS += 1;
  }

  const timestamp = getTime(offsetS);
  const totals = {
    timestamp,
    start_time: getTime(0),
    sport: FIT_SPORTS[sport],
    total_timer_time: durationS,
    total_elapsed_time: offsetS,
    total_distance: distanceM,
  };
  writeTimerEvent('stop_all', offsetS);
  writeMessage('lap', totals);
  writeMessage('session', { ...totals, first_lap_index: 0, num_laps: 1 });
  writeMessage('activity', { timestamp, total_timer_time: durationS, num_sessions: 1 });
  const { buffer, byteOffset, byteLength } = writer.finish();
  return Buffer.from(buffer.slice(byteOffset, byteOffset + byteLength));
}

function omitNullFields(fields) {
  const hasValue = ([, value]) => value !== null && value !== undefined;
  return Object.fromEntries(Object.entries(fields).filter(hasValue));
}

function toSemicircles(degrees) {
  return Number.isFinite(degrees) ? Math.round(degrees * SEMICIRCLES_PER_DEGREE) : null;
}

// `share` is the part of the ride that lies before `index`.
function buildRecord({ samples, distanceM, positions }, index, share) {
  const [latitude, longitude] = positions?.[Math.round(share * (positions.length - 1))] ?? [
    samples.latitude?.[index],
    samples.longitude?.[index],
  ];
  return {
    distance: samples.distanceM?.[index] ?? (distanceM && distanceM * share),
    power: samples.powerW?.[index],
    heart_rate: samples.heartRateBpm?.[index],
    cadence: samples.cadenceRpm?.[index],
    enhanced_altitude: samples.altitudeM?.[index],
    position_lat: toSemicircles(latitude),
    position_long: toSemicircles(longitude),
  };
}
