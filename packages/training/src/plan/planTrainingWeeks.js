import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { listLongBreaks } from '../draft/breaks.js';
import { listRides } from '../draft/draft.js';
import { projectFitnessOver, projectState } from '../draft/projection.js';
import { listUnreportedBreaks } from '../draft/unreportedBreaks.js';
import { estimateWeekS } from '../load/fitness.js';
import { enforceWeekCeilings } from '../replan/rules/enforceCeilings.js';
import { floorDuration, HOUR_S } from '../units.js';
import { sumField } from '../values.js';
import { getFinalLongRideDay, getWeek, RACE_WEEK_DAY_COUNT } from './calendar.js';
import { planFtpTest } from './planFtpTest.js';
import { planLoadWeek } from './planLoadWeek.js';
import { planRecoveryWeek } from './planRecoveryWeek.js';
import { findProgressionState } from './progressionState.js';
import { chooseWeekTemplate } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */

const FIRST_WEEK_FACTOR = 1.08;
const WEEKLY_GROWTH_SHARE = 0.08;
const RECENT_WEEK_COUNT = 3;

/**
 * Plans the weeks before race week. The hours start from present fitness and grow week by week.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 */
export function planTrainingWeeks(draft, range) {
  const { settings } = draft.plan;
  const template = chooseWeekTemplate(settings);
  const finalDay = getFinalLongRideDay(draft);
  const progression = findProgressionState(draft, range.firstDay);
  const firstWeekDay = toWeekStartDay(range.firstDay);
  const lastDay = Math.min(range.lastDay, draft.goalDay - RACE_WEEK_DAY_COUNT);

  // The test is chosen once all the days on which it may fall are planned.
  const testWeekDay = toWeekStartDay(Math.min(draft.startDay + WEEK_DAY_COUNT - 1, lastDay));

  let { fitness } = projectState(draft, firstWeekDay);
  let budgetS = null;
  for (let weekStartDay = firstWeekDay; weekStartDay <= lastDay; weekStartDay += WEEK_DAY_COUNT) {
    const { isRecoveryWeek } = getWeek(draft, weekStartDay);
    if (budgetS === null) budgetS = findFirstBudgetS(draft, range.firstDay, fitness);
    else if (!isRecoveryWeek) budgetS = growBudget(draft, budgetS);
    if (!isRecoveryWeek || weekStartDay === firstWeekDay) {
      budgetS = limitBudget(draft, budgetS, fitness);
    }

    const week = { template, weekStartDay, budgetS, finalDay, progression };
    if (isRecoveryWeek) planRecoveryWeek(draft, range, week);
    else planLoadWeek(draft, range, week);
    if (weekStartDay === testWeekDay) planFtpTest(draft, range);
    // The next week is sized from this one, so this one must be in its final form.
    enforceWeekCeilings(draft, weekStartDay, fitness);
    fitness = projectFitnessOver(draft, fitness, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1);
  }
}

function growBudget({ rules }, budgetS) {
  return budgetS + Math.max(budgetS * WEEKLY_GROWTH_SHARE, rules.ramp.minWeeklyGrowthS);
}

function limitBudget(draft, budgetS, fitness) {
  const rampS = estimateWeekS(fitness + draft.rules.ramp.maxDailyTssAboveFitness, draft.rules);
  return floorDuration(Math.min(budgetS, rampS, draft.plan.settings.hoursPerWeek * HOUR_S));
}

// Fitness lags behind a rising load, so a rebuild continues from the recent weeks where they are
// larger, unless a long break has come between.
function findFirstBudgetS(draft, firstDay, fitness) {
  const breaks = [...listLongBreaks(draft), ...listUnreportedBreaks(draft)].filter(
    (range) => range.firstDay < firstDay,
  );
  let budgetS = Math.max(
    draft.rules.ramp.minWeekS,
    estimateWeekS(fitness, draft.rules) * FIRST_WEEK_FACTOR,
  );
  for (let weekOffset = 1; weekOffset <= RECENT_WEEK_COUNT; weekOffset += 1) {
    const weekStartDay = toWeekStartDay(firstDay) - weekOffset * WEEK_DAY_COUNT;
    if (breaks.some(({ lastDay }) => lastDay >= weekStartDay)) break;
    const rides = listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1);
    budgetS = Math.max(budgetS, growBudget(draft, sumField(rides, 'durationS')));
  }
  return budgetS;
}
