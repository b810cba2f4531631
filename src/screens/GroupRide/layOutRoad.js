import { clampNumber } from '@peakward/training';

/** Gaps are drawn on a logarithmic scale that is nearly linear below this. */
const LINEAR_GAP_S = 4;
/** A rider this far away is at the edge. */
const EDGE_GAP_S = 120;

const scaleGap = (gapS) => Math.sign(gapS) * Math.log1p(Math.abs(gapS) / LINEAR_GAP_S);

/**
 * Puts riders on a road that runs to the right, in their true order and never on top of each other.
 *
 * @param {number[]} gapsS From the front to the back. A gap of 0 is in the middle.
 * @param {{ minX: number, maxX: number, maxSpacing: number }} bounds
 * @returns {{ xs: number[], spacing: number }} `spacing` is the least distance between two riders.
 */
export function layOutRoad(gapsS, { minX, maxX, maxSpacing }) {
  const lastIndex = gapsS.length - 1;
  const spacing = Math.min(maxSpacing, (maxX - minX) / Math.max(lastIndex, 1));
  const halfWidth = (maxX - minX) / 2;
  const unadjustedXs = gapsS.map(
    (gapS) => minX + halfWidth * (1 + scaleGap(gapS) / scaleGap(EDGE_GAP_S)),
  );

  // The mean of pushing riders back and pushing them forward spreads a bunch around its middle.
  const xs = unadjustedXs.map((_x, index) => {
    const limits = unadjustedXs.map(
      (otherX, otherIndex) => otherX + (otherIndex - index) * spacing,
    );
    const pushedBackX = Math.min(...limits.slice(0, index + 1));
    const pushedForwardX = Math.max(...limits.slice(index));
    return clampNumber(
      (pushedBackX + pushedForwardX) / 2,
      minX + (lastIndex - index) * spacing,
      maxX - index * spacing,
    );
  });
  return { xs, spacing };
}
