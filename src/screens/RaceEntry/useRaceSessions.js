import { useSelector } from 'react-redux';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectActivities, selectPlan } from '../../store';

/** @import { Session } from '@peakward/training' */

/**
 * @param {string} raceEntryId
 * @returns {{ race?: Session, warmup?: Session, pendingWarmup: Session | null }} A ridden warm-up
 *   outlives its removed race. `pendingWarmup` is `warmup` while it is still worth riding.
 */
export function useRaceSessions(raceEntryId) {
  const { sessions } = useSelector(selectPlan);
  const activities = useSelector(selectActivities);
  const findSession = (kind) =>
    sessions.find((session) => session.raceEntryId === raceEntryId && session.kind === kind);
  const race = findSession('race');
  const warmup = findSession('warmup');
  // The status is no guide, since a morning commute completes the evening's warm-up by its date.
  const isPending =
    race &&
    warmup &&
    isOpenSession(race) &&
    !activities.some(({ sessionId }) => sessionId === warmup.id);
  return { race, warmup, pendingWarmup: isPending ? warmup : null };
}
