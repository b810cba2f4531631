/** Even, so that the points always merge in pairs. */
const MAX_POINT_COUNT = 400;
/** Leaves room to extend a workout before the line loses resolution. */
const PLANNED_POINT_COUNT = 300;

const getMeanW = ({ totalW, count }) => (count > 0 ? Math.round(totalW / count) : null);

function mergePairs(buckets) {
  return Array.from({ length: buckets.length / 2 }, (_, index) => {
    const [left, right] = buckets.slice(2 * index, 2 * index + 2);
    return { totalW: left.totalW + right.totalW, count: left.count + right.count };
  });
}

/**
 * The ridden line of the graph. It halves its resolution when full, so that drawing it costs the
 * same however long the ride is.
 *
 * @param {number} plannedS
 * @returns {{
 *   addSecond: (powerW: number | null) => void,
 *   getLine: () => { powerLineW: (number | null)[], powerLinePointS: number }
 * }}
 */
export function createPowerLine(plannedS) {
  let pointS = Math.max(Math.ceil(plannedS / PLANNED_POINT_COUNT), 1);
  let buckets = [];
  let openBucket = { totalW: 0, count: 0, durationS: 0 };
  let pointsW = null;

  return {
    addSecond(powerW) {
      openBucket.durationS += 1;
      if (powerW !== null) {
        openBucket.totalW += powerW;
        openBucket.count += 1;
      }
      if (openBucket.durationS < pointS) return;

      buckets.push(openBucket);
      openBucket = { totalW: 0, count: 0, durationS: 0 };
      pointsW = null;
      if (buckets.length === MAX_POINT_COUNT) {
        buckets = mergePairs(buckets);
        pointS *= 2;
      }
    },
    getLine() {
      pointsW ??= buckets.map(getMeanW);
      return { powerLineW: pointsW, powerLinePointS: pointS };
    },
  };
}
