import { toDay, WEEK_DAY_COUNT } from '../../dates.js';
import { listIllnesses, listTimeOff, withdrawBreak } from '../../draft/breaks.js';
import { listScheduledWeeks } from '../../plan/calendar.js';
import { isWeekReplacedBy } from '../rules/replaceRecoveryWeek.js';

/** @import { Break } from '../../draft/breaks.js' */
/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

/** Breaks this close change the same sessions: carried steps, comebacks and recovery weeks. */
const INTERACTION_DAY_COUNT = 21;

/**
 * Gives back what a revised illness or time off had changed. The breaks that interact with it are
 * withdrawn too, and the rules then apply them again to the restored sessions.
 *
 * @param {Draft} draft
 * @param {Break} revised As it was before the revision.
 * @param {number} dayCount Its new length; 0 cancels it.
 * @param {Reason} reason
 */
export function withdrawBreaks(draft, revised, dayCount, reason) {
  // Without a subscription, the rules would not apply the others again.
  const otherBreaks = draft.isLocked ? [] : listInteractingBreaks(draft, revised);
  for (const range of [revised, ...otherBreaks]) withdrawBreak(draft, range, reason);
  for (const { cause } of otherBreaks) draft.activeCauses.add(cause);

  const resizedBreak = { ...revised, dayCount, lastDay: revised.firstDay + dayCount - 1 };
  restoreRecoveryWeeks(draft, [revised, ...otherBreaks], [resizedBreak, ...otherBreaks]);
}

function listInteractingBreaks(draft, revised) {
  const isNear = ({ firstDay, lastDay }) =>
    lastDay >= Math.max(draft.today, revised.firstDay - INTERACTION_DAY_COUNT) &&
    firstDay <= revised.lastDay + INTERACTION_DAY_COUNT;
  // Illnesses add up, so what the later ones force changes too.
  const isLaterIllness = ({ type, firstDay }) =>
    type === 'illness' && revised.type === 'illness' && firstDay > revised.firstDay;
  return [...listIllnesses(draft), ...listTimeOff(draft)].filter(
    (other) => other.cause !== revised.cause && (isNear(other) || isLaterIllness(other)),
  );
}

// A week that has begun may hold a finished hard session, so it gets its label back only where
// replaceRecoveryWeek is about to rebuild it.
function restoreRecoveryWeeks(draft, withdrawn, remaining) {
  const isReplaced = (breaks, startDay) =>
    breaks.some((range) => range.type === 'timeOff' && isWeekReplacedBy(range, startDay));
  const scheduledWeeks = listScheduledWeeks(draft);
  draft.plan.weeks = draft.plan.weeks.map((week, index) => {
    const startDay = toDay(week.startDate);
    const isOpen =
      startDay >= draft.today ||
      (startDay + WEEK_DAY_COUNT > draft.today && isReplaced(remaining, startDay));
    return isOpen && isReplaced(withdrawn, startDay) ? scheduledWeeks[index] : week;
  });
}
