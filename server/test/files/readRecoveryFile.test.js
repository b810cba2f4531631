import { describe, expect, test } from 'vitest';
import appTexts from '../../../src/i18n/en/recovery.json';
import { readRecoveryFile } from '../../src/files/readRecoveryFile.js';
import { RECOVERY_FILE_ERROR_CODES } from '../../src/files/recovery/recoveryFileError.js';

const TODAY = '2027-01-10';

const readText = (text) => readRecoveryFile(Buffer.from(text), { today: TODAY });
const readDates = (texts) =>
  readText(['Date;HRV', ...texts.map((text) => `${text};50`)].join('\n')).days.map(
    ({ date }) => date,
  );
const matchError = (code, facts = {}) => expect.objectContaining({ code, facts });

describe('columns', () => {
  test.each([
    [
      'the date of waking',
      'Cycle start time,Wake onset,Heart rate variability (ms),Asleep duration (min)\n2027-01-08 22:10:00,2027-01-09 06:00:00,61,430',
      { hrvMs: 61, sleepMin: 430 },
    ],
    [
      'measurements beside scores',
      'date,HRV Balance Score,Resting Heart Rate Score,Average Resting Heart Rate,Lowest Resting Heart Rate,Average HRV,Total Sleep Duration\r\n2027-01-09,85,90,55.5,50,61,25800',
      { hrvMs: 61, restingHr: 50, sleepMin: 430 },
    ],
    [
      'dates under a title, and worded durations',
      '\uFEFFSleep Score 4 Weeks,Score,Respiration,Duration,Bedtime\nJan 9,80,14,7h 10min,10:22 PM',
      { hrvMs: null, breathRate: 14, sleepMin: 430 },
    ],
    [
      'rMSSD rather than SDNN, with CR line ends',
      'date, HR,SDNN,rMSSD, sleep_time\r2027-01-09 12:01:00 a. m. +0000,50.0,80.2,61.0,07:10',
      { hrvMs: 61, hrvMetric: 'rmssd', restingHr: 50, sleepMin: 430 },
    ],
    ['SDNN as its own metric', 'date,SDNN\n2027-01-09,80', { hrvMs: 80, hrvMetric: 'sdnn' }],
    ['a unit inside a value', 'Date,Overnight HRV,7d Avg\nJan 9,61ms,55ms', { hrvMs: 61 }],
    [
      'a title row, decimal commas and grouped thousands',
      'My export\n\ndate;respiration;sleepSecs\n2027-01-09;14,5;25.800',
      { breathRate: 14.5, sleepMin: 430 },
    ],
  ])('reads %s', (_description, text, expectedValues) => {
    expect(readText(text).days).toMatchObject([{ date: '2027-01-09', ...expectedValues }]);
  });

  test.each(['Sleep Score', 'HRV Score', 'HRV %', 'nremhr', 'HR', 'Duration'])(
    'does not read "%s" as a measurement',
    (name) => {
      expect(() => readText(`Date,${name}\n2027-01-09,60`)).toThrow(matchError('noMeasureColumn'));
    },
  );
});

describe('dates', () => {
  test.each([
    ['without a year', ['Jan 1', 'Dec 31'], ['2026-12-31', '2027-01-01']],
    ['as year-day-month', ['2026-12-12', '2026-13-12'], ['2026-12-12', '2026-12-13']],
    ['as year-month-day', ['2026-12-01', '2026-12-02'], ['2026-12-01', '2026-12-02']],
    ['day first', ['01/12/2026', '13/12/2026'], ['2026-12-01', '2026-12-13']],
    ['month first', ['12/1/26', '12/13/26'], ['2026-12-01', '2026-12-13']],
    ['with a zone offset', ['2026-12-01T00:00:00+09:00'], ['2026-12-01']],
    ['with a month name', ['Tue, 1 December 2026'], ['2026-12-01']],
  ])('are read %s', (_description, texts, expectedDates) => {
    expect(readDates(texts)).toEqual(expectedDates);
  });

  test.each([
    ['ambiguousDates', ['10/11/2026', '11/11/2026']],
    ['ambiguousDates', ['2026-10-12', '2026-11-12']],
    ['unreadableDate', ['2026-02-30']],
    ['unreadableDate', ['Total']],
    ['dateInFuture', ['2027-02-01']],
  ])('give %s for %j', (code, texts) => {
    expect(() => readDates(texts)).toThrow(matchError(code, { line: 2, text: texts[0] }));
  });

  test('from 180 days ago are counted and left out', () => {
    const content = readText('date,hrv\n2026-07-14,50\n2026-07-15,50');

    expect(content).toMatchObject({ days: [{ date: '2026-07-15' }], expiredDayCount: 1 });
  });
});

describe('values', () => {
  test.each(['', '-', '--', 'None', '0.0', 'n/a'])('"%s" is no measurement', (text) => {
    expect(readText(`date,hrv,rhr\n2027-01-09,${text},50`).days[0].hrvMs).toBeNull();
  });

  test('an outlier is counted and left out', () => {
    const content = readText('date,hrv\n2027-01-08,900\n2027-01-09,50');

    expect(content).toMatchObject({ days: [{ hrvMs: 50 }], implausibleValueCount: 1 });
  });

  test('of a night and a nap on one date, the night stands', () => {
    const { days } = readText('date,hrv,Minutes asleep\n2027-01-09,40,45\n2027-01-09,61,430');

    expect(days).toMatchObject([{ hrvMs: 61, sleepMin: 430 }]);
  });
});

test.each([
  ['emptyFile', ' \n', {}],
  ['noDateColumn', 'hrv\n50', {}],
  ['noRecentDays', 'date,hrv\n', {}],
  ['missingDate', 'date,hrv\n,50', { line: 2 }],
  ['duplicateColumn', 'date,HRV,hrv\n2027-01-09,50,60', { column: 'HRV' }],
  ['malformedRow', 'date,hrv,rhr\n2027-01-09,54,5,50', { line: 2 }],
  ['malformedRow', 'date,hrv,rhr\n2027-01-08,54,50\n2027-01-09,5', { line: 3 }],
  [
    'unreadableValue',
    'date,hrv\n2027-01-09,about 50',
    { line: 2, column: 'hrv', text: 'about 50' },
  ],
  ['ambiguousUnit', 'date,Sleep\n2027-01-09,80', { column: 'Sleep' }],
  ['implausibleColumn', 'date,hrv\n2027-01-09,0.054', { column: 'hrv' }],
  ['conflictingRows', 'date,hrv\n2027-01-09,50\n2027-01-09,60', { line: 3, date: '2027-01-09' }],
])('throws %s for %j', (code, text, facts) => {
  expect(() => readText(text)).toThrow(matchError(code, facts));
});

test('refuses a file over 5 MB', () => {
  expect(() => readText('x'.repeat(5_000_001))).toThrow(matchError('fileTooLarge'));
});

test('refuses a file of over 20,000 lines', () => {
  const text = `date,hrv${'\n2027-01-09,50'.repeat(20_000)}`;

  expect(() => readText(text)).toThrow(matchError('tooManyLines'));
});

test('the app has a sentence for each error', () => {
  expect(Object.keys(appTexts.recovery.file.errors)).toEqual(RECOVERY_FILE_ERROR_CODES);
});
