import { scaleLinear } from 'd3-scale';
import { toDisplayUnit } from '../../format';

const TICK_COUNT = 4;
/** Beyond this share of the axis, a tick would collide with the label of the whole length. */
const MAX_TICK_SHARE = 0.75;

/**
 * @param {number} lengthM
 * @param {import('../../format/units').Units} units
 * @returns {{ value: number, share: number }[]} Round distances in `units`, between the axis's ends.
 */
export function listDistanceTicks(lengthM, units) {
  const toShare = scaleLinear([0, toDisplayUnit(lengthM, 'distance', units)], [0, 1]);
  return toShare
    .ticks(TICK_COUNT)
    .map((value) => ({ value, share: toShare(value) }))
    .filter(({ share }) => share > 0 && share <= MAX_TICK_SHARE);
}
