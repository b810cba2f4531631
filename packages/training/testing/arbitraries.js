import fc from 'fast-check';
import { addDays, HOUR_S, MINUTE_S } from './calendar.js';
import { buildDayLimits, START_DATE, WEEKDAY } from './riders.js';
import { EVENT_TYPES } from './simulator.js';

const SPEED_M_PER_H = { road: 27_000, gravel: 22_000, custom: 25_000 };
const TSS_PER_HOUR = 50;
const RUNNING_TSS_PER_HOUR = 65;

const buildIntegers = (min, max) => fc.integer({ min, max });
const buildMultiples = (min, max, unit) =>
  buildIntegers(min / unit, max / unit).map((count) => count * unit);
const buildRecords = (model) => fc.record(model, { noNullPrototype: true });

const scheduleArbitrary = buildRecords({
  hoursPerWeek: buildIntegers(2, 20),
  availableDays: buildIntegers(1, 7).chain((dayCount) =>
    fc.subarray(Object.values(WEEKDAY), { minLength: dayCount, maxLength: dayCount }),
  ),
});

const dayLimitsArbitrary = fc.oneof(
  fc.constant({}),
  fc
    .tuple(buildMultiples(45, 180, 15), buildMultiples(60, 420, 30))
    .map(([weekdayLimitMin, weekendLimitMin]) => buildDayLimits(weekdayLimitMin, weekendLimitMin)),
);

const goalArbitrary = buildRecords({
  type: fc.constantFrom('road', 'gravel', 'custom'),
  distanceM: buildMultiples(40_000, 250_000, 10_000),
  focus: fc.constantFrom('endurance', 'climbing', 'speed', 'punch'),
}).map(({ type, distanceM, focus }) => ({
  name: 'Goal',
  type,
  distanceM,
  estFinishS: Math.round((distanceM / SPEED_M_PER_H[type]) * HOUR_S),
  focus: type === 'custom' ? focus : null,
}));

/** Most goals are 8 to 24 weeks away; the rest cover the whole permitted range. */
const leadDayCountArbitrary = fc.oneof(
  { weight: 2, arbitrary: buildIntegers(1, 55) },
  { weight: 7, arbitrary: buildIntegers(56, 168) },
  { weight: 1, arbitrary: buildIntegers(169, 364) },
);

/** Any start and goal weekday, 1 to 7 days and 2 to 20 hours a week. */
export const riderArbitrary = buildRecords({
  startOffset: buildIntegers(0, 6),
  leadDayCount: leadDayCountArbitrary,
  schedule: scheduleArbitrary,
  maxDurationSByWeekday: dayLimitsArbitrary,
  recentHoursPct: buildMultiples(40, 110, 10),
  longestSessionMin: buildMultiples(60, 240, 30),
  ftpW: fc.option(buildMultiples(150, 350, 10)),
  goal: goalArbitrary,
}).map((rider) => {
  const startDate = addDays(START_DATE, rider.startOffset);
  const recentHours = (rider.schedule.hoursPerWeek * rider.recentHoursPct) / 100;
  return {
    startDate,
    settings: {
      sport: 'cycle',
      ...rider.schedule,
      maxDurationSByWeekday: rider.maxDurationSByWeekday,
      ftpW: rider.ftpW,
      startFitness: Math.round((recentHours * TSS_PER_HOUR) / 7),
      longestSessionS: rider.longestSessionMin * MINUTE_S,
      goalEvent: { ...rider.goal, date: addDays(startDate, rider.leadDayCount) },
    },
  };
});

/** From someone who does not run yet to 10 hours a week, for 5 to 50 km. */
export const runnerArbitrary = buildRecords({
  startOffset: buildIntegers(0, 6),
  leadDayCount: leadDayCountArbitrary,
  schedule: scheduleArbitrary,
  maxDurationSByWeekday: dayLimitsArbitrary,
  recentHoursPct: buildMultiples(0, 110, 10),
  longestSessionMin: buildMultiples(0, 150, 10),
  thresholdPaceSPerKm: fc.option(buildMultiples(210, 450, 10)),
  distanceM: fc.constantFrom(5_000, 10_000, 16_093, 21_098, 42_195, 50_000),
}).map((runner) => {
  const startDate = addDays(START_DATE, runner.startOffset);
  const hoursPerWeek = 1 + Math.floor((runner.schedule.hoursPerWeek - 1) / 2);
  const recentHours = (hoursPerWeek * runner.recentHoursPct) / 100;
  const date = addDays(startDate, runner.leadDayCount);
  return {
    startDate,
    settings: {
      sport: 'run',
      hoursPerWeek,
      availableDays: runner.schedule.availableDays,
      maxDurationSByWeekday: runner.maxDurationSByWeekday,
      thresholdPaceSPerKm: runner.thresholdPaceSPerKm,
      startFitness: Math.round((recentHours * RUNNING_TSS_PER_HOUR) / 7),
      longestSessionS: runner.longestSessionMin * MINUTE_S,
      goalEvent: { name: 'Goal', type: 'run', distanceM: runner.distanceM, date },
    },
  };
});

const eventArbitrary = buildRecords({
  type: fc.constantFrom(...EVENT_TYPES),
  waitDayCount: fc.oneof(buildIntegers(0, 2), buildIntegers(0, 21)),
  sessionIndex: buildIntegers(0, 5),
  dayOffset: buildIntegers(0, 9),
  dayCount: fc.oneof(buildIntegers(1, 4), buildIntegers(1, 14)),
  durationMin: fc.oneof(buildMultiples(30, 90, 15), buildMultiples(30, 360, 30)),
  intensityFactor: fc.constantFrom(0.6, 0.75, 0.9),
  share: fc.constantFrom(0.4, 0.6, 1, 1.3),
  rating: fc.constantFrom('tooEasy', 'justRight', 'tooHard', 'notFinished'),
  schedule: scheduleArbitrary,
});

const buildSeasons = (athleteArbitrary) =>
  fc
    .tuple(athleteArbitrary, fc.array(eventArbitrary, { maxLength: 16, size: 'max' }))
    .map(([rider, events]) => ({ ...rider, events }));

/** A rider and up to 16 events, as `simulateSeason` takes them. */
export const seasonArbitrary = buildSeasons(riderArbitrary);
export const runningSeasonArbitrary = buildSeasons(runnerArbitrary);

/**
 * Returns the same `seasonCount` seasons for the same `seed`.
 *
 * @param {number} seasonCount
 * @param {number} seed
 * @param {fc.Arbitrary<import('./simulator.js').Season>} [arbitrary]
 * @returns {import('./simulator.js').Season[]}
 */
export function sampleSeasons(seasonCount, seed, arbitrary = seasonArbitrary) {
  return fc.sample(arbitrary, { numRuns: seasonCount, seed, unbiased: true });
}
