import { toDate } from '../dates.js';
import { MAX_SHORT_BREAK_DAY_COUNT } from './breaks.js';
import { getSessions, hasFinishedRide } from './draft.js';
import { createCause } from './edits.js';

/** @import { Draft } from './draft.js' */

/**
 * Finds the long breaks that the rider did not report: more than 10 days without a ride, counted
 * from one missed session to another, so that a rest day never lengthens one.
 *
 * @param {Draft} draft
 * @returns {{ type: 'unreported', cause: string, firstDay: number, lastDay: number, dayCount: number }[]}
 *   In date order.
 */
export function listUnreportedBreaks(draft) {
  const ranges = [];
  let openRange = null;
  for (let day = draft.startDay; day < draft.today; day += 1) {
    if (hasFinishedRide(draft, day)) {
      openRange = null;
    } else if (getSessions(draft, day).some(({ status }) => status === 'missed')) {
      if (!openRange) {
        openRange = { firstDay: day };
        ranges.push(openRange);
      }
      openRange.lastDay = day;
    }
  }
  return ranges
    .map(({ firstDay, lastDay }) => ({
      type: 'unreported',
      cause: createCause('unreported', toDate(firstDay)),
      firstDay,
      lastDay,
      dayCount: lastDay - firstDay + 1,
    }))
    .filter(({ dayCount }) => dayCount > MAX_SHORT_BREAK_DAY_COUNT);
}
