import moment from 'moment';

/** Weekday numbers in calendar order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const formatDate = (date, pattern) => moment.utc(date).format(pattern);

/**
 * @param {Date | number | string} instant
 * @returns {string} The calendar date of `instant` in the phone's time zone.
 */
export function toLocalDate(instant) {
  return moment(instant).format('YYYY-MM-DD');
}

/**
 * @param {string} date
 * @returns {string} "Tue 9 Feb"
 */
export function formatDay(date) {
  return formatDate(date, 'ddd D MMM');
}

/**
 * @param {string} date
 * @returns {string} "Tuesday 9 February"
 */
export function formatLongDay(date) {
  return formatDate(date, 'dddd D MMMM');
}

/**
 * @param {string} date
 * @returns {string} "9 Feb"
 */
export function formatShortDate(date) {
  return formatDate(date, 'D MMM');
}

/**
 * @param {string} date
 * @returns {string} "Tuesday"
 */
export function formatWeekday(date) {
  return formatDate(date, 'dddd');
}

/**
 * @param {string} date
 * @returns {string} "9"
 */
export function formatDayOfMonth(date) {
  return formatDate(date, 'D');
}

/**
 * @param {string} startDate
 * @param {string} endDate
 * @returns {string} "8–14 Feb", or "29 Mar – 4 Apr" across months.
 */
export function formatDayRange(startDate, endDate) {
  if (startDate === endDate) return formatShortDate(startDate);
  return moment.utc(startDate).isSame(moment.utc(endDate), 'month')
    ? `${formatDayOfMonth(startDate)}–${formatShortDate(endDate)}`
    : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/**
 * @param {number} weekday 0 is Sunday.
 * @returns {{ long: string, short: string, initial: string }} "Tuesday", "Tue" and "T".
 */
export function getWeekdayNames(weekday) {
  const short = moment.weekdaysShort(weekday);
  return { long: moment.weekdays(weekday), short, initial: short[0] };
}

/**
 * @param {string} date
 * @returns {string} "Sun 23 May 2027"
 */
export function formatFullDate(date) {
  return formatDate(date, 'ddd D MMM YYYY');
}

/**
 * @param {string} date
 * @returns {string} "Feb"
 */
export function formatMonth(date) {
  return formatDate(date, 'MMM');
}

/**
 * @param {Date | number | string} instant
 * @returns {string} The time of `instant` in the phone's time zone: "18:30".
 */
export function toLocalTime(instant) {
  return moment(instant).format('HH:mm');
}

/**
 * @param {string} date
 * @param {string} time `HH:mm` in the phone's time zone.
 * @returns {string} An ISO 8601 instant.
 */
export function toInstant(date, time) {
  return moment(`${date}T${time}`).toISOString();
}
