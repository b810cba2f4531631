import { toDay, WEEK_DAY_COUNT } from '../dates.js';
import { findActiveSession, getDayLimitS, listRides, listSessions } from '../draft/draft.js';
import { putSession } from '../draft/edits.js';
import { isAdjustableRide, isHardSession } from '../sessions.js';
import { clampNumber, floorDuration, HOUR_S, MINUTE_S } from '../units.js';
import { applyWorkout, MIN_RIDE_S } from '../workouts/buildSession.js';
import { createWorkout } from '../workouts/library.js';
import { RACE_WEEK_DAY_COUNT } from './calendar.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */

// FTP is 95% of the best 20 minutes, so those minutes are ridden at about 105% of it.
const FTP_TEST = createWorkout('ftpTest', 105, 1, 20 * MINUTE_S);
const TEST_SESSION_S = { min: 45 * MINUTE_S, max: HOUR_S };

/**
 * For a rider without an FTP, turns a session of the first 7 days into a 20-minute test.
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
  if (draft.plan.settings.ftpW || hasTest) return;

  const candidates = listRides(draft, range.firstDay, lastDay).filter((session) => {
    const day = toDay(session.date);
    return (
      isAdjustableRide(session) &&
      session.role === null &&
      getDayLimitS(draft, day) >= MIN_RIDE_S &&
      findActiveSession(draft, day - 1)?.kind !== 'long'
    );
  });
  const session = candidates.find(isHardSession) ?? candidates[0];
  if (!session) return;

  const durationS = Math.min(
    clampNumber(session.durationS, TEST_SESSION_S.min, TEST_SESSION_S.max),
    floorDuration(getDayLimitS(draft, toDay(session.date))),
  );
  putSession(draft, applyWorkout({ ...session, role: 'ftpTest' }, FTP_TEST, durationS), range.edit);
}
