import * as library from 'react-native-health-connect';
import { healthConnect } from './healthConnect';

// The mock has no function that writes, so a write would fail.
jest.mock('react-native-health-connect', () => {
  const { ExerciseType, SdkAvailabilityStatus, SleepStageType } = jest.requireActual(
    'react-native-health-connect',
  );
  return {
    ExerciseType,
    SdkAvailabilityStatus,
    SleepStageType,
    initialize: async () => true,
    aggregateRecord: jest.fn(),
    getGrantedPermissions: jest.fn(),
    getSdkStatus: jest.fn(),
    readRecords: jest.fn(),
    requestPermission: jest.fn(),
  };
});

const RANGE = { startMs: 0, endMs: 10_000_000 };
const metadata = { id: 'A1', dataOrigin: 'ring' };

const buildInterval = (startMs, endMs) => ({
  startTime: new Date(startMs).toISOString(),
  endTime: new Date(endMs).toISOString(),
});

function grantTypes(...recordTypes) {
  const permissions = recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
  library.getGrantedPermissions.mockResolvedValue(permissions);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(library.SdkAvailabilityStatus.SDK_AVAILABLE);
});

test('asks only to read', async () => {
  await healthConnect.requestAccess('workouts');

  expect(library.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'ExerciseSession' },
    { accessType: 'read', recordType: 'Distance' },
    { accessType: 'read', recordType: 'HeartRate' },
  ]);
});

test('reports a phone without Health Connect', async () => {
  library.getSdkStatus.mockResolvedValue(library.SdkAvailabilityStatus.SDK_UNAVAILABLE);

  expect(await healthConnect.requestAccess('recovery')).toBe(false);
});

test('reads nothing that is not granted', async () => {
  grantTypes();

  await healthConnect.readRecoverySamples(RANGE);
  await healthConnect.readWorkouts(RANGE);

  expect(library.readRecords).not.toHaveBeenCalled();
});

test('follows the page token', async () => {
  grantTypes('HeartRateVariabilityRmssd');
  const buildRecord = (value) => ({
    time: '1970-01-01T00:00:01Z',
    heartRateVariabilityMillis: value,
    metadata,
  });
  library.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken ? { records: [buildRecord(60)] } : { records: [buildRecord(50)], pageToken: 'next' },
  );

  const { hrv } = await healthConnect.readRecoverySamples(RANGE);

  expect(hrv).toEqual(
    [50, 60].map((value) => ({ timeMs: 1000, value, origin: 'ring', metric: 'rmssd' })),
  );
});

test.each([
  [
    'its sleeping stages',
    [
      { stage: 1, ...buildInterval(0, 1000) },
      { stage: 4, ...buildInterval(1000, 9000) },
    ],
    1000,
  ],
  ['the whole session without stages', undefined, 0],
])('takes sleep from %s', async (_description, stages, expectedStartMs) => {
  grantTypes('SleepSession');
  library.readRecords.mockResolvedValue({
    records: [{ ...buildInterval(0, 9000), stages, metadata }],
  });

  const { sleep } = await healthConnect.readRecoverySamples(RANGE);

  expect(sleep).toEqual([{ startMs: expectedStartMs, endMs: 9000, origin: 'ring' }]);
});

test('reads an indoor ride, whose distance of 0 is none', async () => {
  grantTypes('ExerciseSession', 'Distance', 'HeartRate');
  const buildSession = (exerciseType) => ({
    ...buildInterval(0, 1_860_000),
    exerciseType,
    metadata,
  });
  library.readRecords.mockResolvedValue({ records: [9, 79].map(buildSession) });
  library.aggregateRecord.mockResolvedValue({
    EXERCISE_DURATION_TOTAL: { inSeconds: 1800 },
    DISTANCE: { inMeters: 0 },
    BPM_AVG: 140,
  });

  expect(await healthConnect.readWorkouts(RANGE)).toEqual([
    {
      externalId: 'A1',
      sport: 'cycle',
      start: '1970-01-01T00:00:00.000Z',
      durationS: 1800,
      elapsedS: 1860,
      distanceM: null,
      hrAvg: 140,
    },
  ]);
});
