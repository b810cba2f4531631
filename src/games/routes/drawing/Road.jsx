import { formatPath, parsePoints, sampleSpline } from './geometry';
import { Shape } from './shapes';

/** Offsets the centre line sideways by `offset` road widths and down by `drop` road widths. */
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

/**
 * A road in perspective.
 *
 * @param {object} props
 * @param {string} props.points The centre line, as "x,y,width" points from near to far.
 * @param {string} props.fill
 * @param {string} props.edge The colour of the edges.
 * @param {string} [props.marking] The colour of the dashed centre line.
 * @param {string} [props.wall] The colour of the retaining wall under the road.
 * @param {number} [props.foreshortening] 1 is a view from above; less is a lower viewpoint.
 */
export function Road({ points, fill, edge, marking, wall, foreshortening = 0.35 }) {
  const centerLine = sampleSpline(parsePoints(points));
  const formatStrip = (line, halfWidth, drop) =>
    formatPath([
      ...offsetLine(line, foreshortening, -halfWidth, drop),
      ...offsetLine(line, foreshortening, halfWidth, drop).reverse(),
    ]);
  const dashes = centerLine.flatMap((_, index) =>
    index % 4 === 0 ? formatStrip(centerLine.slice(index, index + 3), 0.014) : [],
  );
  const wallStrips = [0.2, 0.42].map((drop) => formatStrip(centerLine, 0.57, drop));
  return (
    <>
      {wall ? <Shape d={wallStrips.join('')} fill={wall} /> : null}
      <Shape d={formatStrip(centerLine, 0.57)} fill={edge} />
      <Shape d={formatStrip(centerLine, 0.5)} fill={fill} />
      {marking ? <Shape d={dashes.join('')} fill={marking} /> : null}
    </>
  );
}
