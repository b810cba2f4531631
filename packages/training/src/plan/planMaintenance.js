import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findMeanLoadWeekS } from '../taper/raceWeekVolume.js';
import { clampNumber, floorDuration, HOUR_S } from '../units.js';
import { getProgressionWorkout } from '../workouts/progressions.js';
import { allocateUsualWeek } from './allocateWeek.js';
import { isReadyForHardSessions } from './introduction.js';
import { placeSession } from './placeSession.js';
import { prescribeWeek } from './prescribeWeek.js';
import { chooseWeekTemplate } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */

export const MAINTENANCE_PCT = 70;

/** The plan is kept this many weeks ahead of the goal, or of today once the goal has passed. */
const HORIZON_WEEK_COUNT = 4;

const MAINTENANCE_STEPS = [1, 2, 3];

/**
 * @param {Draft} draft
 * @returns {number} The Sunday up to which sessions are planned.
 */
export function getHorizonDay({ goalDay, today }) {
  return toWeekStartDay(Math.max(goalDay, today)) + (HORIZON_WEEK_COUNT + 1) * WEEK_DAY_COUNT - 1;
}

/**
 * Plans the days after the goal: rest, an easy week, then weeks with one hard session.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 */
export function planMaintenance(draft, range) {
  const { settings, carryOver } = draft.plan;
  const template = chooseWeekTemplate(settings);
  const firstDay = Math.max(range.firstDay, draft.goalDay + 1);
  const fullWeekS = clampNumber(
    carryOver?.meanLoadWeekSByLongWeekday[template.longWeekday] ?? findMeanLoadWeekS(draft),
    draft.rules.ramp.minWeekS,
    settings.hoursPerWeek * HOUR_S,
  );
  const budgetS = floorDuration((fullWeekS * MAINTENANCE_PCT) / 100);

  for (let day = toWeekStartDay(firstDay); day <= range.lastDay; day += WEEK_DAY_COUNT) {
    for (const prescription of prescribeMaintenanceWeek(draft, template, day, budgetS)) {
      placeSession(draft, { ...range, firstDay }, prescription);
    }
  }
}

function prescribeMaintenanceWeek(draft, template, weekStartDay, budgetS) {
  const { settings } = draft.plan;
  const weekIndex = (weekStartDay - toWeekStartDay(draft.goalDay)) / WEEK_DAY_COUNT;
  const hardCount = isReadyForHardSessions(draft, weekStartDay) ? 1 : 0;
  const slots = allocateUsualWeek(draft, template, { weekStartDay, budgetS, hardCount });
  const kind = weekIndex % 2 === 0 ? 'threshold' : 'vo2';
  const step = MAINTENANCE_STEPS[Math.floor(weekIndex / 2) % MAINTENANCE_STEPS.length];
  return prescribeWeek(settings, slots, {
    phase: 'maintenance',
    weekIndex,
    chooseHardWorkout: () => getProgressionWorkout(settings.goalEvent, kind, step),
  });
}
