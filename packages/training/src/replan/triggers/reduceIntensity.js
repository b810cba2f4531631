import { putSession } from '../../draft/edits.js';
import { getWorkS, isHardSession } from '../../sessions.js';
import { MINUTE_S } from '../../units.js';
import {
  applyWorkout,
  convertToEasyRide,
  scaleDuration,
  scaleWork,
} from '../../workouts/buildSession.js';
import {
  ENDURANCE_RIDE,
  RECOVERY_PCT_FTP,
  RECOVERY_SPIN,
  STEADY_LONG_RIDE,
} from '../../workouts/library.js';
import { createError, findEditRefusal } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

const WORK_SHARE = 0.7;
const DURATION_SHARE = 0.75;
const POWER_STEP_PCT_FTP = 4;
const MIN_SHORTENED_RIDE_S = 45 * MINUTE_S;

/** Below these, a hard session no longer serves its purpose. */
const FLOORS_BY_KIND = {
  threshold: { workS: 15 * MINUTE_S, pctFtp: 86 },
  vo2: { workS: 5 * MINUTE_S, pctFtp: 106 },
};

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
  const result = isHardSession(session) ? easeHardSession(session) : easeSteadyRide(session);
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

function easeHardSession(session) {
  const { workout, kind, role, durationS } = session;
  // A test that is not all-out measures nothing.
  if (role === 'ftpTest') return { eased: convertToEasyRide(session), method: 'lowerPower' };

  const floors = FLOORS_BY_KIND[kind];
  if (getWorkS(session) > floors.workS || workout.repetitionCount > 3) {
    const { repetitionCount } = workout;
    const share =
      repetitionCount > 2 ? Math.round(repetitionCount * WORK_SHARE) / repetitionCount : WORK_SHARE;
    return { eased: scaleWork(session, share), method: 'lessWork' };
  }
  const targetPctFtp = workout.targetPctFtp - POWER_STEP_PCT_FTP;
  const eased =
    targetPctFtp >= floors.pctFtp
      ? applyWorkout(session, { ...workout, targetPctFtp }, durationS)
      : convertToEasyRide(session);
  return { eased, method: 'lowerPower' };
}

function easeSteadyRide(session) {
  const { workout, kind, durationS } = session;
  if (workout.repetitionCount > 0 && workout.id !== 'cadenceDrills') {
    const steady = kind === 'long' ? STEADY_LONG_RIDE : ENDURANCE_RIDE;
    const eased = applyWorkout(session, kind === 'warmup' ? RECOVERY_SPIN : steady, durationS);
    return { eased, method: 'lessWork' };
  }
  if (durationS > MIN_SHORTENED_RIDE_S) {
    return { eased: scaleDuration(session, DURATION_SHARE), method: 'shorter' };
  }
  if (workout.targetPctFtp <= RECOVERY_PCT_FTP) return null;
  const plain = { ...session, role: null, targetDistanceM: null };
  return { eased: applyWorkout(plain, RECOVERY_SPIN, durationS), method: 'lowerPower' };
}
