import { listIllnesses } from '../../draft/breaks.js';
import { putSession } from '../../draft/edits.js';
import { getWorkS, isHardSession, isOpenRide } from '../../sessions.js';
import { scaleDuration, scaleWork } from '../../workouts/buildSession.js';
import { findComebackRide } from '../progression.js';

/** @import { Draft } from '../../draft/draft.js' */

const HARD_WORK_SHARE = 2 / 3;
const LONG_DURATION_SHARE = 0.75;

/** A sharpener needs 8 minutes of work, and a test all of its 20. */
const MIN_WORK_S_BY_ROLE = { sharpener: 480, ftpTest: Infinity };

/**
 * After 4 or more ill days, the first hard session has two thirds of its work and the first long
 * ride 75% of its time, without efforts.
 *
 * @param {Draft} draft
 */
export function easeComebackSessions(draft) {
  for (const illness of listIllnesses(draft)) {
    const { totalDayCount, cause } = illness;
    const findFirst = (isMatch) => {
      const session = findComebackRide(draft, illness, isMatch);
      return session && isOpenRide(session) && !session.isComeback ? session : null;
    };
    const hardSession = findFirst(isHardSession);
    if (hardSession && hardSession.kind !== 'race') {
      easeHardSession(draft, hardSession, totalDayCount, cause);
    }
    const longRide = findFirst(({ kind }) => kind === 'long');
    if (longRide) easeLongRide(draft, longRide, totalDayCount, cause);
  }
}

function easeHardSession(draft, session, illDayCount, cause) {
  const { kind, date, role } = session;
  const easedSession = scaleWork(session, HARD_WORK_SHARE);
  if (getWorkS(easedSession) < (MIN_WORK_S_BY_ROLE[role] ?? 0)) return;
  putSession(
    draft,
    { ...easedSession, isComeback: true },
    {
      code: 'illnessFirstHardSession',
      facts: {
        kind,
        date,
        illDayCount,
        fromWorkS: getWorkS(session),
        toWorkS: getWorkS(easedSession),
      },
      cause,
      isDerived: true,
    },
  );
}

function easeLongRide(draft, session, illDayCount, cause) {
  const { date, durationS } = session;
  const easedSession = scaleDuration(
    { ...session, workout: draft.rules.workouts.long },
    LONG_DURATION_SHARE,
  );
  putSession(
    draft,
    { ...easedSession, isComeback: true },
    {
      code: 'illnessFirstLongRide',
      facts: { date, illDayCount, fromDurationS: durationS, toDurationS: easedSession.durationS },
      cause,
      isDerived: true,
    },
  );
}
