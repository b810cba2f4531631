import { RecoveryFileError } from './recoveryFileError.js';

/**
 * @typedef {object} Column
 * @property {'date' | 'hrvMs' | 'restingHr' | 'sleepMin' | 'breathRate'} field
 * @property {string} name As the file spells it.
 * @property {number} index
 * @property {'rmssd' | 'sdnn'} [hrvMetric]
 * @property {number} [minutesPerUnit] Of a sleep column. Without it, each value must name its unit.
 */

/**
 * Every column that is read, whatever the brand. For each field the first match wins. A name must
 * match in full, so "HRV Balance Score" is no HRV. `beside` names a column that must also be present,
 * where a name means something else in other files.
 */
const KNOWN_COLUMNS = [
  // A night belongs to the date of waking.
  {
    field: 'date',
    names: ['Wake onset', 'Date', 'Day', 'Calendar date', 'Summary date', 'Timestamp'],
  },
  // Garmin puts the report's title above its dates.
  { field: 'date', names: ['Sleep Score 4 Weeks', 'Sleep Score 7 Days'] },

  { field: 'hrvMs', hrvMetric: 'rmssd', names: ['rMSSD', 'rMSSD (ms)', 'HRV rMSSD'] },
  {
    field: 'hrvMs',
    hrvMetric: 'rmssd',
    names: ['Overnight HRV', 'Average HRV', 'HRV (ms)', 'HRV'],
  },
  {
    field: 'hrvMs',
    hrvMetric: 'rmssd',
    names: ['Heart rate variability (ms)', 'Heart rate variability'],
  },
  { field: 'hrvMs', hrvMetric: 'sdnn', names: ['SDNN', 'SDNN (ms)', 'HRV SDNN'] },

  {
    field: 'restingHr',
    names: [
      'Resting heart rate',
      'Resting heart rate (bpm)',
      'Resting HR',
      'Resting HR (bpm)',
      'RHR',
    ],
  },
  { field: 'restingHr', names: ['Lowest resting heart rate'] },
  { field: 'restingHr', names: ['HR'], beside: 'rMSSD' },

  {
    field: 'sleepMin',
    minutesPerUnit: 1,
    names: ['Asleep duration (min)', 'Minutes asleep', 'Sleep (min)', 'Sleep minutes'],
  },
  {
    field: 'sleepMin',
    minutesPerUnit: 1 / 60,
    names: ['Total sleep duration', 'Sleep secs', 'Sleep seconds'],
  },
  { field: 'sleepMin', minutesPerUnit: 60, names: ['Sleep hours', 'Sleep (h)', 'Hours asleep'] },
  { field: 'sleepMin', names: ['Sleep time', 'Sleep duration', 'Sleep'] },
  { field: 'sleepMin', names: ['Duration'], beside: 'Bedtime' },

  {
    field: 'breathRate',
    names: [
      'Respiratory rate',
      'Respiratory rate (rpm)',
      'Respiration',
      'Breathing rate',
      'Breath rate',
    ],
  },
];

// Case, spaces and punctuation do not count. A percent sign does, because it marks a score.
const normalizeName = (name) => name.toLowerCase().replaceAll(/[^\p{L}\d%]/gu, '');

const CANDIDATES = KNOWN_COLUMNS.flatMap(({ names, beside, ...column }) =>
  names.map((name) => ({
    column,
    key: normalizeName(name),
    besideKey: normalizeName(beside ?? name),
  })),
);

function listMatches(keys) {
  return CANDIDATES.filter(({ key, besideKey }) => keys.includes(key) && keys.includes(besideKey));
}

/**
 * @param {string[]} cells
 * @returns {number} The number of fields, the date included, that `cells` would name as a header.
 */
export function countKnownFields(cells) {
  return new Set(listMatches(cells.map(normalizeName)).map(({ column }) => column.field)).size;
}

/**
 * @param {string[]} header
 * @returns {{ dateColumn: Column, measureColumns: Column[] }}
 * @throws {RecoveryFileError}
 */
export function findColumns(header) {
  const keys = header.map(normalizeName);
  const columnByField = {};
  for (const { column, key } of listMatches(keys)) {
    if (columnByField[column.field]) continue;
    const index = keys.indexOf(key);
    const name = header[index];
    if (keys.lastIndexOf(key) !== index) {
      throw new RecoveryFileError('duplicateColumn', { column: name });
    }
    columnByField[column.field] = { ...column, name, index };
  }

  const { date: dateColumn, ...measureColumnByField } = columnByField;
  const measureColumns = Object.values(measureColumnByField);
  if (measureColumns.length === 0) throw new RecoveryFileError('noMeasureColumn');
  if (!dateColumn) throw new RecoveryFileError('noDateColumn');
  return { dateColumn, measureColumns };
}
