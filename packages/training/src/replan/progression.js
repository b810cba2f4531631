import { toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { getEndDay, getSessions } from '../draft/draft.js';
import { putSession } from '../draft/edits.js';
import { TAPER_DAY_COUNT } from '../plan/calendar.js';
import { isActiveSession, isAdjustableRide } from '../sessions.js';
import { applyWorkout } from '../workouts/buildSession.js';
import { getProgressionWorkout } from '../workouts/progressions.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Session } from '../types.js' */

/**
 * @param {Draft} draft
 * @param {number} firstDay
 * @param {(session: Session) => boolean} isMatch
 * @param {number} [lastDay]
 * @returns {Session | null} The first active ride from `firstDay` on that matches.
 */
export function findNextRide(draft, firstDay, isMatch, lastDay = getEndDay(draft)) {
  for (let day = firstDay; day <= lastDay; day += 1) {
    const found = getSessions(draft, day).find(
      (session) => isActiveSession(session) && session.durationS > 0 && isMatch(session),
    );
    if (found) return found;
  }
  return null;
}

/**
 * @param {Draft} draft
 * @param {Session} session
 * @param {number} step
 * @returns {Session} The workout of `step` in the same time.
 */
export function applyStep(draft, session, step) {
  const workout = getProgressionWorkout(draft.plan.settings.goalEvent, session.kind, step);
  return applyWorkout({ ...session, isComeback: false }, workout, session.durationS);
}

/**
 * Hands the progression step of a lost hard session to the next one of its kind in a later week.
 * Sessions of the taper keep their own.
 *
 * @param {Draft} draft
 * @param {Session} dropped
 * @param {string} cause
 */
export function carryStep(draft, dropped, cause) {
  const { kind, date, workout } = dropped;
  if (workout?.step == null) return;
  const next = findNextRide(
    draft,
    toWeekStartDay(toDay(date)) + WEEK_DAY_COUNT,
    (session) => session.kind === kind && session.workout.step !== null,
    draft.goalDay - TAPER_DAY_COUNT - 1,
  );
  if (!next || !isAdjustableRide(next) || next.workout.step <= workout.step) return;
  putSession(draft, applyStep(draft, next, workout.step), {
    code: 'progressionStepCarried',
    facts: { kind, droppedDate: date, fromStep: next.workout.step, toStep: workout.step },
    cause,
  });
}
