import { calculateClimbScore } from './findClimbs.js';

/** @import { AnalyzedClimb, Course } from './types.js' */

/** A climb that weighs this much of the heaviest is decisive too. */
const MIN_WEIGHT_SHARE = 0.9;
const MAX_DECISIVE_COUNT = 3;

/**
 * A climb weighs its score times one plus the share of the course that is ridden before it.
 *
 * @param {Course} course
 * @returns {{ index: number, reason: AnalyzedClimb['decisiveReason'] }[]} The heaviest first.
 */
export function findDecisiveClimbs({ climbs, distanceM }) {
  const scores = climbs.map(calculateClimbScore);
  const hardestIndex = scores.lastIndexOf(Math.max(...scores));

  function selectReason(index) {
    if (climbs.length === 1) return 'onlyClimb';
    if (index === hardestIndex) return 'hardest';
    return index > hardestIndex ? 'late' : 'nearlyHardest';
  }

  const ranking = climbs
    .map(({ startM }, index) => ({ index, weight: scores[index] * (1 + startM / distanceM) }))
    .sort((left, right) => right.weight - left.weight);
  return ranking
    .slice(0, MAX_DECISIVE_COUNT)
    .filter(({ weight }) => weight >= ranking[0].weight * MIN_WEIGHT_SHARE)
    .map(({ index }) => ({ index, reason: selectReason(index) }));
}
