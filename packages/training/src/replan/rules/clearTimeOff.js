import { toDate } from '../../dates.js';
import { listTimeOff } from '../../draft/breaks.js';
import { getSessions } from '../../draft/draft.js';
import { createCause, putSession, removeSession } from '../../draft/edits.js';
import { isOpenRide } from '../../sessions.js';
import { carryStep } from '../progression.js';
import { withdrawRaceOn } from '../races.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * Nothing is planned or missed in time off. The goal event stays.
 *
 * @param {Draft} draft
 */
export function clearTimeOff(draft) {
  for (const { startDate, dayCount, firstDay, lastDay, cause } of listTimeOff(draft)) {
    const reason = { code: 'timeOff', facts: { startDate, endDate: toDate(lastDay), dayCount } };
    for (let day = firstDay; day <= lastDay; day += 1) {
      if (day === draft.goalDay) continue;
      if (day >= draft.today) withdrawRaceOn(draft, day, 'timeOff', cause);
      for (const session of getSessions(draft, day)) {
        if (session.status === 'missed') {
          putSession(draft, { ...session, status: 'skipped' }, reason);
        } else if (isOpenRide(session)) {
          removeSession(draft, session.id, { ...reason, cause, isDerived: true });
          carryStep(draft, session, createCause('drop', session.id));
        }
      }
    }
  }
}
