import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { listLongBreaks } from '../draft/breaks.js';
import { listRides } from '../draft/draft.js';
import { projectFitnessOver, projectState } from '../draft/projection.js';
import { estimateWeekS } from '../load/fitness.js';
import { enforceWeekCeilings } from '../replan/rules/enforceCeilings.js';
import { floorDuration, HOUR_S, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { getFinalLongRideDay, getWeek, RACE_WEEK_DAY_COUNT } from './calendar.js';
import { planFtpTest } from './planFtpTest.js';
import { planLoadWeek } from './planLoadWeek.js';
import { planRecoveryWeek } from './planRecoveryWeek.js';
import { findProgressionState } from './progressionState.js';
import { chooseWeekTemplate } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */

export const MIN_WEEK_S = 2 * HOUR_S;

const FIRST_WEEK_FACTOR = 1.08;
const WEEKLY_GROWTH = { share: 0.08, minS: 30 * MINUTE_S };
const RECENT_WEEK_COUNT = 3;

// A daily load this far above fitness gains about 3.5 a week. The gap to the ceiling of 5 lets a
// missed ride pass without changing later weeks.
const MAX_DAILY_TSS_ABOVE_FITNESS = 21;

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
    else if (!isRecoveryWeek) budgetS = growBudget(budgetS);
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

function growBudget(budgetS) {
  return budgetS + Math.max(budgetS * WEEKLY_GROWTH.share, WEEKLY_GROWTH.minS);
}

function limitBudget(draft, budgetS, fitness) {
  const rampS = estimateWeekS(fitness + MAX_DAILY_TSS_ABOVE_FITNESS);
  return floorDuration(Math.min(budgetS, rampS, draft.plan.settings.hoursPerWeek * HOUR_S));
}

// Fitness lags behind a rising load, so a rebuild continues from the recent weeks where they are
// larger, unless a long break has come between.
function findFirstBudgetS(draft, firstDay, fitness) {
  const breaks = listLongBreaks(draft).filter((range) => range.firstDay < firstDay);
  let budgetS = Math.max(MIN_WEEK_S, estimateWeekS(fitness) * FIRST_WEEK_FACTOR);
  for (let count = 1; count <= RECENT_WEEK_COUNT; count += 1) {
    const weekStartDay = toWeekStartDay(firstDay) - count * WEEK_DAY_COUNT;
    if (breaks.some(({ lastDay }) => lastDay >= weekStartDay)) break;
    const rides = listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1);
    budgetS = Math.max(budgetS, growBudget(sumField(rides, 'durationS')));
  }
  return budgetS;
}
