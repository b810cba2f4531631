import {
  countDaysBetween,
  isInRange,
  keepPlausibleValues,
  RECOVERY_LIMITS,
  RECOVERY_MEASURE_NAMES,
  RECOVERY_MEASURES,
} from '@peakward/training';
import { findColumns } from './recovery/columns.js';
import { readDates } from './recovery/readDates.js';
import { readTable } from './recovery/readTable.js';
import { readValue } from './recovery/readValue.js';
import { RecoveryFileError } from './recovery/recoveryFileError.js';

/**
 * @typedef {object} RecoveryFileContent
 * @property {object[]} days The engine's `RecoveryValues` of the last 180 days, oldest first.
 * @property {{ measure: string, name: string }[]} columns The column that gave each measure.
 * @property {number} expiredDayCount Older days, which are left out.
 * @property {number} implausibleValueCount Values out of range, which are left out.
 */

const getCell = ({ line, cells }, { index }) => ({ line, text: cells[index] ?? '' });

function readRecords(rows, { dateColumn, measureColumns }, today) {
  const records = rows
    .map((row) => {
      const record = { dateCell: getCell(row, dateColumn) };
      for (const column of measureColumns) {
        record[column.field] = readValue(getCell(row, column), column);
      }
      return record;
    })
    .filter((record) => measureColumns.some(({ field }) => record[field] !== null));
  const dates = readDates(
    records.map(({ dateCell }) => dateCell),
    today,
  );
  return records.map(({ dateCell, ...values }, index) => ({
    line: dateCell.line,
    date: dates[index],
    ...values,
  }));
}

// A few outliers are sensor faults. A majority means another unit, or a score under a measure's name.
function countImplausibleValues(records, { field, name }) {
  const values = records.map((record) => record[field]).filter((value) => value !== null);
  const implausibleCount = values.filter(
    (value) => !isInRange(value, RECOVERY_MEASURES[field]),
  ).length;
  if (implausibleCount > values.length / 2) {
    throw new RecoveryFileError('implausibleColumn', { column: name });
  }
  return implausibleCount;
}

// Of a night and a nap, the night stands. Other rows of one date may only complete each other.
function mergeRecords(earlier, later) {
  const isDifferent = (measure) =>
    earlier[measure] !== null && later[measure] !== null && earlier[measure] !== later[measure];
  if (isDifferent('sleepMin')) return later.sleepMin > earlier.sleepMin ? later : earlier;
  if (RECOVERY_MEASURE_NAMES.some(isDifferent)) {
    throw new RecoveryFileError('conflictingRows', { line: later.line, date: later.date });
  }
  const values = RECOVERY_MEASURE_NAMES.map((name) => [name, earlier[name] ?? later[name]]);
  return { ...earlier, ...Object.fromEntries(values) };
}

function buildDays(records, hrvMetric) {
  const recordByDate = new Map();
  for (const record of keepPlausibleValues(records)) {
    const earlierRecord = recordByDate.get(record.date);
    recordByDate.set(record.date, earlierRecord ? mergeRecords(earlierRecord, record) : record);
  }
  return [...recordByDate.keys()].sort().map((date) => {
    const { hrvMs, restingHr, sleepMin, breathRate } = recordByDate.get(date);
    return { date, hrvMs, restingHr, sleepMin, breathRate, hrvMetric: hrvMs && hrvMetric };
  });
}

/**
 * Reads daily HRV, resting heart rate, sleep and breathing rate from a CSV export.
 *
 * @param {Uint8Array} buffer
 * @param {{ today: string }} options The rider's date, as `YYYY-MM-DD`.
 * @returns {RecoveryFileContent}
 * @throws {RecoveryFileError}
 */
export function readRecoveryFile(buffer, { today }) {
  if (buffer.length > RECOVERY_LIMITS.maxFileBytes) throw new RecoveryFileError('fileTooLarge');
  const { header, rows } = readTable(buffer);
  const columns = findColumns(header);
  const { measureColumns } = columns;
  const records = readRecords(rows, columns, today);

  const isExpired = ({ date }) =>
    countDaysBetween(date, today) >= RECOVERY_LIMITS.retentionDayCount;
  const recentRecords = records.filter((record) => !isExpired(record));
  const implausibleValueCount = measureColumns
    .map((column) => countImplausibleValues(recentRecords, column))
    .reduce((total, count) => total + count);
  const days = buildDays(
    recentRecords,
    measureColumns.find(({ field }) => field === 'hrvMs')?.hrvMetric,
  );
  if (days.length === 0) throw new RecoveryFileError('noRecentDays');

  return {
    days,
    columns: measureColumns.map(({ field, name }) => ({ measure: field, name })),
    expiredDayCount: new Set(records.filter(isExpired).map(({ date }) => date)).size,
    implausibleValueCount,
  };
}
