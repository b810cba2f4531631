import { toDate, toDay } from '../../dates.js';
import { listTimeOff, RECOVERY_BREAK_DAY_COUNT } from '../../draft/breaks.js';
import { hasFinishedRide } from '../../draft/draft.js';
import { createCause, putSession } from '../../draft/edits.js';
import { getWorkS, isAdjustableRide } from '../../sessions.js';
import { applyWorkout, convertToEasyRide } from '../../workouts/buildSession.js';
import { carryStep, findNextRide } from '../progression.js';

/** @import { Draft } from '../../draft/draft.js' */

/** A first ride later than this has nothing to do with the time off. */
const RETURN_DAY_COUNT = 14;

const EASY_KINDS = ['endurance', 'recovery', 'warmup'];

/**
 * The first ride after time off is easy. After a few days away, a long ride only loses its
 * efforts; the final long ride always keeps its distance.
 *
 * @param {Draft} draft
 */
export function easeFirstRideBack(draft) {
  for (const { dayCount, lastDay, cause } of listTimeOff(draft)) {
    const session = findNextRide(draft, lastDay + 1, () => true, lastDay + RETURN_DAY_COUNT);
    if (!session || !isAdjustableRide(session) || EASY_KINDS.includes(session.kind)) continue;
    if (hasRiddenBetween(draft, lastDay + 1, toDay(session.date))) continue;

    const { id, kind, date, role, durationS } = session;
    const isStillLong =
      kind === 'long' && (role === 'finalLongRide' || dayCount < RECOVERY_BREAK_DAY_COUNT);
    if (isStillLong && getWorkS(session) === 0) continue;
    putSession(
      draft,
      isStillLong
        ? applyWorkout(session, draft.rules.workouts.long, durationS)
        : convertToEasyRide(session),
      {
        code: 'firstRideBack',
        facts: { kind, date, dayCount, endDate: toDate(lastDay), isStillLong: isStillLong },
        cause,
        isDerived: true,
      },
    );
    carryStep(draft, session, createCause('drop', id));
  }
}

function hasRiddenBetween(draft, firstDay, lastDay) {
  for (let day = firstDay; day <= lastDay; day += 1) {
    if (hasFinishedRide(draft, day)) return true;
  }
  return false;
}
