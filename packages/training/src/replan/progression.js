import { toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { listIllnesses } from '../draft/breaks.js';
import { getEndDay, getSessions } from '../draft/draft.js';
import { putSession } from '../draft/edits.js';
import { TAPER_DAY_COUNT } from '../plan/calendar.js';
import { isActiveSession, isAdjustableRide, isHardSession } from '../sessions.js';
import { applyWorkout } from '../workouts/buildSession.js';
import { getProgressionWorkout } from '../workouts/progressions.js';

/** @import { Illness } from '../draft/breaks.js' */
/** @import { Draft } from '../draft/draft.js' */
/** @import { Session } from '../types.js' */

const MIN_ILL_DAYS_FOR_COMEBACK = 4;

/** A first key session later than this is no longer a comeback. */
const COMEBACK_DAY_COUNT = 28;

/**
 * @param {Draft} draft
 * @param {number} firstDay
 * @param {(session: Session) => boolean} isMatch
 * @param {number} [lastDay]
 * @returns {Session | null} The first active ride from `firstDay` on that matches.
 */
export function findNextRide(draft, firstDay, isMatch, lastDay = getEndDay(draft)) {
  for (let day = firstDay; day <= lastDay; day += 1) {
    const ride = getSessions(draft, day).find(
      (session) => isActiveSession(session) && session.durationS > 0 && isMatch(session),
    );
    if (ride) return ride;
  }
  return null;
}

/**
 * @param {Draft} draft
 * @param {Illness} illness
 * @param {(session: Session) => boolean} isMatch
 * @returns {Session | null} The first key session that matches after an illness of 4 or more days.
 */
export function findComebackRide(draft, { totalDayCount, keyFromDay }, isMatch) {
  if (totalDayCount < MIN_ILL_DAYS_FOR_COMEBACK) return null;
  // A rider who has ridden the goal event since the illness needs no easing in after it.
  const goalLimitDay = keyFromDay <= draft.goalDay ? draft.goalDay : Infinity;
  const lastDay = Math.min(keyFromDay + COMEBACK_DAY_COUNT, goalLimitDay);
  return findNextRide(draft, keyFromDay, isMatch, lastDay);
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
 * Sessions of the taper keep their own, and so does the first after an illness, which is already
 * cut to two thirds.
 *
 * @param {Draft} draft
 * @param {Session} dropped
 * @param {string} cause
 */
export function carryStep(draft, dropped, cause) {
  const { kind, date, workout } = dropped;
  if (workout?.step == null) return;
  const nextRide = findNextRide(
    draft,
    toWeekStartDay(toDay(date)) + WEEK_DAY_COUNT,
    (session) => session.kind === kind && session.workout.step !== null,
    draft.goalDay - TAPER_DAY_COUNT - 1,
  );
  if (!nextRide || !isAdjustableRide(nextRide) || nextRide.workout.step <= workout.step) return;
  const isComeback = listIllnesses(draft).some(
    (illness) => findComebackRide(draft, illness, isHardSession) === nextRide,
  );
  if (isComeback) return;
  putSession(draft, applyStep(draft, nextRide, workout.step), {
    code: 'progressionStepCarried',
    facts: { kind, droppedDate: date, fromStep: nextRide.workout.step, toStep: workout.step },
    cause,
  });
}
