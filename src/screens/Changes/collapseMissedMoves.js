const isMissedCopy = ({ before, after }) =>
  !before && after.status === 'missed' && after.movedFromDate !== null;
const isOriginalOf = ({ after: copy }, { after }) =>
  after?.date === copy.movedFromDate && after.kind === copy.kind && after.id !== copy.id;

/**
 * While the rider is away, a missed session can move and be missed again. They never saw it on
 * its second day, so it gets one row, marked `isMissedTwice`.
 *
 * @param {import('@peakward/training').Change[]} changes
 * @returns {(import('@peakward/training').Change & { isMissedTwice: boolean })[]}
 */
export function collapseMissedMoves(changes) {
  const copies = changes.filter(
    (copy) => isMissedCopy(copy) && changes.some((change) => isOriginalOf(copy, change)),
  );
  return changes
    .filter((change) => !copies.includes(change))
    .map((change) => ({
      ...change,
      isMissedTwice: copies.some((copy) => isOriginalOf(copy, change)),
    }));
}
