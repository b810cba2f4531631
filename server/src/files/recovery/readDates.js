import { countDaysBetween, isLocalDate } from '@peakward/training';
import { RecoveryFileError } from './recoveryFileError.js';

/** @typedef {{ line: number, text: string }} Cell */

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

// A date is taken as written: applying a zone offset would move local midnight to the day before.
const TIME_SUFFIX = /(?:t|,? )\d{1,2}:\d\d.*$/s;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;

/** `first` and `second` are day and month, in an order that only the whole column can show. */
const DATE_PATTERNS = [
  /^(?<leadingYear>\d{4})[-/.](?<first>\d\d?)[-/.](?<second>\d\d?)$/,
  /^(?<leadingYear>\d{4})(?<first>\d\d)(?<second>\d\d)$/,
  /^(?<first>\d\d?)[-/.](?<second>\d\d?)[-/.](?<year>\d{4}|\d\d)$/,
  /^(?<monthName>[a-z]{3})[a-z]*\.?[ -](?<day>\d\d?)(?:,?[ -](?<year>\d{4}))?$/,
  /^(?<day>\d\d?)[ -](?<monthName>[a-z]{3})[a-z]*\.?(?:,?[ -](?<year>\d{4}|\d\d))?$/,
];

function splitDate({ line, text }) {
  if (text === '') throw new RecoveryFileError('missingDate', { line });
  const dateText = text.toLowerCase().replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
  const pattern = DATE_PATTERNS.find((candidate) => candidate.test(dateText));
  if (!pattern) throw new RecoveryFileError('unreadableDate', { line, text });
  return pattern.exec(dateText).groups;
}

function buildDate(parts, { isDayFirst, today }) {
  const [month, day] = isDayFirst ? [parts.second, parts.first] : [parts.first, parts.second];
  const monthDay = [month ?? MONTH_NAMES.indexOf(parts.monthName) + 1, day ?? parts.day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  // A date without a year is its latest occurrence.
  const latestYear = Number(today.slice(0, 4)) - (monthDay > today.slice(5) ? 1 : 0);
  const year = parts.leadingYear ?? parts.year?.padStart(4, '20') ?? latestYear;
  return `${year}-${monthDay}`;
}

function interpretColumn(partsList, options) {
  const dates = partsList.map((parts) => buildDate(parts, options));
  const invalidIndex = dates.findIndex((date) => !isLocalDate(date));
  const futureIndex = dates.findIndex((date) => date > options.today);
  return { dates, invalidIndex, futureIndex };
}

function countConsecutiveDays(dates) {
  const countStep = (date, index) => Math.abs(countDaysBetween(dates[index], date));
  return dates.slice(1).filter((date, index) => countStep(date, index) === 1).length;
}

// Year-month-day is in doubt only if year-day-month looks more like a daily log.
function preferStandardOrder(orders) {
  const [standardCount, otherCount = 0] = orders.map(({ dates }) => countConsecutiveDays(dates));
  return otherCount > standardCount ? orders : orders.slice(0, 1);
}

/**
 * Reads a column of dates. Day and month are in the one order under which every date exists and none
 * is after today.
 *
 * @param {Cell[]} cells
 * @param {string} today
 * @returns {string[]} `YYYY-MM-DD`, one for each cell.
 * @throws {RecoveryFileError}
 */
export function readDates(cells, today) {
  const partsList = cells.map(splitDate);
  const orders = [false, true].map((isDayFirst) =>
    interpretColumn(partsList, { isDayFirst, today }),
  );

  const validOrders = orders.filter(({ invalidIndex }) => invalidIndex === -1);
  if (validOrders.length === 0) {
    const index = Math.max(...orders.map(({ invalidIndex }) => invalidIndex));
    throw new RecoveryFileError('unreadableDate', cells[index]);
  }
  const isYearFirst = partsList.every(({ leadingYear }) => leadingYear);
  const candidates = isYearFirst ? preferStandardOrder(validOrders) : validOrders;
  const pastOrders = candidates.filter(({ futureIndex }) => futureIndex === -1);
  if (pastOrders.length === 0) {
    throw new RecoveryFileError('dateInFuture', cells[candidates[0].futureIndex]);
  }

  const { dates } = pastOrders[0];
  const otherDates = pastOrders.at(-1).dates;
  const ambiguousIndex = dates.findIndex((date, index) => date !== otherDates[index]);
  if (ambiguousIndex !== -1) throw new RecoveryFileError('ambiguousDates', cells[ambiguousIndex]);
  return dates;
}
