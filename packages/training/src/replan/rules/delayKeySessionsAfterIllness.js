import { toDate } from '../../dates.js';
import { listIllnesses } from '../../draft/breaks.js';
import { findActiveSession } from '../../draft/draft.js';
import { createCause, putSession } from '../../draft/edits.js';
import { isKeySession, isOpenRide } from '../../sessions.js';
import { convertToEasyRide } from '../../workouts/buildSession.js';
import { carryStep } from '../progression.js';
import { withdrawRaceOn } from '../races.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * No key session until as many days have passed as the rider was ill, 7 at most.
 *
 * @param {Draft} draft
 */
export function delayKeySessionsAfterIllness(draft) {
  for (const { lastDay, keyFromDay, totalDayCount, cause } of listIllnesses(draft)) {
    for (let day = Math.max(lastDay + 1, draft.today); day < keyFromDay; day += 1) {
      withdrawRaceOn(draft, day, 'illness', cause);
      const session = findActiveSession(draft, day);
      if (day === draft.goalDay || !session || !isOpenRide(session) || !isKeySession(session)) {
        continue;
      }
      const { kind, date } = session;
      putSession(draft, convertToEasyRide(session), {
        code: 'illnessNoKeySession',
        facts: { kind, date, illDayCount: totalDayCount, keyFromDate: toDate(keyFromDay) },
        cause,
        isDerived: true,
      });
      carryStep(draft, session, createCause('drop', session.id));
    }
  }
}
