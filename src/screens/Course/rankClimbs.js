/** @import { AnalyzedClimb } from '@peakward/training/src/course/types' */

const toDecisiveRank = ({ decisiveReason }) => (decisiveReason ? 1 : 0);

/**
 * @param {AnalyzedClimb[]} climbs
 * @returns {AnalyzedClimb[]} In the order in which they get scarce room: decisive, then by gain.
 */
export function rankClimbs(climbs) {
  return [...climbs].sort(
    (left, right) => toDecisiveRank(right) - toDecisiveRank(left) || right.gainM - left.gainM,
  );
}
