import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findLongestRideS } from '../draft/projection.js';
import { getFinalLongRideTargetS, planFinalLongRide } from '../taper/finalLongRide.js';
import { ceilDuration, clampNumber, floorDuration, HOUR_S, MINUTE_S } from '../units.js';

import { chooseHardKind } from '../workouts/progressions.js';
import { allocateWeek, getUsualLongS } from './allocateWeek.js';
import { getDayOfWeek, getWeek, isInRaceWeek } from './calendar.js';
import {
  getLongRideLimitS,
  MAX_FINAL_LONG_RIDE_FACTOR,
  MAX_LONG_RIDE_GROWTH_S,
} from './longRideLimit.js';
import { isDayOpen, placeSession } from './placeSession.js';
import { prescribeWeek } from './prescribeWeek.js';
import { takeNextWorkout } from './progressionState.js';
import { getWeekdayCapacityS } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */
/** @import { ProgressionState } from './progressionState.js' */
/** @import { WeekTemplate } from './weekTemplate.js' */

const MIN_WEEK_S_FOR_TWO_HARD_DAYS = 3.5 * HOUR_S;
const USUAL_LONG_RIDE_GROWTH_S = 15 * MINUTE_S;

/** One week in four is a recovery week, in which the long ride does not grow. */
const LOAD_WEEK_SHARE = 0.75;

/**
 * For a long event, the long ride may take this much of the week; in the peak phase, the larger
 * share where the final long ride would otherwise fall short.
 */
const MAX_LONG_SHARE = { usual: 0.62, peak: 0.78 };

/** The ordinary long ride keeps growing after the weekly hours have stopped. */
const LONG_RIDE_FACTOR_BY_PHASE = { base: 0.92, build: 1, peak: 1.06, taper: 1 };

/** For a short event, the long ride stays near the larger of these. */
const SUFFICIENT_LONG_RIDE = { durationS: 3 * HOUR_S, eventShare: 1.1 };

/** Beside a final long ride that fills the week, the other days keep this share of their time. */
const MIN_FINAL_WEEK_SHARE = 0.5;

/**
 * Plans a load week, up to the day before race week.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 * @param {object} week
 * @param {WeekTemplate} week.template
 * @param {number} week.weekStartDay
 * @param {number} week.budgetS
 * @param {number} week.finalDay Of the final long ride.
 * @param {ProgressionState} week.progression Advanced by the week's hard sessions.
 */
export function planLoadWeek(draft, range, week) {
  const { template, weekStartDay, budgetS, finalDay, progression } = week;
  const { settings } = draft.plan;
  const { phase } = getWeek(draft, weekStartDay);
  const isFinalWeek = weekStartDay === toWeekStartDay(finalDay);
  const isPlannable = (day) => day < draft.goalDay && !isInRaceWeek(draft, day);

  const hardCount = budgetS >= MIN_WEEK_S_FOR_TWO_HARD_DAYS ? 2 : 1;
  const allocate = (budget) =>
    allocateWeek(settings, template, { weekStartDay, hardCount, ...budget });
  const ordinarySlots = allocate(budgetOrdinaryWeek(draft, week));
  const slots = isFinalWeek
    ? allocate(budgetFinalWeek(draft, week, ordinarySlots[0].durationS))
    : ordinarySlots;

  const weekIndex = (weekStartDay - toWeekStartDay(draft.startDay)) / WEEK_DAY_COUNT;
  const chooseHardWorkout = ({ day }, slotIndex) => {
    const kind = chooseHardKind(
      settings.goalEvent,
      template.hardWeekdays.length,
      weekIndex,
      slotIndex,
    );
    // A session that will not be placed must not use up a step.
    const state =
      isPlannable(day) && isDayOpen(draft, range, day) ? progression : { ...progression };
    return takeNextWorkout(draft, state, kind, phase);
  };
  const prescriptions = prescribeWeek(settings, slots, { phase, weekIndex, chooseHardWorkout });

  for (const prescription of prescriptions) {
    const { day } = prescription;
    if (day !== finalDay && isPlannable(day)) placeSession(draft, range, prescription);
  }
  if (isFinalWeek) planFinalLongRide(draft, range, slots[0]);
}

function budgetOrdinaryWeek(draft, week) {
  const { template, weekStartDay, budgetS, finalDay } = week;
  const day = getDayOfWeek(weekStartDay, template.longWeekday);
  const weeksToFinal = Math.max(1, (finalDay - day) / WEEK_DAY_COUNT);
  const finalS = getFinalLongRideTargetS(draft);
  const longestS = findLongestRideS(draft, day);

  const neededGrowthS = ceilDuration((finalS - longestS) / (weeksToFinal * LOAD_WEEK_SHARE));
  const growthS = clampNumber(neededGrowthS, USUAL_LONG_RIDE_GROWTH_S, MAX_LONG_RIDE_GROWTH_S);
  const limitS = Math.min(
    getLongRideLimitS(longestS, false),
    getWeekdayCapacityS(draft.plan.settings, template.longWeekday),
  );
  return {
    budgetS,
    longS: Math.min(chooseLongS(draft, week, weeksToFinal), floorDuration(longestS + growthS)),
    maxLongS: floorDuration(limitS),
  };
}

function chooseLongS(draft, { template, weekStartDay, budgetS }, weeksToFinal) {
  const { phase } = getWeek(draft, weekStartDay);
  const finalS = getFinalLongRideTargetS(draft);
  const usualS = Math.min(
    getUsualLongS(template, budgetS * LONG_RIDE_FACTOR_BY_PHASE[phase]),
    Math.max(SUFFICIENT_LONG_RIDE.durationS, draft.finishS * SUFFICIENT_LONG_RIDE.eventShare),
  );
  const buildUpS = Math.min(
    finalS - weeksToFinal * USUAL_LONG_RIDE_GROWTH_S * LOAD_WEEK_SHARE,
    budgetS * MAX_LONG_SHARE.usual,
  );
  const requiredS = Math.min(
    ceilDuration(finalS / MAX_FINAL_LONG_RIDE_FACTOR),
    budgetS * MAX_LONG_SHARE.peak,
  );
  return floorDuration(Math.max(usualS, buildUpS, phase === 'peak' ? requiredS : 0));
}

// The week keeps its hours where it can: the other days give up, or take over, the difference
// between the final long ride and the long ride that it replaces.
function budgetFinalWeek(draft, week, ordinaryLongS) {
  const { template, budgetS } = week;
  const capacityS = getWeekdayCapacityS(draft.plan.settings, template.longWeekday);
  const longS = Math.min(getFinalLongRideTargetS(draft, ordinaryLongS), capacityS);
  const minOthersS = floorDuration((budgetS - ordinaryLongS) * MIN_FINAL_WEEK_SHARE);
  return { budgetS: Math.max(budgetS, longS + minOthersS), longS, maxLongS: longS };
}
