import { listIllnesses, putRange } from '../../draft/breaks.js';
import { createCause } from '../../draft/edits.js';
import { withdrawBreaks } from './withdrawBreaks.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * Records an illness. The same `startDate` revises it, and a `dayCount` of 0 withdraws it.
 *
 * @param {Draft} draft
 * @param {{ startDate: string, dayCount: number }} trigger
 * @returns {null}
 */
export function reportIllness(draft, { startDate, dayCount }) {
  const previous = listIllnesses(draft).find((illness) => illness.startDate === startDate);
  // Without a subscription, a longer illness only marks more days and gives nothing back.
  const isRevised = draft.isLocked
    ? dayCount < previous?.dayCount
    : dayCount !== previous?.dayCount;
  if (previous && isRevised) {
    const reason = { code: 'illnessUpdated', facts: { startDate, dayCount } };
    withdrawBreaks(draft, previous, dayCount, reason);
  }
  if (dayCount > 0) draft.activeCauses.add(createCause('illness', startDate));
  draft.plan.illnesses = putRange(draft.plan.illnesses, { startDate, dayCount });
  return null;
}
