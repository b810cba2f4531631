export const CANVAS = { width: 600, height: 400 };

const SAMPLES_PER_SEGMENT = 12;

/**
 * @param {string} points In the SVG notation, such as "0,10 20,30". A point may have more values.
 * @returns {number[][]}
 */
export function parsePoints(points) {
  return points
    .trim()
    .split(/\s+/)
    .map((point) => point.split(',').map(Number));
}

/**
 * @param {number[][]} points
 * @returns {string} The data of an open path through the points.
 */
export function formatPath(points) {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
}

/**
 * @param {number[]} from
 * @param {number[]} to
 * @param {number} fraction From 0 to 1.
 * @returns {number[]}
 */
export function interpolatePoint(from, to, fraction) {
  return from.map((value, axis) => value + (to[axis] - value) * fraction);
}

/**
 * A Park-Miller generator, so that a drawing is the same on every render.
 *
 * @param {string} seed
 * @returns {() => number} Returns the next value from 0 to 1.
 */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % modulus, 1);
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/**
 * Subdivides a polyline and displaces the new points at random, which makes it look like rock.
 *
 * @param {number[][]} points
 * @param {number} roughness The largest displacement, in canvas units.
 * @returns {number[][]}
 */
export function roughenLine(points, roughness) {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    if (!to) return [from];
    // Seeding by segment gives two shapes that share an edge the same displacement.
    const random = createRandom(`${from} ${to}`);
    const stepCount = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / 9);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoint(from, to, step / stepCount).map((value) =>
        step === 0 ? value : value + (random() * 2 - 1) * roughness,
      ),
    );
  });
}

/**
 * Samples a Catmull-Rom spline through the points, in all of their dimensions.
 *
 * @param {number[][]} points
 * @returns {number[][]}
 */
export function sampleSpline(points) {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    if (!to) return [from];
    const previous = points[index - 1] ?? from;
    const next = points[index + 2] ?? to;
    return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, step) => {
      const t = step / SAMPLES_PER_SEGMENT;
      return from.map((_value, axis) => {
        const [a, b, c, d] = [previous[axis], from[axis], to[axis], next[axis]];
        const cubic = t * (3 * (b - c) + d - a);
        return b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + cubic));
      });
    });
  });
}

/**
 * @param {number[]} point
 * @param {number[][]} polygon
 * @returns {boolean} By the even-odd rule.
 */
export function isInsidePolygon([x, y], polygon) {
  const crossings = polygon.filter(([x1, y1], index) => {
    const [x2, y2] = polygon[(index + 1) % polygon.length];
    return y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1);
  });
  return crossings.length % 2 === 1;
}
