import { FitWriter } from '@markw65/fit-file-writer';
import { countSamples } from '@peakward/training';
import { FIT_SPORTS, SEMICIRCLES_PER_DEGREE } from './fit.js';

/** @import { RideSamples } from '@peakward/training/src/ride/types.js' */

/** For samples without `pauseDurationsS`. */
const DEFAULT_PAUSE_S = 60;

/** A field's size is stored in one byte, and text ends with a NUL. */
const MAX_TEXT_BYTES = 254;

// The resolution and range of FIT's fields.
const DISTANCE_STEP_M = 0.01;
const ALTITUDE_STEP_M = 0.2;
const MIN_ALTITUDE_M = -500;

/**
 * @param {object} ride
 * @param {string} ride.start An ISO 8601 instant.
 * @param {'cycle' | 'run'} ride.sport
 * @param {RideSamples} ride.samples
 * @param {number | null} [ride.distanceM]
 * @param {string | null} [ride.name]
 * @returns {Buffer}
 */
export function writeFitActivity(ride) {
  const { start, sport, samples, distanceM, name } = ride;
  // Garmin's encoder takes five times as long, which is minutes for an account's export.
  const writer = new FitWriter({ noCompressedTimestamps: true });
  const startS = writer.time(new Date(start));
  const writeTimerEvent = (eventType, offsetS) =>
    writer.writeMessage('event', {
      timestamp: startS + offsetS,
      event: 'timer',
      event_type: eventType,
    });

  const fileId = { type: 'activity', manufacturer: 'development', product: 1 };
  writer.writeMessage('file_id', { ...fileId, time_created: startS });
  if (name) writer.writeMessage('workout', { wkt_name: encodeText(name) });
  writeTimerEvent('start', 0);

  const durationS = countSamples(samples);
  const pauseSByIndex = getPauseSByIndex(samples);
  let offsetS = 0;
  for (let index = 0; index < durationS; index += 1) {
    if (pauseSByIndex.has(index)) {
      writeTimerEvent('stop_all', offsetS);
      offsetS += pauseSByIndex.get(index);
      writeTimerEvent('start', offsetS);
    }
    const share = index / Math.max(1, durationS - 1);
    writer.writeMessage('record', buildRecord(ride, { index, share, timestamp: startS + offsetS }));
    offsetS += 1;
  }

  const timestamp = startS + offsetS;
  const totals = {
    timestamp,
    start_time: startS,
    sport: FIT_SPORTS[sport],
    total_timer_time: durationS,
    total_elapsed_time: offsetS,
    total_distance: addHalfStep(distanceM, DISTANCE_STEP_M),
  };
  writeTimerEvent('stop_all', offsetS);
  writer.writeMessage('lap', totals);
  writer.writeMessage('session', { ...totals, first_lap_index: 0, num_laps: 1 });
  writer.writeMessage('activity', { timestamp, total_timer_time: durationS, num_sessions: 1 });
  const { buffer, byteOffset, byteLength } = writer.finish();
  return Buffer.from(buffer.slice(byteOffset, byteOffset + byteLength));
}

function getPauseSByIndex({ resumeIndexes, pauseDurationsS }) {
  return new Map(
    resumeIndexes.map((sampleIndex, pauseIndex) => [
      sampleIndex,
      pauseDurationsS?.[pauseIndex] ?? DEFAULT_PAUSE_S,
    ]),
  );
}

// The writer stores one byte for each character, and FIT text is UTF-8.
function encodeText(text) {
  const bytes = Buffer.alloc(MAX_TEXT_BYTES);
  const { written } = new TextEncoder().encodeInto(text, bytes);
  return `${bytes.toString('latin1', 0, written)}\0`;
}

// The writer truncates a value to a multiple of its field's `step`. This makes that a rounding.
function addHalfStep(value, step = 1) {
  return Number.isFinite(value) ? value + step / 2 : null;
}

function toSemicircles(degrees) {
  return Number.isFinite(degrees) ? Math.round(degrees * SEMICIRCLES_PER_DEGREE) : null;
}

// `share` is the part of the ride that lies before `index`. The writer leaves out null fields.
function buildRecord({ samples, distanceM }, { index, share, timestamp }) {
  const riddenM = samples.distanceM?.[index] ?? (distanceM && distanceM * share);
  const altitudeM = addHalfStep(samples.altitudeM?.[index], ALTITUDE_STEP_M);
  return {
    timestamp,
    distance: addHalfStep(riddenM, DISTANCE_STEP_M),
    power: addHalfStep(samples.powerW?.[index]),
    heart_rate: addHalfStep(samples.heartRateBpm?.[index]),
    cadence: addHalfStep(samples.cadenceRpm?.[index]),
    enhanced_altitude: altitudeM < MIN_ALTITUDE_M ? null : altitudeM,
    position_lat: toSemicircles(samples.latitude?.[index]),
    position_long: toSemicircles(samples.longitude?.[index]),
  };
}
