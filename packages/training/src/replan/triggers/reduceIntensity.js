import { putSession } from '../../draft/edits.js';
import { getWorkS, isHardSession } from '../../sessions.js';
import { MINUTE_S } from '../../units.js';
import {
  applyWorkout,
  convertToEasyRide,
  scaleDuration,
  scaleWork,
} from '../../workouts/buildSession.js';
import { createError, findEditRefusal } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

const WORK_SHARE = 0.7;
const DURATION_SHARE = 0.75;
const MIN_SHORTENED_RIDE_S = 45 * MINUTE_S;

/** Below this work, or the sport's floor of intensity, a hard session no longer serves its purpose. */
const MIN_WORK_S_BY_KIND = { threshold: 15 * MINUTE_S, vo2: 5 * MINUTE_S };

/**
 * Makes a session one notch easier and keeps its purpose for as long as it can: less work first,
 * lower power last.
 *
 * @param {Draft} draft
 * @param {{ sessionId: string }} trigger
 * @returns {Reason | null}
 */
export function reduceIntensity(draft, { sessionId }) {
  const refusal = findEditRefusal(draft, sessionId);
  if (refusal) return refusal;
  const session = draft.sessionById.get(sessionId);
  const result = isHardSession(session)
    ? easeHardSession(draft.rules, session)
    : easeSteadyRide(draft.rules, session);
  if (!result) return createError('alreadyEasiest');

  const { eased, method } = result;
  putSession(draft, eased, {
    code: 'easedByRider',
    facts: {
      method,
      kind: session.kind,
      date: session.date,
      fromWorkS: getWorkS(session),
      toWorkS: getWorkS(eased),
      fromPctFtp: session.workout.targetPctFtp,
      toPctFtp: eased.workout.targetPctFtp,
      fromDurationS: session.durationS,
      toDurationS: eased.durationS,
    },
  });
  return null;
}

function easeHardSession({ easingFloorsPct }, session) {
  const { workout, kind, role, durationS } = session;
  // A test that is not all-out measures nothing.
  if (role === 'ftpTest') return { eased: convertToEasyRide(session), method: 'lowerPower' };

  if (getWorkS(session) > MIN_WORK_S_BY_KIND[kind] || workout.repetitionCount > 3) {
    const { repetitionCount } = workout;
    const share =
      repetitionCount > 2 ? Math.round(repetitionCount * WORK_SHARE) / repetitionCount : WORK_SHARE;
    return { eased: scaleWork(session, share), method: 'lessWork' };
  }
  const targetPctFtp = workout.targetPctFtp - easingFloorsPct.stepPct;
  const eased =
    targetPctFtp >= easingFloorsPct[kind]
      ? applyWorkout(session, { ...workout, targetPctFtp }, durationS)
      : convertToEasyRide(session);
  return { eased, method: 'lowerPower' };
}

function easeSteadyRide({ workouts }, session) {
  const { workout, kind, durationS } = session;
  // Without its efforts, a session of jogging and walking would be a continuous run.
  if (workout.id === 'runWalk') {
    const eased = scaleWork(session, WORK_SHARE);
    return getWorkS(eased) < getWorkS(session) ? { eased, method: 'lessWork' } : null;
  }
  if (workout.repetitionCount > 0 && workout.id !== 'cadenceDrills') {
    const steadyWorkout = kind === 'long' ? workouts.long : workouts.easy;
    const eased = applyWorkout(
      session,
      kind === 'warmup' ? workouts.recovery : steadyWorkout,
      durationS,
    );
    return { eased, method: 'lessWork' };
  }
  if (durationS > MIN_SHORTENED_RIDE_S) {
    return { eased: scaleDuration(session, DURATION_SHARE), method: 'shorter' };
  }
  if (workout.targetPctFtp <= workouts.recovery.targetPctFtp) return null;
  const sessionWithoutRole = { ...session, role: null, targetDistanceM: null };
  return {
    eased: applyWorkout(sessionWithoutRole, workouts.recovery, durationS),
    method: 'lowerPower',
  };
}
