import { toDay, WEEK_DAY_COUNT } from '../dates.js';
import { findActiveSession, getDayLimitS, listRides, listSessions } from '../draft/draft.js';
import { putSession } from '../draft/edits.js';
import { isAdjustableRide, isHardSession } from '../sessions.js';
import { clampNumber, floorDuration } from '../units.js';
import { applyWorkout, MIN_RIDE_S } from '../workouts/buildSession.js';
import { RACE_WEEK_DAY_COUNT } from './calendar.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */

/**
 * For a rider without an FTP or a runner without a threshold pace, turns a session of the first 7
 * days into a 20-minute test.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 */
export function planFtpTest(draft, range) {
  const lastDay = Math.min(
    draft.startDay + WEEK_DAY_COUNT - 1,
    draft.goalDay - RACE_WEEK_DAY_COUNT - 1,
  );
  const hasTest = listSessions(draft, draft.startDay, lastDay).some(
    ({ role }) => role === 'ftpTest',
  );
  const { thresholdField, test, workouts } = draft.rules;
  if (draft.plan.settings[thresholdField] || hasTest) return;

  const candidates = listRides(draft, range.firstDay, lastDay).filter((session) => {
    const day = toDay(session.date);
    return (
      isAdjustableRide(session) &&
      session.role === null &&
      getDayLimitS(draft, day) >= MIN_RIDE_S &&
      findActiveSession(draft, day - 1)?.kind !== 'long'
    );
  });
  const session = candidates.find(isHardSession) ?? (test.needsHardDay ? null : candidates[0]);
  if (!session) return;

  const durationS = Math.min(
    clampNumber(session.durationS, test.minS, test.maxS),
    floorDuration(getDayLimitS(draft, toDay(session.date))),
  );
  putSession(
    draft,
    applyWorkout({ ...session, role: 'ftpTest' }, workouts.test, durationS),
    range.edit,
  );
}
