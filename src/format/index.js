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
export { joinUnits } from './joinUnits';
export {
  formatClock,
  formatDuration,
  formatHours,
  formatList,
  formatLoad,
  formatNumber,
  formatPower,
  formatSigned,
} from './numbers';
export { formatTarget, getRunEffortKey } from './targets';
export {
  formatDistance,
  formatDistanceValue,
  formatMeasure,
  formatPace,
  formatPaceValue,
  fromDisplayUnit,
  getUnitLabel,
  toDisplayUnit,
} from './units';
