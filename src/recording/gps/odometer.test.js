import { measureDistanceErrorPct, NOISE_MODELS, SHAPES } from '../../../test/app/gpsScenarios';
import { expectNear } from '../../../test/app/outdoorSimulation';
import { createOdometer } from './odometer';
import { measureDistanceM, toCoordinate } from './plane';

const ORIGIN = { latitude: 51.5, longitude: -0.1 };
const SEEDS = [1, 2];

const buildFix = (timeS, eastM, { northM = 0, origin = ORIGIN, ...overrides } = {}) => ({
  ...toCoordinate(origin, { eastM, northM }),
  timeMs: timeS * 1000,
  accuracyM: 5,
  altitudeM: null,
  speedMps: null,
  ...overrides,
});

// One fix a second, eastwards at 3 m/s.
const buildRun = (durationS, getOverrides = () => ({})) =>
  Array.from({ length: durationS + 1 }, (_, timeS) =>
    buildFix(timeS, 3 * timeS, getOverrides(timeS)),
  );

function readOdometer(fixes) {
  const odometer = createOdometer('run');
  return fixes.map(odometer.addFix).filter(Boolean).at(-1) ?? null;
}

describe.each(Object.keys(SHAPES))('a 10 km run with a tunnel and stops: %s', (shape) => {
  test.each(Object.keys(NOISE_MODELS))('measures within 2%% with %s', (noise) => {
    for (const seed of SEEDS) expectNear(measureDistanceErrorPct({ shape, noise, seed }), 0, 2);
  });
});

test('a jump of 200 m that lasts 8 s adds no distance', () => {
  const fixes = buildRun(100, (timeS) => ({ northM: timeS >= 50 && timeS < 58 ? 200 : 0 }));
  expectNear(readOdometer(fixes).distanceM, 295, 5);
});

test('a wrong first fix adds no distance', () => {
  const fixes = buildRun(100, (timeS) => ({ northM: timeS === 0 ? 500 : 0 }));
  expectNear(readOdometer(fixes).distanceM, 292, 5);
});

test('fixes that are less accurate than 25 m give no position', () => {
  expect(readOdometer(buildRun(20, () => ({ accuracyM: 60 })))).toBeNull();
});

test('a tunnel counts as a straight line', () => {
  const fixes = buildRun(200).filter(({ timeMs }) => timeMs < 50_000 || timeMs > 150_000);
  expectNear(readOdometer(fixes).distanceM, 595, 5);
});

test('a gap that nobody could have run adds no distance', () => {
  const fixes = buildRun(200, (timeS) => ({ northM: timeS > 100 ? 5000 : 0 }));
  const received = fixes.filter(({ timeMs }) => timeMs < 50_000 || timeMs > 150_000);
  expectNear(readOdometer(received).distanceM, 285, 10);
});

test('a speed that is always 0, as from an Android receiver without one, is no stop', () => {
  expect(readOdometer(buildRun(60, () => ({ speedMps: 0 }))).isStopped).toBe(false);
});

test('a run across the 180th meridian keeps its length', () => {
  const origin = { latitude: -16.8, longitude: 179.999 };
  expectNear(readOdometer(buildRun(100, () => ({ origin }))).distanceM, 295, 5);
});

test('distances follow the WGS 84 ellipsoid', () => {
  const equator = { latitude: 0, longitude: 0 };
  expect(measureDistanceM(equator, { latitude: 0.01, longitude: 0 })).toBeCloseTo(1105.74, 1);
  expect(measureDistanceM(equator, { latitude: 0, longitude: 0.01 })).toBeCloseTo(1113.19, 1);
});
