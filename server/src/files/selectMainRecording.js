const SPORTS_BY_PRIORITY = ['cycle', 'run', 'other'];

/**
 * A file is one activity. Of a triathlon or a brick session, that is the longest ride.
 *
 * @template {{ sport: string, timerS?: number | null }} Part
 * @param {Part[]} parts At least one.
 * @returns {Part}
 */
export function selectMainRecording(parts) {
  const getPriority = ({ sport }) => SPORTS_BY_PRIORITY.indexOf(sport);
  return parts.toSorted(
    (left, right) =>
      getPriority(left) - getPriority(right) || (right.timerS ?? 0) - (left.timerS ?? 0),
  )[0];
}
