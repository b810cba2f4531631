import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

const RECORD_TYPES_BY_SCOPE = {
  recovery: ['HeartRateVariabilityRmssd', 'RestingHeartRate', 'RespiratoryRate', 'SleepSession'],
  workouts: ['ExerciseSession', 'Distance', 'HeartRate'],
};

const ASLEEP_STAGES = [
  SleepStageType.UNKNOWN,
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

const SPORT_BY_EXERCISE_TYPE = {
  [ExerciseType.BIKING]: 'cycle',
  [ExerciseType.BIKING_STATIONARY]: 'cycle',
  [ExerciseType.RUNNING]: 'run',
  [ExerciseType.RUNNING_TREADMILL]: 'run',
};

async function connectClient() {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

// Reading a type without its permission rejects, and the rider may grant any subset.
async function listGrantedTypes() {
  if (!(await connectClient())) return [];
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'read')
    .map(({ recordType }) => recordType);
}

async function readAllPages(recordType, { startMs, endMs }) {
  const [startTime, endTime] = [startMs, endMs].map((timeMs) => new Date(timeMs).toISOString());
  const timeRangeFilter = { operator: 'between', startTime, endTime };
  const records = [];
  let pageToken;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function listSleepIntervals(session) {
  const intervals = session.stages?.length
    ? session.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
    : [session];
  return intervals.map(({ startTime, endTime }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
    origin: session.metadata.dataOrigin,
  }));
}

// A session holds neither distance nor heart rate; they are other records of the same app and time.
async function toWorkout({ metadata, exerciseType, startTime, endTime }, grantedTypes) {
  const aggregateType = (recordType) =>
    grantedTypes.includes(recordType)
      ? aggregateRecord({
          recordType,
          timeRangeFilter: { operator: 'between', startTime, endTime },
          dataOriginFilter: [metadata.dataOrigin],
        })
      : null;
  const elapsedS = Math.round((Date.parse(endTime) - Date.parse(startTime)) / 1000);
  // The library reports a missing aggregate as 0.
  return {
    externalId: metadata.id,
    sport: SPORT_BY_EXERCISE_TYPE[exerciseType],
    start: new Date(startTime).toISOString(),
    durationS:
      (await aggregateType('ExerciseSession')).EXERCISE_DURATION_TOTAL.inSeconds || elapsedS,
    elapsedS,
    distanceM: (await aggregateType('Distance'))?.DISTANCE.inMeters || null,
    hrAvg: (await aggregateType('HeartRate'))?.BPM_AVG || null,
  };
}

/** @type {import('../healthStoreTypes').HealthStore} */
export const healthConnect = {
  id: 'healthConnect',
  // Older records need a further permission.
  historyDayCount: 29,

  async requestAccess(scope) {
    if (!(await connectClient())) return false;
    await requestPermission(
      RECORD_TYPES_BY_SCOPE[scope].map((recordType) => ({ accessType: 'read', recordType })),
    );
    return true;
  },

  async readRecoverySamples(range) {
    const grantedTypes = await listGrantedTypes();
    const readType = (type) => (grantedTypes.includes(type) ? readAllPages(type, range) : []);
    const readSamples = async (type, field) =>
      (await readType(type)).map((record) => ({
        timeMs: Date.parse(record.time),
        value: record[field],
        origin: record.metadata.dataOrigin,
      }));
    const hrv = await readSamples('HeartRateVariabilityRmssd', 'heartRateVariabilityMillis');
    return {
      sleep: (await readType('SleepSession')).flatMap(listSleepIntervals),
      hrv: hrv.map((sample) => ({ ...sample, metric: 'rmssd' })),
      restingHr: await readSamples('RestingHeartRate', 'beatsPerMinute'),
      breathRate: await readSamples('RespiratoryRate', 'rate'),
    };
  },

  async readWorkouts(range) {
    const grantedTypes = await listGrantedTypes();
    if (!grantedTypes.includes('ExerciseSession')) return [];
    const sessions = await readAllPages('ExerciseSession', range);
    return Promise.all(
      sessions
        .filter(({ exerciseType }) => exerciseType in SPORT_BY_EXERCISE_TYPE)
        .map((session) => toWorkout(session, grantedTypes)),
    );
  },
};
