import { createRandom, formatPath, interpolatePoint, parsePoints, sampleSpline } from './geometry';
import { Shape } from './shapes';

const HAIRPIN_STEP_COUNT = 8;
const COBBLES_PER_ROW = 13;

// Offsets the centre line sideways by `offset` road widths and down by `drop` road widths.
function offsetLine(centerLine, foreshortening, offset, drop = 0) {
  return centerLine.map(([x, y, width], index) => {
    const [previousX, previousY] = centerLine[index - 1] ?? [x, y];
    const [nextX, nextY] = centerLine[index + 1] ?? [x, y];
    const heading = Math.atan2((nextY - previousY) / foreshortening, nextX - previousX);
    return [
      x - Math.sin(heading) * width * offset,
      y + (Math.cos(heading) * foreshortening * offset + drop) * width,
    ];
  });
}

// Replaces each inner point with half an ellipse that climbs the slope.
function roundHairpins(points) {
  return points.flatMap(([x, y, width], index) => {
    if (index === 0 || index === points.length - 1) return [[x, y, width]];
    const direction = Math.sign(x - points[index - 1][0]);
    return Array.from({ length: HAIRPIN_STEP_COUNT + 1 }, (_, step) => {
      const angle = Math.PI * (step / HAIRPIN_STEP_COUNT - 0.5);
      return [
        x + direction * width * 1.3 * (Math.cos(angle) - 1),
        y - width * 0.6 * Math.sin(angle),
        width,
      ];
    });
  });
}

// Returns staggered rows of stones between two edges, one row for each sample.
function formatCobbles(leftEdge, rightEdge) {
  const random = createRandom('cobbles');
  const locatePoint = (row, along, across) =>
    interpolatePoint(
      interpolatePoint(leftEdge[row], leftEdge[row + 1], along),
      interpolatePoint(rightEdge[row], rightEdge[row + 1], along),
      across / COBBLES_PER_ROW,
    );
  const stones = leftEdge.slice(1).flatMap((_, row) =>
    Array.from({ length: COBBLES_PER_ROW - (row % 2) }, (_stone, index) => {
      const start = index + (row % 2) / 2 + random() * 0.12;
      const corners = [
        [0.3, 0],
        [0.08, 0.15],
        [0.08, 0.7],
        [0.4, 0.86],
        [0.8, 0.7],
        [0.8, 0.12],
      ];
      return formatPath(corners.map(([along, across]) => locatePoint(row, along, start + across)));
    }),
  );
  return stones.join('');
}

/**
 * A road in perspective.
 *
 * @param {object} props
 * @param {string} props.points The centre line, as "x,y,width" points from near to far.
 * @param {string} props.fill
 * @param {string} props.edge The colour of the edges.
 * @param {string} [props.marking] The colour of the dashed centre line.
 * @param {string} [props.wall] The colour of the retaining wall under the road.
 * @param {string} [props.cobbles] The fill of the cobblestones.
 * @param {boolean} [props.hasHairpins] Makes each inner point a hairpin, with straights between.
 * @param {number} [props.foreshortening] 1 is a view from above; less is a lower viewpoint.
 */
export function Road({
  points,
  fill,
  edge,
  marking,
  wall,
  cobbles,
  hasHairpins = false,
  foreshortening = 0.35,
}) {
  const centerLine = (hasHairpins ? roundHairpins : sampleSpline)(parsePoints(points));
  const getEdges = (line, halfWidth, drop) =>
    [-halfWidth, halfWidth].map((offset) => offsetLine(line, foreshortening, offset, drop));
  const formatStrip = (line, halfWidth, drop) => {
    const [leftEdge, rightEdge] = getEdges(line, halfWidth, drop);
    return formatPath([...leftEdge, ...rightEdge.reverse()]);
  };
  const dashes = centerLine.flatMap((_, index) =>
    index % 4 === 0 ? formatStrip(centerLine.slice(index, index + 3), 0.014) : [],
  );
  const wallStrips = [0.2, 0.42].map((drop) => formatStrip(centerLine, 0.57, drop));
  return (
    <>
      {wall ? <Shape d={wallStrips.join('')} fill={wall} /> : null}
      <Shape d={formatStrip(centerLine, 0.57)} fill={edge} />
      <Shape d={formatStrip(centerLine, 0.5)} fill={fill} />
      {cobbles ? <Shape d={formatCobbles(...getEdges(centerLine, 0.5))} fill={cobbles} /> : null}
      {marking ? <Shape d={dashes.join('')} fill={marking} /> : null}
    </>
  );
}
