import fc from 'fast-check';
import { layOutRoad } from './layOutRoad';

const BOUNDS = { minX: 30, maxX: 330, maxSpacing: 58 };
const TOLERANCE = 1e-6;

test('riders who are level are spread around the middle', () => {
  expect(layOutRoad([0, 0, 0], BOUNDS).xs).toEqual([238, 180, 122]);
});

test('a rider who is minutes ahead is at the right edge', () => {
  expect(layOutRoad([600, 0], BOUNDS).xs).toEqual([330, 180]);
});

test('any riders stay in order, apart and within the bounds', () => {
  const gaps = fc.array(fc.integer({ min: -900, max: 900 }), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(gaps, (gapsS) => {
      const frontToBackS = [...gapsS].sort((left, right) => right - left);

      const { xs, spacing } = layOutRoad(frontToBackS, BOUNDS);

      expect(xs[0]).toBeLessThan(BOUNDS.maxX + TOLERANCE);
      expect(xs.at(-1)).toBeGreaterThan(BOUNDS.minX - TOLERANCE);
      xs.slice(1).forEach((x, index) => expect(xs[index] - x).toBeGreaterThan(spacing - TOLERANCE));
    }),
    { seed: 1 },
  );
});
