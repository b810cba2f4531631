import { useSelector } from 'react-redux';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectPlan } from '../../store';

/** @import { Session } from '@peakward/training' */

/**
 * @param {string} raceEntryId
 * @returns {{ race?: Session, warmup?: Session, pendingWarmup: Session | null }} A ridden warm-up
 *   outlives its removed race. `pendingWarmup` is `warmup` while it is still worth riding.
 */
export function useRaceSessions(raceEntryId) {
  const { sessions } = useSelector(selectPlan);
  const findSession = (kind) =>
    sessions.find((session) => session.raceEntryId === raceEntryId && session.kind === kind);
  const race = findSession('race');
  const warmup = findSession('warmup');
  const isPending = race && warmup && isOpenSession(race) && isOpenSession(warmup);
  return { race, warmup, pendingWarmup: isPending ? warmup : null };
}
