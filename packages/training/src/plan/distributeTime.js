import { DURATION_STEP_S } from '../units.js';
import { sumField } from '../values.js';

/**
 * Shares out a time budget in steps of 5 minutes, in proportion to the slots' weights.
 *
 * @template {{ minS: number, maxS: number, weight: number }} Slot
 * @param {Slot[]} slots
 * @param {number} budgetS
 * @returns {(Slot & { durationS: number })[]} Each has at least its `minS`, whatever the budget.
 */
export function distributeTime(slots, budgetS) {
  const shares = slots.map((slot) => ({ ...slot, durationS: slot.minS }));
  let leftS = budgetS - sumField(shares, 'durationS');
  for (; leftS >= DURATION_STEP_S; leftS -= DURATION_STEP_S) {
    let next = null;
    for (const share of shares) {
      if (share.durationS + DURATION_STEP_S > share.maxS) continue;
      if (!next || share.durationS / share.weight < next.durationS / next.weight) next = share;
    }
    if (!next) break;
    next.durationS += DURATION_STEP_S;
  }
  return shares;
}
