import { DURATION_STEP_S, floorDuration } from '../units.js';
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
  const shares = allocateInitialShares(slots, budgetS);
  let remainingS = budgetS - sumField(shares, 'durationS');
  for (; remainingS >= DURATION_STEP_S; remainingS -= DURATION_STEP_S) {
    let nextShare = null;
    for (const share of shares) {
      if (share.durationS + DURATION_STEP_S > share.maxS) continue;
      if (!nextShare || share.durationS / share.weight < nextShare.durationS / nextShare.weight) {
        nextShare = share;
      }
    }
    if (!nextShare) break;
    nextShare.durationS += DURATION_STEP_S;
  }
  return shares;
}

// Starts each slot just below its proportional share, which the steps would reach anyway. That
// holds only while no slot's `minS` takes more than its share.
function allocateInitialShares(slots, budgetS) {
  const perWeightS = (budgetS - slots.length * DURATION_STEP_S) / sumField(slots, 'weight');
  const isProportional = slots.every(({ minS, weight }) => minS <= perWeightS * weight);
  return slots.map((slot) => {
    const { minS, maxS, weight } = slot;
    const extraS = isProportional ? floorDuration(Math.min(perWeightS * weight, maxS) - minS) : 0;
    return { ...slot, durationS: minS + extraS };
  });
}
