import { toDay } from '../dates.js';
import { listLongBreaks } from '../draft/breaks.js';
import { isAvailableDay, listSessions } from '../draft/draft.js';
import { removeSession } from '../draft/edits.js';
import { isActiveSession } from '../sessions.js';
import { planRaceWeek } from '../taper/raceWeek.js';
import { planMaintenance } from './planMaintenance.js';
import { planTrainingWeeks } from './planTrainingWeeks.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from './placeSession.js' */

/**
 * Plans a range of days afresh, around what was ridden, skipped, replaced, pinned or moved.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 */
export function rebuildSessions(draft, range) {
  for (const session of listSessions(draft, range.firstDay, range.lastDay)) {
    if (!isKept(draft, session)) removeSession(draft, session.id, range.edit);
  }
  planTrainingWeeks(draft, range);
  planRaceWeek(draft, range);
  planMaintenance(draft, range);

  if (range.lastDay < draft.goalDay) return;
  draft.isTaperDue = true;
  // The new sessions assume no break, so each later one needs its own rebuild again.
  const laterCauses = listLongBreaks(draft)
    .filter(({ lastDay }) => lastDay >= range.firstDay)
    .map(({ cause }) => cause);
  draft.plan.handledBreakCauses = draft.plan.handledBreakCauses.filter(
    (cause) => !laterCauses.includes(cause),
  );
}

function isKept(draft, session) {
  if (session.status === 'done' || !isActiveSession(session) || session.isPinned) return true;
  return session.movedFromDate !== null && isAvailableDay(draft, toDay(session.date));
}
