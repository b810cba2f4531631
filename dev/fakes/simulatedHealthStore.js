import { addDays, getWeekday } from '@peakward/training';
import { toInstant, toLocalDate } from '../../src/format';

/** @typedef {'granted' | 'lowDay' | 'noData'} HealthStoreMode `noData` is also how a denial looks. */

const HISTORY_DAY_COUNT = 60;
const WORKOUT_DAY_COUNT = 21;
const MINUTE_MS = 60_000;
const WATCH = 'com.example.watch';
const MONDAY = 1;
const FRIDAY = 5;

/** Wednesday, Friday and Sunday follow the demo riders' key sessions. */
const STRAIN_BY_WEEKDAY = { 3: 1, 5: 1, 0: 0.6 };

const TODAY_BY_MODE = {
  granted: { hrvMs: 67, restingHr: 48, sleepMin: 462, breathRate: 14.1 },
  lowDay: { hrvMs: 47, restingHr: 55, sleepMin: 425, breathRate: 14.2 },
};

const toTimeMs = (date, time) => Date.parse(toInstant(date, time));
const listPastDates = (today, length) =>
  Array.from({ length }, (_, index) => addDays(today, index - length));

// Between -1 and 1, and the same for the same arguments.
const getNoise = (date, seed) => Math.sin((Date.parse(date) / 86_400_000) ** 2 * seed);

function simulateValues(date) {
  const strain = STRAIN_BY_WEEKDAY[getWeekday(date)] ?? 0;
  return {
    hrvMs: 65 - 7 * strain + 5 * getNoise(date, 1),
    restingHr: Math.round(49 + 2 * strain + 2.5 * getNoise(date, 2)),
    sleepMin: Math.round(440 + 45 * getNoise(date, 3)),
    breathRate: 14.2 + 0.8 * getNoise(date, 4),
  };
}

function simulateSamples(today, mode) {
  const nights = [
    ...listPastDates(today, HISTORY_DAY_COUNT).map((date) => ({ date, ...simulateValues(date) })),
    { date: today, ...TODAY_BY_MODE[mode] },
  ];
  const listSamples = (measure, time) =>
    nights.map((night) => ({
      timeMs: toTimeMs(night.date, time),
      value: night[measure],
      origin: WATCH,
    }));
  return {
    sleep: nights.map(({ date, sleepMin }) => {
      const endMs = toTimeMs(date, '06:30');
      return { startMs: endMs - sleepMin * MINUTE_MS, endMs, origin: WATCH };
    }),
    hrv: listSamples('hrvMs', '03:00').map((sample) => ({ ...sample, metric: 'sdnn' })),
    restingHr: listSamples('restingHr', '06:00'),
    breathRate: listSamples('breathRate', '03:00'),
  };
}

function buildWorkout(date, time, { durationS, ...fields }) {
  const start = toInstant(date, time);
  return { externalId: `${date}/${time}`, start, durationS, elapsedS: durationS, ...fields };
}

// Two apps record each Monday's run, 20 seconds apart.
function simulateWorkouts(date) {
  const run = { sport: 'run', durationS: 2100, distanceM: 6200, hrAvg: 146 };
  const ride = { sport: 'cycle', durationS: 1800, distanceM: 11_500, hrAvg: 118 };
  if (getWeekday(date) === FRIDAY) return [buildWorkout(date, '07:40:00', ride)];
  if (getWeekday(date) !== MONDAY) return [];
  return [buildWorkout(date, '07:00:00', run), buildWorkout(date, '07:00:20', run)];
}

/**
 * A health store with 60 nights and three weeks of workouts.
 *
 * @param {{ getMode: () => HealthStoreMode, onCall: (name: 'requestCount' | 'readCount') => void }} options
 * @returns {import('../../src/platform/healthStoreTypes').HealthStore}
 */
export function createSimulatedHealthStore({ getMode, onCall }) {
  return {
    id: 'appleHealth',
    historyDayCount: 90,

    async requestAccess() {
      onCall('requestCount');
      return true;
    },

    async readRecoverySamples({ startMs, endMs }) {
      onCall('readCount');
      const isListed = (sample) =>
        getMode() !== 'noData' && (sample.timeMs ?? sample.endMs) >= startMs;
      const samplesByType = simulateSamples(toLocalDate(endMs), getMode());
      return Object.fromEntries(
        Object.entries(samplesByType).map(([type, samples]) => [type, samples.filter(isListed)]),
      );
    },

    async readWorkouts({ startMs, endMs }) {
      onCall('readCount');
      if (getMode() === 'noData') return [];
      return listPastDates(toLocalDate(endMs), WORKOUT_DAY_COUNT)
        .flatMap(simulateWorkouts)
        .filter(({ start }) => Date.parse(start) >= startMs);
    },
  };
}
