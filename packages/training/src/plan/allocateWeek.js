import { toWeekday } from '../dates.js';
import { clampNumber, floorDuration, HOUR_S, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { MIN_RIDE_S } from '../workouts/buildSession.js';
import { getDayOfWeek } from './calendar.js';
import { distributeTime } from './distributeTime.js';
import { findLongRideLimitS } from './longRideLimit.js';
import { getWeekdayCapacityS } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { PlanSettings } from '../types.js' */
/** @import { WeekTemplate } from './weekTemplate.js' */

/** @typedef {{ day: number, type: 'long' | 'hard' | 'easy', durationS: number, maxS: number }} Slot */

/** The long ride's share of the week, by the number of riding days. */
const LONG_SHARE_BY_DAY_COUNT = [null, 1, 0.62, 0.48, 0.42, 0.38, 0.34];

const HARD_SESSION = { weight: 1.15, usualS: HOUR_S, maxS: 2.25 * HOUR_S, maxWeekShare: 0.5 };
const EASY_RIDE = { weight: 0.9, usualS: 40 * MINUTE_S, minCapS: 1.5 * HOUR_S, maxLongShare: 0.8 };

/** The day after the long ride is usually the other weekend day, which has more time. */
const AFTER_LONG_WEIGHT = 1.4;

/** The day between two hard days is for recovering. */
const BETWEEN_HARD_DAYS_WEIGHT = 0.6;

/**
 * @param {WeekTemplate} template
 * @param {number} budgetS
 * @returns {number} The long ride of an ordinary week of `budgetS`.
 */
export function getUsualLongS({ hardWeekdays, easyWeekdays }, budgetS) {
  const dayCount = 1 + hardWeekdays.length + easyWeekdays.length;
  return floorDuration(budgetS * LONG_SHARE_BY_DAY_COUNT[dayCount]);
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
  const maxEasyS = Math.max(EASY_RIDE.minCapS, floorDuration(longS * EASY_RIDE.maxLongShare));

  const slots = [];
  [...template.hardWeekdays, ...template.easyWeekdays].forEach((weekday, index) => {
    const day = getDayOfWeek(weekStartDay, weekday);
    const capacityS = getWeekdayCapacityS(settings, weekday);
    const slot =
      index < Math.min(hardCount, template.hardWeekdays.length)
        ? createHardSlot(day, capacityS, othersS)
        : createEasySlot(day, Math.min(capacityS, maxEasyS), template);
    if (isWorthAdding(slot, slots, othersS)) slots.push(slot);
  });

  const others = distributeTime(slots, othersS);
  const unusedS = floorDuration(othersS - sumField(others, 'durationS'));
  const long = {
    day: getDayOfWeek(weekStartDay, template.longWeekday),
    type: 'long',
    durationS: Math.min(longS + unusedS, maxLongS),
    maxS: maxLongS,
  };
  return [long, ...others];
}

/**
 * Divides a week whose long ride has no event to build towards.
 *
 * @param {Draft} draft
 * @param {WeekTemplate} template
 * @param {{ weekStartDay: number, budgetS: number, hardCount: number }} week
 * @returns {Slot[]}
 */
export function allocateUsualWeek(draft, template, week) {
  const { settings } = draft.plan;
  const longDay = getDayOfWeek(week.weekStartDay, template.longWeekday);
  const maxLongS = Math.min(
    floorDuration(findLongRideLimitS(draft, longDay)),
    getWeekdayCapacityS(settings, template.longWeekday),
  );
  // Time that the long day cannot hold must be enough for a ride on another day.
  const needsSecondRide = week.budgetS > maxLongS && week.budgetS >= 2 * MIN_RIDE_S;
  const usualS = getUsualLongS(template, week.budgetS);
  const longS = needsSecondRide ? Math.min(usualS, week.budgetS - MIN_RIDE_S) : usualS;
  return allocateWeek(settings, template, { ...week, longS, maxLongS });
}

function createHardSlot(day, capacityS, othersS) {
  const { weight, usualS, maxS, maxWeekShare } = HARD_SESSION;
  const minS = clampNumber(floorDuration(othersS * maxWeekShare), MIN_RIDE_S, usualS);
  return {
    day,
    type: 'hard',
    weight,
    minS: Math.min(minS, capacityS),
    maxS: Math.min(maxS, capacityS),
  };
}

function createEasySlot(day, maxS, { longWeekday, hardWeekdays }) {
  const [previous, next] = [toWeekday(day - 1), toWeekday(day + 1)];
  let { weight } = EASY_RIDE;
  if (previous === longWeekday) weight = AFTER_LONG_WEIGHT;
  if (hardWeekdays.includes(previous) && hardWeekdays.includes(next)) {
    weight = BETWEEN_HARD_DAYS_WEIGHT;
  }
  return { day, type: 'easy', weight, minS: Math.min(MIN_RIDE_S, maxS), maxS };
}

// A small week has fewer rides of a useful length rather than a token ride on every day.
function isWorthAdding(slot, slots, budgetS) {
  if (sumField(slots, 'minS') + slot.minS > budgetS) return false;
  if (slot.type === 'hard' || sumField(slots, 'maxS') < budgetS) return true;
  const usualS = [...slots, slot].reduce(
    (sum, { minS }) => sum + Math.max(minS, EASY_RIDE.usualS),
    0,
  );
  return usualS <= budgetS;
}
