import { toDay } from '../../dates.js';
import { listTimeOff, putRange, withdrawBreak } from '../../draft/breaks.js';
import { createCause } from '../../draft/edits.js';
import { listScheduledWeeks } from '../../plan/calendar.js';
import { isWeekReplacedBy } from '../rules/replaceRecoveryWeek.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * Records time off. The same `startDate` edits it, and a `dayCount` of 0 cancels it.
 *
 * @param {Draft} draft
 * @param {{ startDate: string, dayCount: number }} trigger
 * @returns {null}
 */
export function addTimeOff(draft, { startDate, dayCount }) {
  const previous = listTimeOff(draft).find((timeOff) => timeOff.startDate === startDate);
  if (previous && previous.dayCount !== dayCount) {
    const reason = { code: 'timeOffUpdated', facts: { startDate, dayCount } };
    withdrawBreak(draft, 'timeOff', previous, reason);
    restoreRecoveryWeeks(draft, previous);
  }
  if (dayCount > 0) draft.activeCauses.add(createCause('timeOff', startDate));
  draft.plan.timeOff = putRange(draft.plan.timeOff, { startDate, dayCount });
  return null;
}

function restoreRecoveryWeeks(draft, timeOff) {
  const scheduledWeeks = listScheduledWeeks(draft);
  draft.plan.weeks = draft.plan.weeks.map((week, index) => {
    const startDay = toDay(week.startDate);
    return startDay >= draft.today && isWeekReplacedBy(timeOff, startDay)
      ? scheduledWeeks[index]
      : week;
  });
}
