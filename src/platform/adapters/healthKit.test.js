import * as library from '@kingstinct/react-native-healthkit';
import { healthKit } from './healthKit';

// The mock has no function that writes, so a write would fail.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  WorkoutActivityType: { cycling: 13, running: 37 },
  isHealthDataAvailable: () => true,
  isObjectTypeAvailable: (type) => !type.endsWith('RMSSD'),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryWorkoutSamples: jest.fn(),
}));

const RANGE = { startMs: 0, endMs: 10_000_000 };

const buildSample = (fields) => ({
  startDate: new Date(1000),
  endDate: new Date(3000),
  sourceRevision: { source: { bundleIdentifier: 'watch' } },
  ...fields,
});

function buildWorkoutProxy(workoutActivityType) {
  const workout = {
    uuid: 'A1',
    workoutActivityType,
    startDate: new Date('2027-03-01T08:00:00Z'),
    endDate: new Date('2027-03-01T08:31:00Z'),
    duration: { unit: 's', quantity: 1800.4 },
    totalDistance: { unit: 'meters', quantity: 5000 },
  };
  return {
    workoutActivityType,
    toJSON: () => workout,
    getStatistic: async () => ({ averageQuantity: { quantity: 150 } }),
    dispose: jest.fn(),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getRequestStatusForAuthorization.mockResolvedValue(2);
  library.queryCategorySamples.mockResolvedValue([]);
  library.queryQuantitySamples.mockResolvedValue([]);
});

test('asks only to read, and only the recovery types that this iOS has', async () => {
  await healthKit.requestAccess('recovery');

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKQuantityTypeIdentifierRestingHeartRate',
      'HKQuantityTypeIdentifierRespiratoryRate',
      'HKCategoryTypeIdentifierSleepAnalysis',
    ],
  });
});

test('queries nothing that was never requested', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValue(1);

  await healthKit.readRecoverySamples(RANGE);
  await healthKit.readWorkouts(RANGE);

  expect(library.queryQuantitySamples).not.toHaveBeenCalled();
  expect(library.queryCategorySamples).not.toHaveBeenCalled();
  expect(library.queryWorkoutSamples).not.toHaveBeenCalled();
});

test('reads breathing rate per minute, without a limit', async () => {
  await healthKit.readRecoverySamples(RANGE);

  expect(library.queryQuantitySamples).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierRespiratoryRate',
    {
      limit: 0,
      unit: 'count/min',
      filter: { date: { startDate: new Date(RANGE.startMs), endDate: new Date(RANGE.endMs) } },
    },
  );
});

test('labels HRV with its metric and its app', async () => {
  library.queryQuantitySamples.mockResolvedValue([buildSample({ quantity: 55 })]);

  const { hrv } = await healthKit.readRecoverySamples(RANGE);

  expect(hrv).toEqual([{ timeMs: 2000, value: 55, origin: 'watch', metric: 'sdnn' }]);
});

test('does not count time in bed or awake as sleep', async () => {
  library.queryCategorySamples.mockResolvedValue([0, 2, 3].map((value) => buildSample({ value })));

  const { sleep } = await healthKit.readRecoverySamples(RANGE);

  expect(sleep).toEqual([{ startMs: 1000, endMs: 3000, origin: 'watch' }]);
});

test('reads a run and leaves out a swim', async () => {
  library.queryWorkoutSamples.mockResolvedValue([37, 46].map(buildWorkoutProxy));

  expect(await healthKit.readWorkouts(RANGE)).toEqual([
    {
      externalId: 'A1',
      sport: 'run',
      start: '2027-03-01T08:00:00.000Z',
      durationS: 1800,
      elapsedS: 1860,
      distanceM: 5000,
      hrAvg: 150,
    },
  ]);
});

test('disposes of a workout that it leaves out', async () => {
  const proxy = buildWorkoutProxy(46);
  library.queryWorkoutSamples.mockResolvedValue([proxy]);

  await healthKit.readWorkouts(RANGE);

  expect(proxy.dispose).toHaveBeenCalled();
});
