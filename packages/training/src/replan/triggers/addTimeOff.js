import { listTimeOff, putRange } from '../../draft/breaks.js';
import { createCause } from '../../draft/edits.js';
import { withdrawBreaks } from './withdrawBreaks.js';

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
    withdrawBreaks(draft, previous, dayCount, reason);
  }
  if (dayCount > 0) draft.activeCauses.add(createCause('timeOff', startDate));
  draft.plan.timeOff = putRange(draft.plan.timeOff, { startDate, dayCount });
  return null;
}
