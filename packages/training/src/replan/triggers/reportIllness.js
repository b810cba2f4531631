import { putRange, withdrawBreak } from '../../draft/breaks.js';
import { createCause } from '../../draft/edits.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * Records an illness. The same `startDate` revises it, and a `dayCount` of 0 withdraws it.
 *
 * @param {Draft} draft
 * @param {{ startDate: string, dayCount: number }} trigger
 * @returns {null}
 */
export function reportIllness(draft, { startDate, dayCount }) {
  const { illnesses } = draft.plan;
  const previous = illnesses.find((illness) => illness.startDate === startDate);
  // Without a subscription, a longer illness only marks more days and gives nothing back.
  const isRevised = draft.isLocked
    ? dayCount < previous?.dayCount
    : dayCount !== previous?.dayCount;
  if (previous && isRevised) {
    const reason = { code: 'illnessUpdated', facts: { startDate, dayCount } };
    // Illnesses add up, so what the later ones force changes too.
    const affected = draft.isLocked
      ? [previous]
      : illnesses.filter((illness) => illness.startDate >= startDate);
    for (const illness of affected) withdrawBreak(draft, 'illness', illness, reason);
  }
  if (dayCount > 0) draft.activeCauses.add(createCause('illness', startDate));
  draft.plan.illnesses = putRange(illnesses, { startDate, dayCount });
  return null;
}
