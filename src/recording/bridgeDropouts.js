/** Covers a reconnection. Across a longer dropout the rider may have stopped or changed effort. */
const MAX_BRIDGED_S = 30;

/**
 * Gives each second without a reading a value. A short dropout takes the lower of the readings on
 * either side, so that it neither lowers the load nor extends a sprint. Any other becomes 0 W.
 *
 * @param {(number | null)[]} powersW One per second.
 * @param {number[]} resumeIndexes The first sample after each pause. No bridge spans one.
 * @returns {number[]}
 */
export function bridgeDropouts(powersW, resumeIndexes) {
  const bridgedW = powersW.map((powerW) => powerW ?? 0);
  const resumeIndexSet = new Set(resumeIndexes);
  let previousIndex = null;
  powersW.forEach((powerW, index) => {
    if (resumeIndexSet.has(index)) previousIndex = null;
    if (powerW === null) return;
    if (previousIndex !== null && index - previousIndex - 1 <= MAX_BRIDGED_S) {
      bridgedW.fill(Math.min(powersW[previousIndex], powerW), previousIndex + 1, index);
    }
    previousIndex = index;
  });
  return bridgedW;
}
