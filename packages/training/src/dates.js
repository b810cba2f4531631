/*
 * Calendar arithmetic without time zones. A "date" is a `YYYY-MM-DD` string and a "day" is the
 * number of days since 1970-01-01. The conversions are Howard Hinnant's civil calendar algorithms.
 */

import { memoize } from './memoize.js';

/** @import { LocalDate, Weekday } from './types.js' */

export const WEEK_DAY_COUNT = 7;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const ERA_DAY_COUNT = 146_097;
const EPOCH_OFFSET_DAYS = 719_468;
const EPOCH_WEEKDAY = 4;

/** The days that every month has, as `DD`. */
const COMMON_MONTH_DAYS = Array.from({ length: 28 }, (_, index) => padNumber(index + 1, 2));

// A replan converts the same few hundred dates thousands of times.

/** @type {(date: LocalDate) => number} */
export const toDay = memoize(parseDate);

/** @type {(day: number) => LocalDate} */
export const toDate = memoize(formatDay);

function parseDate(date) {
  const month = Number(date.slice(5, 7));
  const year = Number(date.slice(0, 4)) - (month <= 2 ? 1 : 0);
  const dayOfYear = Math.floor((153 * ((month + 9) % 12) + 2) / 5) + Number(date.slice(8, 10)) - 1;
  return countDaysBeforeYear(year) + dayOfYear - EPOCH_OFFSET_DAYS;
}

function formatDay(day) {
  const dayCount = day + EPOCH_OFFSET_DAYS;
  let year = Math.floor(((dayCount + 2) * 400) / ERA_DAY_COUNT);
  if (countDaysBeforeYear(year) > dayCount) year -= 1;
  const dayOfYear = dayCount - countDaysBeforeYear(year);
  const monthIndex = Math.floor((5 * dayOfYear + 2) / 153);
  const dayOfMonth = dayOfYear - Math.floor((153 * monthIndex + 2) / 5) + 1;
  const month = ((monthIndex + 2) % 12) + 1;
  return `${padNumber(year + (month <= 2 ? 1 : 0), 4)}-${padNumber(month, 2)}-${padNumber(dayOfMonth, 2)}`;
}

/**
 * Several times faster than `toDate` on each day, because most days reuse their month's text.
 *
 * @param {LocalDate} firstDate
 * @param {LocalDate} lastDate
 * @returns {LocalDate[]} Both ends included.
 */
export function listDates(firstDate, lastDate) {
  const firstDay = toDay(firstDate);
  const dayCount = Math.max(0, toDay(lastDate) - firstDay + 1);
  const dates = [];
  while (dates.length < dayCount) {
    const date = toDate(firstDay + dates.length);
    const monthPrefix = date.slice(0, 8);
    const laterDays = COMMON_MONTH_DAYS.slice(Number(date.slice(8)));
    dates.push(date, ...laterDays.map((dayOfMonth) => monthPrefix + dayOfMonth));
  }
  return dates.slice(0, dayCount);
}

// Years start on 1 March here, which puts the leap day last.
function countDaysBeforeYear(year) {
  return year * 365 + Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
}

function padNumber(value, digitCount) {
  return String(value).padStart(digitCount, '0');
}

/**
 * @param {number} day
 * @returns {Weekday}
 */
export function toWeekday(day) {
  return (((day + EPOCH_WEEKDAY) % WEEK_DAY_COUNT) + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
}

/**
 * @param {number} day
 * @returns {number} The Monday of the week of `day`.
 */
export function toWeekStartDay(day) {
  return day - toWeekday(day - 1);
}

/**
 * @param {LocalDate} date
 * @param {number} dayCount May be negative.
 * @returns {LocalDate}
 */
export function addDays(date, dayCount) {
  return toDate(toDay(date) + dayCount);
}

/**
 * @param {LocalDate} fromDate
 * @param {LocalDate} untilDate
 * @returns {number} Negative when `untilDate` is the earlier one.
 */
export function countDaysBetween(fromDate, untilDate) {
  return toDay(untilDate) - toDay(fromDate);
}

/**
 * @param {LocalDate} date
 * @returns {Weekday}
 */
export function getWeekday(date) {
  return toWeekday(toDay(date));
}

/**
 * @param {LocalDate} date
 * @returns {LocalDate} The Monday of the week of `date`.
 */
export function getWeekStartDate(date) {
  return toDate(toWeekStartDay(toDay(date)));
}

/**
 * @param {unknown} text
 * @returns {boolean} Whether `text` is a `YYYY-MM-DD` date that exists.
 */
export function isLocalDate(text) {
  return typeof text === 'string' && DATE_PATTERN.test(text) && toDate(toDay(text)) === text;
}
