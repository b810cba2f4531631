import { createRandom, formatPath, isInsidePolygon, parsePoints } from './geometry';
import { Shape } from './shapes';

/** Outlines of one unit's size that stand on the origin. `lit` is the part that faces the light. */
const SPRITES = {
  pine: {
    body: '0,-1 .13,-.68 .07,-.69 .21,-.39 .12,-.41 .29,-.08 .03,-.12 .03,0 -.03,0 -.03,-.12 -.29,-.08 -.12,-.41 -.21,-.39 -.07,-.69 -.13,-.68',
    lit: '0,-1 0,-.7 -.04,-.6 0,-.42 -.07,-.32 -.02,-.14 -.29,-.08 -.12,-.41 -.21,-.39 -.07,-.69 -.13,-.68',
  },
  bush: {
    body: '-.6,0 -.7,-.2 -.64,-.42 -.46,-.52 -.38,-.74 -.16,-.86 .08,-.84 .24,-.7 .44,-.66 .6,-.5 .7,-.24 .6,0 0,.07',
    lit: '-.68,-.26 -.64,-.42 -.46,-.52 -.38,-.74 -.16,-.86 .08,-.84 .24,-.7 .14,-.52 -.06,-.52 -.16,-.36 -.36,-.36 -.48,-.24',
  },
  stone: {
    body: '-.6,0 -.4,-.4 0,-.58 .42,-.36 .62,0 0,.08',
    lit: '-.6,0 -.4,-.4 0,-.58 .14,-.3 -.14,-.06',
  },
  grass: {
    body: '-.14,0 -.55,-.65 -.1,-.24 -.2,-1 .02,-.3 .26,-.92 .14,-.22 .6,-.55 .16,0',
    lit: '-.08,0 -.38,-.88 0,-.22 .06,-1.05 .08,0',
  },
  flower: { body: '0,-.5 .36,-.36 .5,0 .36,.36 0,.5 -.36,.36 -.5,0 -.36,-.36' },
  ripple: { body: '-1,0 -.2,-.06 .4,-.05 1,0 .1,.05' },
  crack: { body: '0,-.5 .06,-.15 .02,.1 .05,.5 -.05,.12 -.02,-.2' },
};

// Returns `[x, y, size]` for each of `count` random points of the bounding box inside `polygon`.
function placeSprites(polygon, count, [topSize, bottomSize], random) {
  const xs = polygon.map(([x]) => x);
  const ys = polygon.map(([, y]) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  return Array.from({ length: count }, () => {
    const depth = random();
    const size = (topSize + (bottomSize - topSize) * depth) * (0.65 + random() * 0.7);
    return [left + random() * width, top + depth * height, size];
  }).filter((point) => isInsidePolygon(point, polygon));
}

function formatSprites(outline, placements) {
  const points = parsePoints(outline);
  return placements
    .map(([x, y, size]) => formatPath(points.map(([dx, dy]) => [x + dx * size, y + dy * size])))
    .join('');
}

/**
 * Many copies of a sprite inside a polygon. They share a path, since each SVG element is a native view.
 *
 * @param {object} props
 * @param {keyof SPRITES} props.kind
 * @param {string} props.area The polygon's points.
 * @param {number} props.count The number of sprites in the polygon's bounding box.
 * @param {number[]} props.sizes The size at the top and at the bottom of the area, for perspective.
 * @param {string} props.fill
 * @param {string} [props.light] The fill of the lit sides.
 * @param {number} [props.opacity]
 */
export function Scatter({ kind, area, count, sizes, fill, light, opacity }) {
  const placements = placeSprites(parsePoints(area), count, sizes, createRandom(area + fill));
  const { body, lit } = SPRITES[kind];
  return (
    <>
      <Shape d={formatSprites(body, placements)} fill={fill} opacity={opacity} />
      {light ? <Shape d={formatSprites(lit, placements)} fill={light} opacity={opacity} /> : null}
    </>
  );
}
