import { toDay } from '../../dates.js';
import { getDayLimitS, isAvailableDay } from '../../draft/draft.js';
import { LIMIT_CAUSE, putSession, removeSession } from '../../draft/edits.js';
import { isAdjustableRide } from '../../sessions.js';
import { floorToMinutes } from '../../units.js';
import { resizeSession } from '../../workouts/buildSession.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Week } from './enforceCeilings.js' */

/**
 * A planned ride is on an available day and within that day's limit.
 *
 * @param {Draft} draft
 * @param {Week} week
 */
export function limitDayDurations(draft, { rides }) {
  for (const ride of rides) {
    if (!isAdjustableRide(ride)) continue;
    const { id, kind, date, durationS } = ride;
    const day = toDay(date);
    const limitS = getDayLimitS(draft, day);
    if (!isAvailableDay(draft, day)) {
      removeSession(draft, id, {
        code: 'dayUnavailable',
        facts: { kind, date },
        cause: LIMIT_CAUSE,
      });
    } else if (durationS > limitS) {
      putSession(draft, resizeSession(ride, floorToMinutes(limitS)), {
        code: 'dayLimit',
        facts: { kind, date, limitS, fromDurationS: durationS },
        cause: LIMIT_CAUSE,
      });
    }
  }
}
