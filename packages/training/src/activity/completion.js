import { deriveIntensityFactor } from '../load/intensity.js';
import { isHardSession } from '../sessions.js';

/** @import { Activity, Session } from '../types.js' */

const MIN_TSS_SHARE = 0.5;
const MIN_HARD_INTENSITY_SHARE = 0.9;

/**
 * A ride completes a session with half of its planned load. For a hard session it must also carry
 * the session's id, be hard, or come close to the planned intensity.
 *
 * @param {Session} session
 * @param {Pick<Activity, 'durationS' | 'tss'> & Partial<Activity>} activity
 * @returns {boolean}
 */
export function isCompletedBy(session, { durationS, tss, sessionId, rideType }) {
  const hasEnoughLoad = tss >= session.plannedTss * MIN_TSS_SHARE;
  // The goal event's power is only an estimate, so its load alone decides.
  if (!hasEnoughLoad || !isHardSession(session) || session.role === 'goalEvent') {
    return hasEnoughLoad;
  }
  return (
    sessionId === session.id ||
    rideType === 'hard' ||
    deriveIntensityFactor(durationS, tss) >=
      deriveIntensityFactor(session.durationS, session.plannedTss) * MIN_HARD_INTENSITY_SHARE
  );
}
