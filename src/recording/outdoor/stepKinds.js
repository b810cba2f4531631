import { getIntensityZone, WALK_PCT } from '@peakward/training';

/** @import { Interval } from '../../../packages/training/src/types.js' */
/** @import { RideSetup } from '../types.js' */

const MAX_EASY_ZONE = 2;

/**
 * @param {Interval} step
 * @param {'run' | 'cycle'} sport
 * @returns {number} The pace zone, 1 to 6, or the power zone, 1 to 7.
 */
export function getStepZone({ targetPctFtp }, sport) {
  return getIntensityZone(targetPctFtp, sport);
}

/**
 * @param {Interval} step
 * @param {RideSetup} setup
 * @returns {'test' | 'walk' | 'easy' | 'effort'} A test has no target, which would cap its result,
 *   and nor has a walk. An easy step has only an upper bound.
 */
export function getStepKind(step, { isFtpTest, outdoor }) {
  const { role, targetPctFtp } = step;
  if (isFtpTest && role === 'work') return 'test';
  if (outdoor.sport === 'run' && targetPctFtp <= WALK_PCT) return 'walk';
  const isMainStep = role === 'work' || role === 'steady';
  return isMainStep || getStepZone(step, outdoor.sport) > MAX_EASY_ZONE ? 'effort' : 'easy';
}
