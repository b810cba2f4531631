import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { listRides } from '../draft/draft.js';
import { estimateWeekS } from '../load/fitness.js';
import { floorDuration, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { MIN_RIDE_S } from '../workouts/buildSession.js';
import { getRaceProfile } from '../workouts/runningPrograms.js';
import { getUsualLongS } from './allocateWeek.js';
import { getDayOfWeek } from './calendar.js';
import { findLongRideLimitS, findShareOfLongestS } from './longRideLimit.js';
import { getWeekdayCapacityS } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { WeekTemplate } from './weekTemplate.js' */

const MAX_FINAL_LONG_RUN_S = 90 * MINUTE_S;

/** Counted back from the longest run, each earlier week's is shorter by this share of it. */
const WEEKLY_BUILD_UP_SHARE = 0.04;

/** Building up to a long race, the long run may take this much of the week. */
const MAX_LONG_RUN_SHARE = 0.52;

const PEAK_LOOKBACK_WEEK_COUNT = 3;

/**
 * Sizes a runner's load week. The long run builds up to the week before the taper, and from there
 * both it and the hours are shares of their peak.
 *
 * @param {Draft} draft
 * @param {{ template: WeekTemplate, weekStartDay: number, budgetS: number, finalDay: number }} week
 * @returns {{ budgetS: number, longS: number, maxLongS: number }}
 */
export function budgetRunningWeek(draft, week) {
  const { template, weekStartDay, finalDay } = week;
  const { settings } = draft.plan;
  const { taperWeeks } = getRaceProfile(settings.goalEvent);
  const longDay = getDayOfWeek(weekStartDay, template.longWeekday);
  const weeksToFinal = Math.max(0, (toWeekStartDay(finalDay) - weekStartDay) / WEEK_DAY_COUNT);
  const limitS = Math.min(
    findLongRideLimitS(draft, longDay),
    getWeekdayCapacityS(settings, template.longWeekday),
    weeksToFinal === 0 ? MAX_FINAL_LONG_RUN_S : Infinity,
  );

  const taperWeek = taperWeeks[weeksToFinal];
  if (!taperWeek) return budgetBuildUpWeek(draft, week, weeksToFinal - taperWeeks.length, limitS);

  const budgetS = Math.max(
    MIN_RIDE_S,
    floorDuration(findPeakWeekS(draft, week) * taperWeek.hoursShare),
  );
  const longS = Math.min(
    findShareOfLongestS(draft, longDay, taperWeek.longRunShare),
    Math.max(
      MIN_RIDE_S,
      getUsualLongS(draft.rules, template, budgetS),
      floorDuration(budgetS * MAX_LONG_RUN_SHARE),
    ),
    limitS,
  );
  return { budgetS, longS, maxLongS: longS };
}

function budgetBuildUpWeek(draft, { template, weekStartDay, budgetS }, weeksToPeak, limitS) {
  const { usualLongRunS, longestRun } = getRaceProfile(draft.plan.settings.goalEvent);
  const peakS = Math.min(draft.finishS * longestRun.eventShare, longestRun.maxS);
  const buildUpS = floorDuration(peakS * (1 - WEEKLY_BUILD_UP_SHARE * weeksToPeak));
  const usualS = Math.min(getUsualLongS(draft.rules, template, budgetS), usualLongRunS);
  const maxShareS = floorDuration(budgetS * MAX_LONG_RUN_SHARE);
  // The peak is the plan's longest run, even where an earlier week had to put more time into its own.
  const earlierRuns = weeksToPeak === 0 ? listRides(draft, draft.startDay, weekStartDay - 1) : [];
  const earlierS = Math.max(0, ...earlierRuns.map(({ durationS }) => durationS));
  const longS = Math.max(
    usualS,
    Math.min(buildUpS, maxShareS),
    Math.min(earlierS, longestRun.maxS),
  );
  return { budgetS, longS, maxLongS: Math.min(limitS, Math.max(usualLongRunS, longS)) };
}

// The limits on single runs can keep the weeks below their budget, and the taper must cut real hours.
function findPeakWeekS(draft, { weekStartDay, budgetS }) {
  let peakS = estimateWeekS(draft.plan.settings.startFitness, draft.rules);
  for (let weekOffset = 1; weekOffset <= PEAK_LOOKBACK_WEEK_COUNT; weekOffset += 1) {
    const firstDay = weekStartDay - weekOffset * WEEK_DAY_COUNT;
    const runs = listRides(draft, firstDay, firstDay + WEEK_DAY_COUNT - 1);
    peakS = Math.max(peakS, sumField(runs, 'durationS'));
  }
  return Math.min(peakS, budgetS);
}
