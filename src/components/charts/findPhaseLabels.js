/**
 * Places one label at the start of each phase. The last is aligned to the right edge, and a label
 * without room before the next one is left out.
 *
 * @param {{ phase: string }[]} weeks
 * @param {{ width: number, labelWidth: number }} size
 * @returns {{ phase: string, left: number }[]}
 */
export function findPhaseLabels(weeks, { width, labelWidth }) {
  const labels = [];
  let rightLimit = width;
  for (let index = weeks.length - 1; index >= 0; index -= 1) {
    const { phase } = weeks[index];
    if (weeks[index - 1]?.phase === phase) continue;
    const left = Math.min((index / weeks.length) * width, rightLimit - labelWidth);
    if (left < 0) break;
    labels.unshift({ phase, left });
    rightLimit = left;
  }
  return labels;
}
