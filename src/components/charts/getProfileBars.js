import { getWorkoutSport } from '@peakward/training';
import { getZoneColor } from '../../theme';
import { layOutIntervals } from './layOutIntervals';

/** A jog is two thirds of threshold speed, so a run drawn from 0 would look flat. */
const BASELINE_PCT_BY_SPORT = { cycle: 0, run: 45 };

/**
 * @param {import('@peakward/training').Session} session
 * @param {{ width: number, height: number, gap: number }} size
 * @returns {{ bars: { interval: object, color: string, rectangle: object }[], thresholdY: number }}
 */
export function getProfileBars({ intervals, workout }, size) {
  const sport = getWorkoutSport(workout);
  const baselinePct = BASELINE_PCT_BY_SPORT[sport];
  const scaledIntervals = intervals.map(({ durationS, targetPctFtp }) => ({
    durationS,
    targetPctFtp: ((targetPctFtp - baselinePct) * 100) / (100 - baselinePct),
  }));
  const { bars, ftpY } = layOutIntervals(scaledIntervals, size);
  return {
    thresholdY: ftpY,
    bars: bars.map(({ x, y, width, height }, index) => ({
      interval: intervals[index],
      color: getZoneColor(intervals[index].targetPctFtp, sport),
      rectangle: { x, y, width, height },
    })),
  };
}
