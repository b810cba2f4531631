import { toWeekday } from '../dates.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { clampNumber, floorDuration } from '../units.js';
import { sumField } from '../values.js';
import { MIN_RIDE_S } from '../workouts/buildSession.js';
import { getDayOfWeek } from './calendar.js';
import { distributeTime } from './distributeTime.js';
import { findLongRideLimitS } from './longRideLimit.js';
import { getWeekdayCapacityS } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { SportRules } from '../sports/sportRules.js' */
/** @import { PlanSettings } from '../types.js' */
/** @import { WeekTemplate } from './weekTemplate.js' */

/** @typedef {{ day: number, type: 'long' | 'hard' | 'easy', durationS: number, maxS: number }} Slot */

const HARD_SESSION = { weight: 1.15, maxWeekShare: 0.5 };
const EASY_RIDE_WEIGHT = 0.9;

/** The day between two hard days is for recovering. */
const BETWEEN_HARD_DAYS_WEIGHT = 0.6;

/**
 * @param {SportRules} rules
 * @param {WeekTemplate} template
 * @param {number} budgetS
 * @returns {number} The long ride of an ordinary week of `budgetS`.
 */
export function getUsualLongS(rules, { hardWeekdays, easyWeekdays }, budgetS) {
  const dayCount = 1 + hardWeekdays.length + easyWeekdays.length;
  return floorDuration(budgetS * rules.week.longShareByDayCount[dayCount]);
}

/**
 * Divides a week's time between its riding days.
 *
 * @param {PlanSettings} settings
 * @param {WeekTemplate} template
 * @param {object} week
 * @param {number} week.weekStartDay
 * @param {number} week.budgetS
 * @param {number} week.longS
 * @param {number} week.maxLongS Up to this, the long ride takes what the other days cannot hold.
 * @param {number} week.hardCount Further hard weekdays become easy.
 * @returns {Slot[]} The long ride first.
 */
export function allocateWeek(settings, template, week) {
  const { weekStartDay, budgetS, maxLongS, hardCount } = week;
  const longS = clampNumber(week.longS, MIN_RIDE_S, Math.min(maxLongS, floorDuration(budgetS)));
  const othersS = budgetS - longS;
  const weekRules = RULES_BY_SPORT[settings.sport].week;
  const { hard, easy } = weekRules;
  const maxHardS = clampNumber(floorDuration(longS * hard.maxLongShare), MIN_RIDE_S, hard.maxS);
  const maxEasyS = clampNumber(floorDuration(longS * easy.maxLongShare), easy.minCapS, easy.maxS);

  const slots = [];
  [...template.hardWeekdays, ...template.easyWeekdays].forEach((weekday, index) => {
    const day = getDayOfWeek(weekStartDay, weekday);
    const capacityS = getWeekdayCapacityS(settings, weekday);
    const slot =
      index < Math.min(hardCount, template.hardWeekdays.length)
        ? createHardSlot(day, Math.min(capacityS, maxHardS), othersS, weekRules)
        : createEasySlot(day, Math.min(capacityS, maxEasyS), template, weekRules);
    if (isWorthAdding(slot, slots, othersS, weekRules)) slots.push(slot);
  });

  const otherSlots = distributeTime(slots, othersS);
  const unusedS = floorDuration(othersS - sumField(otherSlots, 'durationS'));
  const longSlot = {
    day: getDayOfWeek(weekStartDay, template.longWeekday),
    type: 'long',
    durationS: Math.min(longS + unusedS, maxLongS),
    maxS: maxLongS,
  };
  return [longSlot, ...otherSlots];
}

/**
 * Divides a week whose long ride has no event to build towards.
 *
 * @param {Draft} draft
 * @param {WeekTemplate} template
 * @param {{ weekStartDay: number, budgetS: number, hardCount: number, maxLongS?: number }} week
 * @returns {Slot[]}
 */
export function allocateUsualWeek(draft, template, week) {
  const { settings } = draft.plan;
  const longDay = getDayOfWeek(week.weekStartDay, template.longWeekday);
  const maxLongS = Math.min(
    week.maxLongS ?? Infinity,
    findLongRideLimitS(draft, longDay),
    getWeekdayCapacityS(settings, template.longWeekday),
  );
  // Time that the long day cannot hold must be enough for a ride on another day.
  const needsSecondRide = week.budgetS > maxLongS && week.budgetS >= 2 * MIN_RIDE_S;
  const usualS = chooseUsualLongS(draft.rules, template, week.budgetS);
  const longS = needsSecondRide ? Math.min(usualS, week.budgetS - MIN_RIDE_S) : usualS;
  return allocateWeek(settings, template, { ...week, longS, maxLongS });
}

function chooseUsualLongS(rules, template, budgetS) {
  const usualS = getUsualLongS(rules, template, budgetS);
  const otherDayCount = template.hardWeekdays.length + template.easyWeekdays.length;
  const remainingS = budgetS - otherDayCount * MIN_RIDE_S;
  const canKeepAllDays = remainingS >= Math.max(MIN_RIDE_S, usualS * rules.week.minLongShareKept);
  return canKeepAllDays ? Math.min(usualS, remainingS) : usualS;
}

function createHardSlot(day, maxS, othersS, { hard }) {
  const { weight, maxWeekShare } = HARD_SESSION;
  const minS = clampNumber(floorDuration(othersS * maxWeekShare), MIN_RIDE_S, hard.usualS);
  return { day, type: 'hard', weight, minS: Math.min(minS, maxS), maxS };
}

function createEasySlot(day, maxS, { longWeekday, hardWeekdays }, { afterLong }) {
  const [previous, next] = [toWeekday(day - 1), toWeekday(day + 1)];
  let weight = EASY_RIDE_WEIGHT;
  if (previous === longWeekday) weight = afterLong.weight;
  if (hardWeekdays.includes(previous) && hardWeekdays.includes(next)) {
    weight = BETWEEN_HARD_DAYS_WEIGHT;
  }
  return { day, type: 'easy', weight, minS: Math.min(MIN_RIDE_S, maxS), maxS };
}

// A small week has fewer rides of a useful length rather than a token ride on every day.
function isWorthAdding(slot, slots, budgetS, { easy }) {
  if (sumField(slots, 'minS') + slot.minS > budgetS) return false;
  if (slot.type === 'hard' || sumField(slots, 'maxS') < budgetS) return true;
  const usualS = [...slots, slot].reduce((sum, { minS }) => sum + Math.max(minS, easy.usualS), 0);
  return usualS <= budgetS;
}
