import { isInRange, RECOVERY_MEASURES } from '@peakward/training';
import { RecoveryFileError } from './recoveryFileError.js';

/** @import { Column } from './columns.js' */

const MISSING_VALUE = /^(?:[-–—]*|none|null|nan|#?n\/?a)$/;
const NUMBER = /^\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}[.,'\s]\d{3}(?:[.,]0+)?$/;
const CLOCK_DURATION = /^(?<hours>\d\d?):(?<minutes>[0-5]\d)(?::[0-5]\d)?$/;
const WORDED_DURATION =
  /^(?:(?<hours>\d+(?:\.\d+)?) ?h(?:rs?|ours?)?)? ?(?:(?<minutes>\d+) ?m(?:ins?)?)?$/;

const UNIT_SUFFIX_BY_MEASURE = {
  hrvMs: / ?ms$/,
  restingHr: / ?bpm$/,
  breathRate: / ?(?:b?rpm|\/min)$/,
};

// "23,580" has a decimal comma or a thousands separator. Both cannot be in a measure's range.
function listInterpretations(text) {
  const numbers = [];
  if (NUMBER.test(text)) numbers.push(Number(text.replace(',', '.')));
  if (GROUPED_NUMBER.test(text)) numbers.push(Number(text.replace(/\D/, '').replace(',', '.')));
  return numbers;
}

function listSleepMinutes(text, { name, minutesPerUnit }) {
  const duration = CLOCK_DURATION.exec(text) ?? WORDED_DURATION.exec(text);
  if (duration) {
    const { hours = 0, minutes = 0 } = duration.groups;
    return [Math.round(Number(hours) * 60 + Number(minutes))];
  }
  const numbers = listInterpretations(text);
  if (!minutesPerUnit && numbers[0] > 0) {
    throw new RecoveryFileError('ambiguousUnit', { column: name });
  }
  return numbers.map((number) => Math.round(number * (minutesPerUnit ?? 0)));
}

/**
 * @param {{ line: number, text: string }} cell
 * @param {Column} column Of a measure.
 * @returns {number | null} In the measure's unit, and possibly implausible. Null for no measurement,
 *   which some apps write as 0.
 * @throws {RecoveryFileError}
 */
export function readValue(cell, column) {
  const { field, name } = column;
  const text = cell.text.toLowerCase();
  if (MISSING_VALUE.test(text)) return null;

  const values =
    field === 'sleepMin'
      ? listSleepMinutes(text, column)
      : listInterpretations(text.replace(UNIT_SUFFIX_BY_MEASURE[field], ''));
  if (values.length === 0) {
    throw new RecoveryFileError('unreadableValue', { ...cell, column: name });
  }
  if (values.every((value) => value === 0)) return null;
  return values.find((value) => isInRange(value, RECOVERY_MEASURES[field])) ?? values[0];
}
