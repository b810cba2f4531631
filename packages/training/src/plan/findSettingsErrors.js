import { addDays, countDaysBetween, isLocalDate } from '../dates.js';
import { LIMITS } from '../limits.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { isInRange, isObject } from '../values.js';

/** @import { LocalDate, PlanSettings } from '../types.js' */

const SPORTS = Object.keys(RULES_BY_SPORT);
const GOAL_FOCUSES = ['endurance', 'climbing', 'speed', 'punch'];
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const REQUIRED = { code: 'required', facts: {} };
const INVALID = { code: 'invalid', facts: {} };

/**
 * @param {PlanSettings} settings May be incomplete or malformed.
 * @param {LocalDate} today
 * @returns {{ field: string, code: string, facts: object }[]} Empty for valid settings.
 */
export function findSettingsErrors(settings, today) {
  const values = isObject(settings) ? settings : {};
  const sportError = checkChoice(values.sport, SPORTS);
  const rules = RULES_BY_SPORT[sportError ? 'cycle' : values.sport];
  const errorByField = {
    sport: sportError,
    hoursPerWeek: checkNumber(values.hoursPerWeek, LIMITS.hoursPerWeek),
    availableDays: checkAvailableDays(values.availableDays),
    maxDurationSByWeekday: checkDayLimits(values.maxDurationSByWeekday),
    ftpW: checkOptionalNumber(values.ftpW, LIMITS.ftpW),
    thresholdPaceSPerKm: checkOptionalNumber(
      values.thresholdPaceSPerKm,
      LIMITS.thresholdPaceSPerKm,
    ),
    weightKg: checkOptionalNumber(values.weightKg, LIMITS.weightKg),
    startFitness: checkNumber(values.startFitness, LIMITS.startFitness),
    longestSessionS: checkNumber(values.longestSessionS, LIMITS.longestSessionS),
    ...(isObject(values.goalEvent)
      ? checkGoal(values.goalEvent, rules, today)
      : { goalEvent: REQUIRED }),
  };
  return Object.entries(errorByField)
    .filter(([, error]) => error)
    .map(([field, error]) => ({ field, ...error }));
}

function checkGoal({ name, date, type, distanceM, estFinishS, ascentM, focus }, rules, today) {
  const checkDistance = type === 'custom' && estFinishS != null ? checkOptionalNumber : checkNumber;
  return {
    'goalEvent.name': checkName(name),
    'goalEvent.date': checkGoalDate(date, today),
    'goalEvent.type': checkChoice(type, rules.goalTypes),
    'goalEvent.distanceM': checkDistance(distanceM, rules.goalDistanceM),
    'goalEvent.estFinishS': checkOptionalNumber(estFinishS, LIMITS.goalDurationS),
    'goalEvent.ascentM': checkOptionalNumber(ascentM, LIMITS.goalAscentM),
    'goalEvent.focus': focus == null ? null : checkChoice(focus, GOAL_FOCUSES),
  };
}

function checkChoice(value, choices) {
  if (value == null) return REQUIRED;
  return choices.includes(value) ? null : INVALID;
}

function checkNumber(value, range) {
  if (value == null) return REQUIRED;
  if (!Number.isFinite(value)) return INVALID;
  return isInRange(value, range) ? null : { code: 'outOfRange', facts: { ...range } };
}

function checkOptionalNumber(value, range) {
  return value == null ? null : checkNumber(value, range);
}

function checkName(name) {
  if (name == null) return REQUIRED;
  if (typeof name !== 'string') return INVALID;
  return name.trim() === '' ? REQUIRED : checkNumber(name.trim().length, LIMITS.nameLength);
}

function checkAvailableDays(days) {
  if (days == null || days.length === 0) return REQUIRED;
  const isValid =
    Array.isArray(days) &&
    days.every((day) => WEEKDAYS.includes(day)) &&
    new Set(days).size === days.length;
  return isValid ? null : INVALID;
}

function checkDayLimits(limits) {
  if (limits == null) return null;
  if (!isObject(limits) || Object.keys(limits).some((key) => !/^[0-6]$/.test(key))) return INVALID;
  return WEEKDAYS.map((day) => checkOptionalNumber(limits[day], LIMITS.dayLimitS)).find(Boolean);
}

function checkGoalDate(date, today) {
  if (date == null) return REQUIRED;
  if (!isLocalDate(date)) return INVALID;
  const { min, max } = LIMITS.goalLeadDays;
  const leadDayCount = countDaysBetween(today, date);
  if (leadDayCount < min) {
    return { code: 'goalTooSoon', facts: { earliestDate: addDays(today, min) } };
  }
  if (leadDayCount > max) return { code: 'goalTooFar', facts: { latestDate: addDays(today, max) } };
  return null;
}
