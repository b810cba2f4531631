/** The chart always reaches past FTP, so that an easy ride looks easy. */
const MIN_TOP_PCT_FTP = 110;
const MIN_BAR_WIDTH = 1;

/**
 * Turns intervals into bars whose width is time and whose height is power.
 *
 * @param {import('@peakward/training').Interval[]} intervals
 * @param {{ width: number, height: number, gap: number }} size
 * @returns {{ bars: { interval: object, x: number, y: number, width: number, height: number }[], ftpY: number }}
 */
export function layOutIntervals(intervals, { width, height, gap }) {
  const totalS = intervals.reduce((sum, interval) => sum + interval.durationS, 0);
  const topPctFtp = Math.max(
    MIN_TOP_PCT_FTP,
    ...intervals.map((interval) => interval.targetPctFtp),
  );
  let startS = 0;
  const bars = intervals.map((interval) => {
    const barHeight = (interval.targetPctFtp / topPctFtp) * height;
    const bar = {
      interval,
      x: (startS / totalS) * width,
      y: height - barHeight,
      width: Math.max(MIN_BAR_WIDTH, (interval.durationS / totalS) * width - gap),
      height: barHeight,
    };
    startS += interval.durationS;
    return bar;
  });
  return { bars, ftpY: height - (100 / topPctFtp) * height };
}
