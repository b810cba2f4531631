import { getPowerZone } from '@peakward/training';

/** @import { Interval } from '../../../packages/training/src/types.js' */
/** @import { RideSetup } from '../types.js' */

// In percent of threshold speed.
const PACE_ZONE_LOWER_BOUNDS_PCT = [0, 80, 87, 95, 105, 119];
const WALK_PCT = 55;

/**
 * @param {Interval} step
 * @param {'run' | 'cycle'} sport
 * @returns {number} The pace zone, 1 to 6, or the power zone, 1 to 7.
 */
export function getStepZone({ targetPctFtp }, sport) {
  if (sport === 'cycle') return getPowerZone(targetPctFtp);
  return PACE_ZONE_LOWER_BOUNDS_PCT.filter((bound) => targetPctFtp >= bound).length;
}

/**
 * @param {Interval} step
 * @param {RideSetup} setup
 * @returns {'test' | 'walk' | 'easy' | 'effort'} A test has no target, which would cap its result,
 *   and nor has a walk. An easy step has only an upper bound.
 */
export function getStepKind({ role, targetPctFtp }, { isFtpTest, outdoor }) {
  if (isFtpTest && role === 'work') return 'test';
  if (outdoor.sport === 'run' && targetPctFtp <= WALK_PCT) return 'walk';
  return role === 'work' || role === 'steady' ? 'effort' : 'easy';
}
