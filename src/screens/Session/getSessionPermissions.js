import { isAdjustableSession, isOpenSession } from '../../plan/sessionStatus';

/**
 * What the rider can do with a session, given its status and date.
 *
 * @param {import('@peakward/training').Session} session
 * @param {{ today: string, sport: import('@peakward/training').Sport }} rider
 * @returns {{ canAdjust: boolean, canStart: boolean, canMarkDone: boolean }}
 */
export function getSessionPermissions(session, { today, sport }) {
  const canAdjust = isAdjustableSession(session, today);
  const isGoalRun = sport === 'run' && session.role === 'goalEvent' && isOpenSession(session);
  const isUnridden = isOpenSession(session) || ['missed', 'skipped'].includes(session.status);
  return {
    canAdjust,
    canStart: session.date === today && (canAdjust || isGoalRun),
    canMarkDone: isUnridden && session.durationS > 0 && session.date <= today,
  };
}
