import { toWeekStartDay, WEEK_DAY_COUNT } from '../../dates.js';
import { getEndDay, listRides } from '../../draft/draft.js';
import { projectFitnessOver } from '../../draft/projection.js';
import { getStartFitness } from '../../plan/carryOver.js';
import { keepRestDay } from './keepRestDay.js';
import { limitDayDurations } from './limitDayDurations.js';
import { limitFitnessRamp } from './limitFitnessRamp.js';
import { limitLongRides } from './limitLongRides.js';
import { limitWeeklyHours } from './limitWeeklyHours.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Session } from '../../types.js' */

/**
 * @typedef {object} Week
 * @property {number} startDay
 * @property {number} startFitness
 * @property {Session[]} rides Active ones, past days included, without the goal event.
 */

const CEILINGS = [
  limitDayDurations,
  keepRestDay,
  limitLongRides,
  limitWeeklyHours,
  limitFitnessRamp,
];

/**
 * Applies every ceiling, week by week, since each week's limits depend on the weeks before it.
 *
 * @param {Draft} draft
 */
export function enforceCeilings(draft) {
  const firstDay = toWeekStartDay(draft.today);
  const endDay = getEndDay(draft);
  const startFitness = getStartFitness(draft.plan);
  let fitness = projectFitnessOver(draft, startFitness, draft.startDay, firstDay - 1);

  for (let startDay = firstDay; startDay <= endDay; startDay += WEEK_DAY_COUNT) {
    enforceWeekCeilings(draft, startDay, fitness);
    fitness = projectFitnessOver(draft, fitness, startDay, startDay + WEEK_DAY_COUNT - 1);
  }
}

/**
 * @param {Draft} draft
 * @param {number} startDay A Monday.
 * @param {number} startFitness On that morning.
 */
export function enforceWeekCeilings(draft, startDay, startFitness) {
  const listWeekRides = () => listRides(draft, startDay, startDay + WEEK_DAY_COUNT - 1);
  const week = { startDay, startFitness, rides: listWeekRides() };
  for (const applyCeiling of CEILINGS) {
    const { editCount } = draft;
    applyCeiling(draft, week);
    if (draft.editCount !== editCount) week.rides = listWeekRides();
  }
}
