import { CHANNEL_KEYS } from './channels.js';

/** @import { Pause, RideRecord, RideSamples } from './types.js' */

/** A longer silence between two records is a stop, even if the timer kept running. */
export const MAX_RECORD_GAP_S = 30;

/**
 * Devices record at irregular intervals, so each record stands for the time since the one before.
 *
 * @param {RideRecord[]} records In any order.
 * @param {Pause[]} [pauses] In time order.
 * @returns {RideSamples}
 */
export function resampleRecords(records, pauses = []) {
  const { filledRecords, resumeIndexes } = fillSeconds(mergeBySecond(records), pauses);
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
  };
}

// Some devices write one record per sensor, or several per second.
function mergeBySecond(records) {
  const recordBySecond = new Map();
  for (const record of records) {
    const timeS = Math.round(record.timeS);
    const merged = recordBySecond.get(timeS) ?? { timeS };
    for (const key of CHANNEL_KEYS) merged[key] = record[key] ?? merged[key];
    recordBySecond.set(timeS, merged);
  }
  return [...recordBySecond.values()].sort((left, right) => left.timeS - right.timeS);
}

// Lists the record that stands for each second of timer time.
function fillSeconds(records, pauses) {
  const filledRecords = [];
  const resumeIndexes = [];
  let pauseIndex = 0;
  let previousS = -Infinity;
  for (const record of records) {
    while (pauses[pauseIndex]?.endS <= record.timeS) {
      pauseIndex += 1;
      previousS = -Infinity;
    }
    // Some devices go on recording while the timer is stopped.
    if (pauses[pauseIndex]?.startS < record.timeS) continue;

    const gapS = record.timeS - previousS;
    const isResuming = gapS > MAX_RECORD_GAP_S;
    if (isResuming && filledRecords.length > 0) resumeIndexes.push(filledRecords.length);
    filledRecords.push(...new Array(isResuming ? 1 : gapS).fill(record));
    previousS = record.timeS;
  }
  return { filledRecords, resumeIndexes };
}
