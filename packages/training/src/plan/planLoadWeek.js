import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findLongestRideS } from '../draft/projection.js';
import {
  getFinalLongRideTargetS,
  planFinalLongRide,
  planFinalLongRun,
} from '../taper/finalLongRide.js';
import { ceilDuration, clampNumber, floorDuration, HOUR_S, MINUTE_S } from '../units.js';
import { chooseHardKind } from '../workouts/progressions.js';
import { allocateWeek, getUsualLongS } from './allocateWeek.js';
import { budgetRunningWeek } from './budgetRunningWeek.js';
import { getDayOfWeek, getWeek, isInRaceWeek } from './calendar.js';
import { isReadyForHardSessions } from './introduction.js';
import { getLongRideLimitS, MAX_DRESS_REHEARSAL_FACTOR } from './longRideLimit.js';
import { isDayOpen, placeSession } from './placeSession.js';
import { prescribeWeek } from './prescribeWeek.js';
import { takeNextWorkout } from './progressionState.js';
import { getWeekdayCapacityS, MIN_HOURS_FOR_TWO_HARD_DAYS } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */
/** @import { ProgressionState } from './progressionState.js' */
/** @import { WeekTemplate } from './weekTemplate.js' */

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
  const { template, weekStartDay, finalDay, progression } = week;
  const { settings } = draft.plan;
  const { phase } = getWeek(draft, weekStartDay);
  const isFinalWeek = weekStartDay === toWeekStartDay(finalDay);
  const isPlannable = (day) => day < draft.goalDay && !isInRaceWeek(draft, day);

  const hardCount = countHardDays(draft, week, isFinalWeek);
  const allocateBudget = (budget) =>
    allocateWeek(settings, template, { weekStartDay, hardCount, ...budget });
  const { hasDressRehearsal } = draft.rules.taper;
  const budgetWeek = hasDressRehearsal ? budgetOrdinaryWeek : budgetRunningWeek;
  const ordinarySlots = allocateBudget(budgetWeek(draft, week));
  const slots =
    isFinalWeek && hasDressRehearsal
      ? allocateBudget(budgetFinalWeek(draft, week, ordinarySlots[0].durationS))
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
  if (!isFinalWeek) return;
  const longPrescription = prescriptions.find(({ type }) => type === 'long');
  (hasDressRehearsal ? planFinalLongRide : planFinalLongRun)(draft, range, longPrescription);
}

// A rider who is still growing into the hours gets each hard day only on reaching them. A
// runner's last week before race week is already taper, with one.
function countHardDays(draft, { weekStartDay, budgetS }, isFinalWeek) {
  if (!isReadyForHardSessions(draft, weekStartDay)) return 0;
  if (isFinalWeek && !draft.rules.taper.hasDressRehearsal) return 1;
  return budgetS >= MIN_HOURS_FOR_TWO_HARD_DAYS * HOUR_S ? 2 : 1;
}

function budgetOrdinaryWeek(draft, week) {
  const { template, weekStartDay, budgetS, finalDay } = week;
  const day = getDayOfWeek(weekStartDay, template.longWeekday);
  const weeksToFinal = Math.max(1, (finalDay - day) / WEEK_DAY_COUNT);
  const finalS = getFinalLongRideTargetS(draft);
  const longestS = findLongestRideS(draft, day);

  const neededGrowthS = ceilDuration((finalS - longestS) / (weeksToFinal * LOAD_WEEK_SHARE));
  const growthS = clampNumber(
    neededGrowthS,
    USUAL_LONG_RIDE_GROWTH_S,
    draft.rules.longRide.growth.extraS,
  );
  const limitS = Math.min(
    getLongRideLimitS(draft.rules, longestS),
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
    getUsualLongS(draft.rules, template, budgetS * LONG_RIDE_FACTOR_BY_PHASE[phase]),
    Math.max(SUFFICIENT_LONG_RIDE.durationS, draft.finishS * SUFFICIENT_LONG_RIDE.eventShare),
  );
  const buildUpS = Math.min(
    finalS - weeksToFinal * USUAL_LONG_RIDE_GROWTH_S * LOAD_WEEK_SHARE,
    budgetS * MAX_LONG_SHARE.usual,
  );
  const requiredS = Math.min(
    ceilDuration(finalS / MAX_DRESS_REHEARSAL_FACTOR),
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
