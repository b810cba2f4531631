import { getHeartRateTarget } from '@peakward/training';
import { getStepKind } from './stepKinds.js';

const PACE_TOLERANCE_SHARE = 0.05;
/** Wider than on a trainer, because the road's slope and the wind vary the power. */
const POWER_TOLERANCE_SHARE = 0.1;

/** @typedef {{ min: number, max: number }} TargetRange In m/s for pace, else in watts or bpm. */

const buildToleranceRange = (value, share) => ({
  min: value * (1 - share),
  max: value * (1 + share),
});

const RANGE_BUILDERS = {
  pace: (pct, { outdoor }) =>
    buildToleranceRange((pct / 100) * (1000 / outdoor.thresholdPaceSPerKm), PACE_TOLERANCE_SHARE),
  power: (pct, { ftpW }) => buildToleranceRange((pct / 100) * ftpW, POWER_TOLERANCE_SHARE),
  heartRate(pct, { outdoor }) {
    const { minBpm, maxBpm } = getHeartRateTarget(pct, outdoor);
    return { min: minBpm, max: maxBpm };
  },
};

/**
 * @param {import('../types.js').RideSetup} setup
 * @param {number | null} stepIndex
 * @returns {TargetRange | null} Null without a step or a target metric, and for a test or a walk.
 */
export function getTargetRange(setup, stepIndex) {
  const step = setup.intervals[stepIndex];
  const { targetMetric } = setup.outdoor;
  if (!step || !targetMetric || ['test', 'walk'].includes(getStepKind(step, setup))) return null;
  return RANGE_BUILDERS[targetMetric](step.targetPctFtp, setup);
}

/**
 * @param {import('../types.js').RideSetup} setup
 * @param {number | null} stepIndex
 * @param {number | null} value
 * @returns {'below' | 'within' | 'above' | null} An easy step is never below its target, so that
 *   nobody is hurried through a recovery.
 */
export function compareWithTarget(setup, stepIndex, value) {
  const range = getTargetRange(setup, stepIndex);
  if (value === null || range === null) return null;
  const isEasy = getStepKind(setup.intervals[stepIndex], setup) === 'easy';
  if (value < range.min && !isEasy) return 'below';
  return value > range.max ? 'above' : 'within';
}

/**
 * @param {import('../types.js').RideSetup} setup
 * @param {import('../types.js').RideSnapshot} snapshot
 * @returns {number | null} The live value that the targets apply to.
 */
export function getTargetedValue({ outdoor }, { speedMps, powerW, heartRateBpm }) {
  return { pace: speedMps, power: powerW, heartRate: heartRateBpm }[outdoor.targetMetric] ?? null;
}

/**
 * @param {import('../types.js').RideSetup} setup
 * @param {import('../types.js').RideSnapshot} snapshot
 * @returns {ReturnType<typeof compareWithTarget>} Null while the timer is stopped.
 */
export function getTargetStatus(setup, snapshot) {
  if (snapshot.status !== 'riding') return null;
  return compareWithTarget(setup, snapshot.stepIndex, getTargetedValue(setup, snapshot));
}
