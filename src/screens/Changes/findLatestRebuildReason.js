/**
 * A diff that spans weeks can hold the rows of several rebuilds.
 *
 * @param {import('@peakward/training').Change[]} changes
 * @returns {import('@peakward/training').Reason | undefined} Of the break that ended last.
 */
export function findLatestRebuildReason(changes) {
  return changes
    .map(({ reason }) => reason)
    .filter(({ code }) => code === 'rebuiltAfterBreak')
    .sort((left, right) => left.facts.endDate.localeCompare(right.facts.endDate))
    .pop();
}
