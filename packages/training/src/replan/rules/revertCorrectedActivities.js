import { toDay, WEEK_DAY_COUNT } from '../../dates.js';
import { listTimeOff } from '../../draft/breaks.js';
import { createCause, parseActivityKey } from '../../draft/edits.js';
import { listCauseKeys, revertCause } from '../../draft/revertCause.js';
import { listUnreportedBreaks } from '../../draft/unreportedBreaks.js';
import { listScheduledWeeks } from '../../plan/calendar.js';
import { isWeekReplacedBy } from './replaceRecoveryWeek.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * A late import reverses a miss, its move and the rebuild after an unreported break. A deleted
 * ride gives back what it had eased.
 *
 * @param {Draft} draft
 */
export function revertCorrectedActivities(draft) {
  for (const sessionId of listCauseKeys(draft, 'miss')) {
    const missedSession = draft.sessionById.get(sessionId);
    const riddenSession = [
      missedSession,
      draft.sessionById.get(missedSession?.originalSessionId),
    ].find((session) => session?.status === 'done');
    if (!riddenSession) continue;
    revertCause(draft, createCause('miss', sessionId), {
      code: 'restoredAfterLateImport',
      facts: { kind: riddenSession.kind, date: riddenSession.date },
    });
  }

  for (const startDate of listCauseKeys(draft, 'unreported')) {
    const cause = createCause('unreported', startDate);
    const startDay = toDay(startDate);
    if (listUnreportedBreaks(draft).some(({ lastDay }) => lastDay >= startDay)) continue;
    revertCause(draft, cause, { code: 'breakDisproved', facts: { startDate } });
    restoreRecoveryWeeks(draft);
  }

  for (const key of listCauseKeys(draft, 'activity')) {
    const { date, id } = parseActivityKey(key);
    if (draft.activityById.get(id)?.date === date) continue;
    revertCause(draft, createCause('activity', key), { code: 'activityDeleted', facts: { date } });
  }
}

function restoreRecoveryWeeks(draft) {
  const scheduledWeeks = listScheduledWeeks(draft);
  draft.plan.weeks = draft.plan.weeks.map((week, index) => {
    const startDay = toDay(week.startDate);
    const isOver = startDay + WEEK_DAY_COUNT <= draft.today;
    const isReplaced = listTimeOff(draft).some((range) => isWeekReplacedBy(range, startDay));
    return isOver || isReplaced ? week : scheduledWeeks[index];
  });
}
