import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findMeanLoadWeekS } from '../taper/raceWeekVolume.js';
import { clampNumber, floorDuration, HOUR_S } from '../units.js';
import { ENDURANCE_RIDE, RECOVERY_SPIN } from '../workouts/library.js';
import { getProgressionWorkout } from '../workouts/progressions.js';
import { allocateUsualWeek } from './allocateWeek.js';
import { EASY_DAYS_AFTER_GOAL, REST_DAYS_AFTER_GOAL } from './calendar.js';
import { placeSession } from './placeSession.js';
import { MIN_WEEK_S } from './planTrainingWeeks.js';
import { prescribeWeek } from './prescribeWeek.js';
import { chooseWeekTemplate } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */

export const MAINTENANCE_PCT = 70;

/** The plan is kept this many weeks ahead of the goal, or of today once the goal has passed. */
const HORIZON_WEEK_COUNT = 4;

const SPIN_DAYS_AFTER_GOAL = 4;
const MAX_SPIN_S = 0.75 * HOUR_S;
const MAX_EASY_RIDE_S = 1.5 * HOUR_S;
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
  const { settings } = draft.plan;
  const template = chooseWeekTemplate(settings);
  const firstDay = Math.max(range.firstDay, draft.goalDay + REST_DAYS_AFTER_GOAL + 1);
  const fullWeekS = clampNumber(
    findMeanLoadWeekS(draft),
    MIN_WEEK_S,
    settings.hoursPerWeek * HOUR_S,
  );
  const budgetS = floorDuration((fullWeekS * MAINTENANCE_PCT) / 100);

  for (let day = toWeekStartDay(firstDay); day <= range.lastDay; day += WEEK_DAY_COUNT) {
    for (const prescription of prescribeMaintenanceWeek(draft, template, day, budgetS)) {
      placeSession(draft, { ...range, firstDay }, easeAfterGoal(draft, prescription));
    }
  }
}

function prescribeMaintenanceWeek(draft, template, weekStartDay, budgetS) {
  const { settings } = draft.plan;
  const weekIndex = (weekStartDay - toWeekStartDay(draft.goalDay)) / WEEK_DAY_COUNT;
  const slots = allocateUsualWeek(draft, template, { weekStartDay, budgetS, hardCount: 1 });
  const kind = weekIndex % 2 === 0 ? 'threshold' : 'vo2';
  const step = MAINTENANCE_STEPS[Math.floor(weekIndex / 2) % MAINTENANCE_STEPS.length];
  return prescribeWeek(settings, slots, {
    phase: 'maintenance',
    weekIndex,
    chooseHardWorkout: () => getProgressionWorkout(settings.goalEvent, kind, step),
  });
}

function easeAfterGoal({ goalDay }, prescription) {
  const { day, durationS } = prescription;
  if (day > goalDay + EASY_DAYS_AFTER_GOAL) return prescription;
  if (day <= goalDay + SPIN_DAYS_AFTER_GOAL) {
    return { day, workout: RECOVERY_SPIN, durationS: Math.min(durationS, MAX_SPIN_S) };
  }
  return { day, workout: ENDURANCE_RIDE, durationS: Math.min(durationS, MAX_EASY_RIDE_S) };
}
