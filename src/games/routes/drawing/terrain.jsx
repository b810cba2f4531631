import {
  CANVAS,
  createRandom,
  formatPath,
  parsePoints,
  roughenLine,
  sampleSpline,
} from './geometry';
import { Shape } from './shapes';

/**
 * A polygon with rough edges: a cliff, a shadow or a snowfield.
 *
 * @param {{ points: string, fill: string, roughness?: number, opacity?: number }} props
 */
export function Rock({ points, roughness = 2, ...paint }) {
  const corners = parsePoints(points);
  return <Shape d={formatPath(roughenLine([...corners, corners[0]], roughness))} {...paint} />;
}

// Outlines the slope that descends to the right of the skyline point at `index`.
function formatShadedFace(skyline, index, roughness, random) {
  const [peak, saddle] = skyline.slice(index, index + 2);
  const width = saddle[0] - peak[0];
  const depth = (saddle[1] - peak[1]) * 1.6 + 34;
  const spur = [
    saddle,
    [saddle[0] + width * 0.35, peak[1] + depth * (1 + random() * 0.3)],
    [peak[0] + width * 0.1, peak[1] + depth * 0.8],
    [peak[0] + width * 0.3, peak[1] + depth * 0.5],
    [peak[0] - width * 0.1, peak[1] + depth * 0.25],
    peak,
  ];
  return formatPath(roughenLine([peak, ...spur], roughness));
}

/**
 * Mountains under a skyline that runs from left to right, filled down to `base`.
 *
 * @param {{ points: string, fill: string, shade?: string, roughness?: number, base?: number }} props
 *   `shade` fills the slopes that face right.
 */
export function Ridge({ points, fill, shade, roughness = 1.6, base = CANVAS.height }) {
  const skyline = parsePoints(points);
  const random = createRandom(points);
  const faces = skyline.flatMap(([, y], index) =>
    skyline[index + 1]?.[1] > y ? formatShadedFace(skyline, index, roughness, random) : [],
  );
  const outline = formatPath(roughenLine(skyline, roughness));
  return (
    <>
      <Shape d={`${outline}V${base}H${skyline[0][0]}Z`} fill={fill} />
      {shade ? faces.map((face) => <Shape key={face} d={face} fill={shade} />) : null}
    </>
  );
}

/**
 * Smooth ground under a skyline that runs from left to right, filled down to `base`.
 *
 * @param {{ points: string, fill: string, base?: number }} props
 */
export function Hill({ points, fill, base = CANVAS.height }) {
  const skyline = sampleSpline(parsePoints(points));
  return <Shape d={`${formatPath(skyline)}V${base}H${skyline[0][0]}Z`} fill={fill} />;
}

/**
 * Ledges of sedimentary rock, each with a lit top and a shadow below it.
 *
 * @param {{ ledges: string[], light: string, shade: string }} props Each ledge is a line of points.
 */
export function Strata({ ledges, light, shade }) {
  const formatLedges = (thickness) =>
    ledges
      .map((ledge) => {
        const random = createRandom(ledge);
        const edge = roughenLine(parsePoints(ledge), 1.4);
        const offsetEdge = edge.map(([x, y]) => [x - 2, y + thickness * random() ** 2]);
        return formatPath([...edge, ...offsetEdge.reverse()]);
      })
      .join('');
  return (
    <>
      <Shape d={formatLedges(13)} fill={shade} opacity={0.45} />
      <Shape d={formatLedges(-4)} fill={light} opacity={0.6} />
    </>
  );
}
