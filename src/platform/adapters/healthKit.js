import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

const SDNN = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RMSSD = 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const RESPIRATORY_RATE = 'HKQuantityTypeIdentifierRespiratoryRate';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

const TYPES_BY_SCOPE = {
  recovery: [SDNN, RMSSD, RESTING_HEART_RATE, RESPIRATORY_RATE, SLEEP],
  workouts: [
    'HKWorkoutTypeIdentifier',
    'HKQuantityTypeIdentifierDistanceCycling',
    'HKQuantityTypeIdentifierDistanceWalkingRunning',
    HEART_RATE,
  ],
};

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const SPORT_BY_ACTIVITY_TYPE = {
  [WorkoutActivityType.cycling]: 'cycle',
  [WorkoutActivityType.running]: 'run',
};

// rMSSD exists only from iOS 27.
const listTypes = (scope) => TYPES_BY_SCOPE[scope].filter((type) => isObjectTypeAvailable(type));

// A query for a type that was never requested crashes the app, so each read checks first.
async function listRequestedTypes(scope) {
  if (!isHealthDataAvailable()) return [];
  const types = listTypes(scope);
  const statuses = await Promise.all(
    types.map((type) => getRequestStatusForAuthorization({ toRead: [type] })),
  );
  return types.filter((_type, index) => statuses[index] === AuthorizationRequestStatus.unnecessary);
}

function buildQuery({ startMs, endMs }) {
  return { limit: 0, filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } } };
}

const getOrigin = (sample) => sample.sourceRevision.source.bundleIdentifier;

async function readQuantities(type, unit, range) {
  const samples = await queryQuantitySamples(type, { ...buildQuery(range), unit });
  return samples.map((sample) => ({
    // A resting heart rate spans its day, and may begin just before midnight.
    timeMs: (sample.startDate.getTime() + sample.endDate.getTime()) / 2,
    value: sample.quantity,
    origin: getOrigin(sample),
  }));
}

async function readSleep(range) {
  const samples = await queryCategorySamples(SLEEP, buildQuery(range));
  return samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map((sample) => ({
      startMs: sample.startDate.getTime(),
      endMs: sample.endDate.getTime(),
      origin: getOrigin(sample),
    }));
}

async function toWorkout(proxy) {
  const { uuid, workoutActivityType, startDate, endDate, duration, totalDistance } = proxy.toJSON();
  const heartRate = await proxy.getStatistic(HEART_RATE, 'count/min');
  return {
    externalId: uuid,
    sport: SPORT_BY_ACTIVITY_TYPE[workoutActivityType],
    start: startDate.toISOString(),
    durationS: Math.round(duration.quantity),
    elapsedS: Math.round((endDate - startDate) / 1000),
    distanceM: totalDistance?.quantity ?? null,
    hrAvg: heartRate?.averageQuantity?.quantity ?? null,
  };
}

/** @type {import('../healthStoreTypes').HealthStore} */
export const healthKit = {
  id: 'appleHealth',
  historyDayCount: 90,

  async requestAccess(scope) {
    if (!isHealthDataAvailable()) return false;
    await requestAuthorization({ toRead: listTypes(scope) });
    return true;
  },

  async readRecoverySamples(range) {
    const types = await listRequestedTypes('recovery');
    const readType = (type, unit) =>
      types.includes(type) ? readQuantities(type, unit, range) : [];
    const readHrv = async (type, metric) =>
      (await readType(type, 'ms')).map((sample) => ({ ...sample, metric }));
    return {
      sleep: types.includes(SLEEP) ? await readSleep(range) : [],
      hrv: [...(await readHrv(RMSSD, 'rmssd')), ...(await readHrv(SDNN, 'sdnn'))],
      restingHr: await readType(RESTING_HEART_RATE, 'count/min'),
      breathRate: await readType(RESPIRATORY_RATE, 'count/min'),
    };
  },

  async readWorkouts(range) {
    const types = await listRequestedTypes('workouts');
    if (types.length < TYPES_BY_SCOPE.workouts.length) return [];
    const proxies = await queryWorkoutSamples(buildQuery(range));
    try {
      const isSupported = (proxy) => proxy.workoutActivityType in SPORT_BY_ACTIVITY_TYPE;
      return await Promise.all(proxies.filter(isSupported).map(toWorkout));
    } finally {
      proxies.forEach((proxy) => proxy.dispose());
    }
  },
};
