import { roundNumber } from '../units.js';
import { sumField } from '../values.js';
import { CHANNEL_KEYS } from './channels.js';

/** @import { Pause, RideRecord, RideSamples } from './types.js' */

/** A longer silence between two records is a stop, even if the timer kept running. */
const MAX_RECORD_GAP_S = 30;

const RECORD_KEYS = [...CHANNEL_KEYS, 'distanceM'];

/**
 * Devices record at irregular intervals, so each record stands for the time since the one before.
 *
 * @param {RideRecord[]} records In any order.
 * @param {Pause[]} [pauses] In time order.
 * @returns {RideSamples}
 */
export function resampleRecords(records, pauses = []) {
  const filledRecords = [];
  const resumeIndexes = [];
  const pauseDurationsS = [];
  for (const { record, durationS, isResuming } of listSpans(records, pauses)) {
    if (isResuming && filledRecords.length > 0) {
      resumeIndexes.push(filledRecords.length);
      pauseDurationsS.push(
        record.timeS - durationS - filledRecords[filledRecords.length - 1].timeS,
      );
    }
    filledRecords.push(...new Array(durationS).fill(record));
  }

  const powerW = filledRecords.map((record) => record.powerW ?? 0);
  // A heart rate of 0 is a sensor without contact.
  const heartRateBpm = filledRecords.map((record) => record.heartRateBpm || null);
  const cadenceRpm = filledRecords.map((record) => record.cadenceRpm ?? null);
  const altitudeM = filledRecords.map((record) => record.altitudeM ?? null);
  // Some devices write 0 in every record for a sensor that is not paired.
  const keepIfMeasured = (values) => (values.some(Boolean) ? values : null);
  return {
    powerW: keepIfMeasured(powerW),
    heartRateBpm: keepIfMeasured(heartRateBpm),
    cadenceRpm: keepIfMeasured(cadenceRpm),
    altitudeM: keepIfMeasured(altitudeM),
    resumeIndexes,
    ...(resumeIndexes.length > 0 && { pauseDurationsS }),
  };
}

/**
 * @param {RideRecord[]} records In any order.
 * @param {Pause[]} [pauses] In time order.
 * @returns {number[] | null} The `distanceM` channel for the samples of `resampleRecords`, without
 *   the distance covered in pauses. Null for records without any distance.
 */
export function resampleDistanceM(records, pauses = []) {
  const distancesM = [];
  let totalM = 0;
  let previousM = null;
  for (const { record, durationS, isResuming } of listSpans(records, pauses)) {
    if (isResuming) previousM = null;
    const recordM = record.distanceM ?? previousM;
    const spanM = previousM === null ? 0 : Math.max(0, recordM - previousM);
    for (let second = 0; second < durationS; second += 1) {
      totalM += spanM / durationS;
      distancesM.push(roundNumber(totalM, 1));
    }
    previousM = recordM;
  }
  return totalM > 0 ? distancesM : null;
}

/**
 * @param {RideRecord[]} records In any order.
 * @param {Pause[]} [pauses] In time order.
 * @returns {number} The seconds that `resampleRecords` keeps, also for records with no channel.
 */
export function measureTimerS(records, pauses = []) {
  return sumField(listSpans(records, pauses), 'durationS');
}

// Some devices write one record per sensor, or several per second.
function mergeBySecond(records) {
  const recordBySecond = new Map();
  for (const record of records) {
    const timeS = Math.round(record.timeS);
    const mergedRecord = recordBySecond.get(timeS) ?? { timeS };
    for (const key of RECORD_KEYS) mergedRecord[key] = record[key] ?? mergedRecord[key];
    recordBySecond.set(timeS, mergedRecord);
  }
  return [...recordBySecond.values()].sort((left, right) => left.timeS - right.timeS);
}

// Lists each record with the timer time that it stands for.
function listSpans(records, pauses) {
  const spans = [];
  let pauseIndex = 0;
  let previousS = -Infinity;
  for (const record of mergeBySecond(records)) {
    while (pauses[pauseIndex]?.endS <= record.timeS) {
      pauseIndex += 1;
      previousS = -Infinity;
    }
    // Some devices go on recording while the timer is stopped.
    if (pauses[pauseIndex]?.startS < record.timeS) continue;

    const gapS = record.timeS - previousS;
    const isResuming = gapS > MAX_RECORD_GAP_S;
    spans.push({ record, durationS: isResuming ? 1 : gapS, isResuming });
    previousS = record.timeS;
  }
  return spans;
}
