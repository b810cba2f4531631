import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../../dates.js';
import { findActiveSession, indexSession, listRides, unindexSession } from '../../draft/draft.js';
import { createSessionId, putSession } from '../../draft/edits.js';
import { calculatePlannedGain, projectState } from '../../draft/projection.js';
import { LIMITS } from '../../limits.js';
import { getForm } from '../../load/fitness.js';
import { isInRaceWeek, REST_DAYS_AFTER_GOAL } from '../../plan/calendar.js';
import { findIntroductoryWorkout } from '../../plan/introduction.js';
import { findLongRideLimitS } from '../../plan/longRideLimit.js';
import { isAdjustableRide, isKeySession } from '../../sessions.js';
import { floorDuration, floorToMinutes } from '../../units.js';
import {
  applyWorkout,
  createBlankSession,
  MIN_RIDE_S,
  resizeSession,
} from '../../workouts/buildSession.js';
import { createError, findDateRefusal } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

/** Below this form, extra time is best spent on a recovery spin. */
const TIRED_FORM = -25;

/**
 * Adds a pinned ride on a rest day: endurance, or a spin when the rider is tired or tapering. An
 * easy ride never breaks the spacing, and it is cut to the ramp limit.
 *
 * @param {Draft} draft
 * @param {{ date: string, durationS: number }} trigger
 * @returns {Reason | null}
 */
export function addSession(draft, { date, durationS: requestedS }) {
  const day = toDay(date);
  const refusal = findDateRefusal(draft, day, false) ?? findRestDayRefusal(draft, day);
  if (refusal) return refusal;

  const { workout, maxS, limit } = chooseRide(draft, day);
  const blankSession = createBlankSession(createSessionId(draft, `added-${date}`), date);
  const durationS = floorToMinutes(Math.min(requestedS, maxS));
  const requestedSession = applyWorkout({ ...blankSession, isPinned: true }, workout, durationS);
  const session = fitToRamp(draft, requestedSession);
  const maxFitnessGain = draft.rules.ramp.maxWeeklyFitnessGain;
  if (!session) return createError('rampLimitReached', { maxFitnessGain });

  const durationLimit = requestedS > maxS ? limit : null;
  putSession(draft, session, {
    code: 'addedByRider',
    facts: {
      kind: session.kind,
      date,
      requestedS,
      durationS: session.durationS,
      limitedBy: session === requestedSession ? durationLimit : 'ramp',
    },
  });
  return null;
}

function findRestDayRefusal(draft, day) {
  const occupant = findActiveSession(draft, day);
  if (occupant) {
    return createError('dateHoldsSession', { date: occupant.date, kind: occupant.kind });
  }

  // The week's last rest day can be used only if an easy ride can make another.
  const weekStartDay = toWeekStartDay(day);
  const rides = listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1);
  const isLastRestDay = new Set(rides.map(({ date }) => date)).size >= WEEK_DAY_COUNT - 1;
  if (!isLastRestDay || rides.some((ride) => isAdjustableRide(ride) && !isKeySession(ride))) {
    return null;
  }
  return createError('noRestDayLeft', { weekStartDate: toDate(weekStartDay) });
}

function chooseRide(draft, day) {
  const { workouts, maxEasyDayS, week } = draft.rules;
  const introductoryWorkout = findIntroductoryWorkout(draft, day);
  if (introductoryWorkout) {
    return { workout: introductoryWorkout, maxS: MIN_RIDE_S, limit: 'longestRide' };
  }

  const isAfterGoal = day > draft.goalDay && day <= draft.goalDay + REST_DAYS_AFTER_GOAL;
  if (isInRaceWeek(draft, day) || isAfterGoal) {
    return { workout: workouts.recovery, maxS: maxEasyDayS.addedSpinS, limit: 'taper' };
  }
  if (getForm(projectState(draft, day)) < TIRED_FORM) {
    return { workout: workouts.recovery, maxS: maxEasyDayS.addedSpinS, limit: 'fatigue' };
  }
  const maxS = Math.min(findLongRideLimitS(draft, day), week.easy.maxS);
  return { workout: workouts.easy, maxS, limit: 'longestRide' };
}

function fitToRamp(draft, requested) {
  const weekStartDay = toWeekStartDay(toDay(requested.date));
  const { fitness } = projectState(draft, weekStartDay);
  const isWithinRamp = (session) => {
    indexSession(draft, session);
    const gain = calculatePlannedGain(draft, weekStartDay, fitness);
    unindexSession(draft, session.id);
    return gain <= draft.rules.ramp.maxWeeklyFitnessGain;
  };

  let session = requested;
  while (!isWithinRamp(session)) {
    if (session.durationS <= LIMITS.sessionDurationS.min) return null;
    session = resizeSession(requested, floorDuration(session.durationS - 1));
  }
  return session;
}
