import { findFasterPace, isPlanPaceOutdated } from './paceSuggestions';

const RUNNER = { thresholdPaceSPerKm: 270, today: '2027-03-09' };
const RACE = { sport: 'run', date: '2027-03-06', distanceM: 5000, durationS: 1200 };

test('a fast run suggests its threshold pace', () => {
  expect(findFasterPace([RACE], RUNNER).thresholdPaceSPerKm).toBe(255);
});

test.each([
  ['a gain of 2 s a kilometre', RACE, { thresholdPaceSPerKm: 257 }],
  ['a run of two months ago', { ...RACE, date: '2027-01-09' }, {}],
  ['a run by someone without a pace', RACE, { thresholdPaceSPerKm: null }],
])('%s suggests nothing', (_description, run, overrides) => {
  expect(findFasterPace([run], { ...RUNNER, ...overrides })).toBeNull();
});

test.each([
  [null, true],
  [280, true],
  [275, false],
])('a plan for a pace of %s is outdated at 270: %s', (thresholdPaceSPerKm, isOutdated) => {
  expect(isPlanPaceOutdated({ thresholdPaceSPerKm }, RUNNER)).toBe(isOutdated);
});
