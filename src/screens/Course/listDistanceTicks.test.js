import { listDistanceTicks } from './listDistanceTicks';

test.each([
  [310_000, 'metric', [100, 200]],
  [120_000, 'imperial', [20, 40]],
  [1200, 'metric', [0.2, 0.4, 0.6, 0.8]],
])('%d m in %s units has the round ticks %j', (lengthM, units, expectedValues) => {
  expect(listDistanceTicks(lengthM, units).map(({ value }) => value)).toEqual(expectedValues);
});
