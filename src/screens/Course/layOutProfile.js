import { interpolateAltitudeM, sliceProfile } from '@peakward/training';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { rankClimbs } from './rankClimbs';

/** @import { AnalyzedClimb, Profile } from '@peakward/training/src/course/types' */

/** From the gentlest. `zoneIndex` selects one of the theme's zone colours. */
export const GRADE_BANDS = [
  { minPct: 3, zoneIndex: 3 },
  { minPct: 6, zoneIndex: 4 },
  { minPct: 9, zoneIndex: 5 },
  { minPct: 12, zoneIndex: 6 },
];

/** Keeps a flat course from being stretched into mountains. */
const MIN_COURSE_ALTITUDE_SPAN_M = 200;
const LINE_STEP_WIDTH = 1;
const MIN_LABEL_DISTANCE = 18;

/**
 * @param {Profile} profile
 * @param {object} frame
 * @param {{ startM: number, lengthM: number }} frame.section The part of the course to draw.
 * @param {number} frame.sliceCount Each slice gets the colour of its mean grade.
 * @param {number} frame.width
 * @param {number} frame.height
 * @param {{ top: number, bottom: number }} frame.padding Around the highest and the lowest point.
 * @returns {{
 *   toX: (atM: number) => number, getY: (atM: number) => number, linePath: string, areaPath: string,
 *   slices: ReturnType<typeof sliceProfile>, bands: { zoneIndex: number, path: string }[]
 * }} A band's path covers the full height, to be clipped to `areaPath`.
 */
export function layOutProfile(profile, { section, sliceCount, width, height, padding }) {
  const toX = scaleLinear([section.startM, section.startM + section.lengthM], [0, width]);
  const stepCount = Math.ceil(width / LINE_STEP_WIDTH);
  const altitudesM = Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolateAltitudeM(profile, section.startM + (section.lengthM * index) / stepCount),
  );
  const minM = Math.min(...altitudesM);
  const minSpanM = section.lengthM === profile.distanceM ? MIN_COURSE_ALTITUDE_SPAN_M : 0;
  const toY = scaleLinear(
    [minM, Math.max(...altitudesM, minM + minSpanM)],
    [height - padding.bottom, padding.top],
  );
  const getX = (_, index) => (width * index) / stepCount;

  const slices = sliceProfile(profile, section, sliceCount);
  const drawSlice = ({ startM, lengthM }) =>
    `M${toX(startM)} 0H${toX(startM + lengthM)}V${height}H${toX(startM)}Z`;
  const bands = GRADE_BANDS.map((band) => ({
    zoneIndex: band.zoneIndex,
    path: slices
      .filter(({ grade }) => findGradeBand(grade) === band)
      .map(drawSlice)
      .join(''),
  }));
  return {
    toX,
    getY: (atM) => toY(interpolateAltitudeM(profile, atM)),
    linePath: line(getX, toY)(altitudesM),
    areaPath: area(getX, height, toY)(altitudesM),
    slices,
    bands: bands.filter(({ path }) => path !== ''),
  };
}

/**
 * @param {number} grade 0.07 is 7%.
 * @returns {(typeof GRADE_BANDS)[number] | undefined} By the whole percent that a rider reads.
 */
export function findGradeBand(grade) {
  return GRADE_BANDS.filter(({ minPct }) => Math.round(grade * 100) >= minPct).pop();
}

/**
 * @param {AnalyzedClimb[]} climbs
 * @param {(atM: number) => number} toX
 * @returns {{ number: number, topM: number }[]} Those whose numbers fit side by side. Decisive
 *   climbs take precedence, then larger ones.
 */
export function selectClimbLabels(climbs, toX) {
  const labels = [];
  for (const { number, startM, lengthM } of rankClimbs(climbs)) {
    const topM = startM + lengthM;
    if (labels.every((label) => Math.abs(toX(label.topM) - toX(topM)) >= MIN_LABEL_DISTANCE)) {
      labels.push({ number, topM });
    }
  }
  return labels;
}
