export {
  formatDay,
  formatDayOfMonth,
  formatDayRange,
  formatFullDate,
  formatLongDay,
  formatMonth,
  formatShortDate,
  formatWeekday,
  getWeekdayNames,
  toInstant,
  toLocalDate,
  toLocalTime,
  WEEKDAYS_FROM_MONDAY,
} from './dates';
export {
  formatClock,
  formatDuration,
  formatHours,
  formatList,
  formatLoad,
  formatNumber,
  formatPower,
  formatSigned,
  formatTarget,
} from './numbers';
export {
  formatDistance,
  formatMeasure,
  formatPace,
  fromDisplayUnit,
  getUnitLabel,
  toDisplayUnit,
} from './units';
