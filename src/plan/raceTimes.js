import { WARMUP_GAP_S } from '@peakward/training';
import { toLocalTime } from '../format';

/** @import { Session } from '@peakward/training' */

/**
 * @param {Session} session
 * @returns {boolean} It is the warm-up of a virtual race.
 */
export function isRaceWarmup({ kind, raceEntryId }) {
  return kind === 'warmup' && raceEntryId !== null;
}

/**
 * @param {Session} session
 * @returns {string | null} When a race or its warm-up begins: "18:10". Null for other sessions.
 */
export function formatStartTime(session) {
  if (!session.raceEntry) return null;
  const leadS = isRaceWarmup(session) ? session.durationS + WARMUP_GAP_S : 0;
  return toLocalTime(Date.parse(session.raceEntry.start) - leadS * 1000);
}
