const MAX_PATTERN_LENGTH = 12;

const isSameInterval = (first, second) =>
  second !== undefined &&
  ['durationS', 'targetPctFtp', 'cadence', 'role'].every((key) => first[key] === second[key]);

// Counts the consecutive intervals from `startIndex` that cycle through `patternLength` of them.
function countCyclingIntervals(intervals, startIndex, patternLength) {
  let count = patternLength;
  while (
    isSameInterval(intervals[startIndex + (count % patternLength)], intervals[startIndex + count])
  ) {
    count += 1;
  }
  return count;
}

function findLongestRepeat(intervals, startIndex) {
  let longest = { repeatCount: 1, intervals: [intervals[startIndex]], coveredCount: 1 };
  if (intervals[startIndex].role === 'rest') return longest;

  const maxLength = Math.min(MAX_PATTERN_LENGTH, intervals.length - startIndex);
  for (let patternLength = 2; patternLength <= maxLength; patternLength += 1) {
    const pattern = intervals.slice(startIndex, startIndex + patternLength);
    const cyclingCount = countCyclingIntervals(intervals, startIndex, patternLength);
    // The last repetition of a set usually goes without its recovery.
    const lacksLastRest =
      pattern[patternLength - 1].role === 'rest' && (cyclingCount + 1) % patternLength === 0;
    const repeatCount = Math.floor((cyclingCount + Number(lacksLastRest)) / patternLength);
    const coveredCount = Math.min(cyclingCount, repeatCount * patternLength);
    if (repeatCount > 1 && coveredCount > longest.coveredCount) {
      longest = { repeatCount, intervals: pattern, coveredCount, lacksLastRest };
    }
  }
  return longest;
}

/**
 * Folds repeated intervals into sets, the way a coach writes "3 × (12 min on, 5 min off)".
 *
 * @param {import('@peakward/training').Interval[]} intervals
 * @returns {{ repeatCount: number, intervals: object[], lacksLastRest: boolean }[]}
 */
export function groupRepeats(intervals) {
  const groups = [];
  let index = 0;
  while (index < intervals.length) {
    const { coveredCount, ...group } = findLongestRepeat(intervals, index);
    groups.push({ lacksLastRest: false, ...group });
    index += coveredCount;
  }
  return groups;
}
