export {
  formatDay,
  formatDayOfMonth,
  formatDayRange,
  formatLongDay,
  formatShortDate,
  formatWeekday,
  getWeekdayNames,
  toLocalDate,
  WEEKDAYS_FROM_MONDAY,
} from './dates';
export { formatDuration, formatHours, formatList, formatNumber, formatSigned } from './numbers';
export {
  formatDistance,
  formatMeasure,
  fromDisplayUnit,
  getUnitLabel,
  toDisplayUnit,
} from './units';
