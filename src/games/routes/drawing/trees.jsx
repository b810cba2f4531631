import { createRandom, formatPath } from './geometry';
import { Scatter } from './Scatter';
import { Placed, Shape } from './shapes';

const PINE_TIER_COUNT = 11;

/**
 * A broadleaf tree, about 100 units tall, that stands on the origin.
 *
 * @param {import('./shapes').Placement & { fill: string, light: string, trunk: string }} props
 */
export function Tree({ fill, light, trunk, ...placement }) {
  return (
    <Placed {...placement}>
      <Shape
        d="M-5 0q3-14 2-30l-17-22 3-1 15 16 1-25h3l1 22 14-14 2 2L3-30q0 18 3 30Z"
        fill={trunk}
      />
      <Scatter
        kind="bush"
        area="-38,-40 -32,-68 -10,-88 14,-86 34,-64 38,-40 0,-48"
        count={170}
        sizes={[12, 9]}
        fill={fill}
      />
      <Scatter
        kind="bush"
        area="-40,-44 -34,-72 -10,-92 14,-88 30,-66 4,-52"
        count={130}
        sizes={[6, 4]}
        fill={light}
      />
    </Placed>
  );
}

/**
 * A foreground conifer, 100 units tall, that stands on the origin.
 *
 * @param {import('./shapes').Placement & { fill: string, light: string }} props
 */
export function Pine({ fill, light, ...placement }) {
  const random = createRandom(`${placement.x}`);
  const formatBranches = (side) =>
    Array.from({ length: PINE_TIER_COUNT }, (_, tier) => {
      const y = -100 + tier * 7.4;
      const reach = side * (3 + tier * 1.6 + random() * 4);
      return formatPath([
        [0, y],
        [reach * 0.45, y + 8],
        [reach, y + 12],
        [reach * 0.6, y + 12.5],
        [reach * 0.7, y + 15],
        [-side, y + 12],
      ]);
    }).join('');
  return (
    <Placed {...placement}>
      <Shape d="M-2 0 0-100 2 0Z" fill={fill} />
      <Shape d={formatBranches(-1)} fill={light} />
      <Shape d={formatBranches(1)} fill={fill} />
    </Placed>
  );
}
