import {
  addDays,
  countDaysBetween,
  createPlan,
  getWeekday,
  getWeekStartDate,
} from '@peakward/training';
import { saveSubscription } from '../src/repositories/users.js';
import { getTrainingHistory } from '../src/services/progress.js';
import { addMilliseconds, DAY_MS, getLocalDate } from '../src/time.js';
import { getUtcOffset } from './demoRides.js';
import { listWeekLayouts } from './demoSettings.js';
import { createRandom } from './rides/random.js';
import { SIMULATED_HEART_RATES } from './rides/simulateRide.js';
import { simulateRun } from './rides/simulateRun.js';

const THRESHOLD_PACE_S_PER_KM = 290;
const PROFILE = {
  thresholdPaceSPerKm: THRESHOLD_PACE_S_PER_KM,
  weightKg: 64,
  ...SIMULATED_HEART_RATES,
};
const SUBSCRIPTION_MS = 365 * DAY_MS;
const HISTORY_DAY_COUNT = 84;
const ELAPSED_WEEK_COUNT = 4;
const PLAN_WEEK_COUNT = 12;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DAY_LIMIT_S = { long: 150 * 60, other: 75 * 60 };

/** The runner's habits before the plan: a name, a range of minutes and a share of threshold speed. */
const HABIT_BY_WEEKDAY = {
  2: { name: 'Club run', minutes: [50, 62], targetPctFtp: 87 },
  4: { name: 'Canal path', minutes: [45, 55], targetPctFtp: 81 },
  5: { name: 'Lunch run', minutes: [30, 40], targetPctFtp: 78 },
  6: { name: 'Reservoir loop', minutes: [75, 90], targetPctFtp: 80 },
  0: { name: 'Park jog', minutes: [30, 38], targetPctFtp: 74 },
};

const NAME_BY_SESSION_KIND = {
  recovery: 'Park jog',
  long: 'Reservoir loop',
  threshold: 'Threshold by the river',
  vo2: 'Track night',
};

function recordRun({ name, steps }, date, timeZone) {
  const minute = Math.floor(createRandom(`start/${date}`)(10, 60));
  const start = `${date}T07:${minute}:00${getUtcOffset(date, timeZone)}`;
  const run = simulateRun({ name, steps, start, thresholdPaceSPerKm: THRESHOLD_PACE_S_PER_KM });
  return { ...run, id: `demo-${date}`, source: 'file' };
}

function recordHabitualRuns(firstDate, endDate, timeZone) {
  const dayCount = countDaysBetween(firstDate, endDate);
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index))
    .filter((date) => HABIT_BY_WEEKDAY[getWeekday(date)])
    .map((date) => {
      const { name, minutes, targetPctFtp } = HABIT_BY_WEEKDAY[getWeekday(date)];
      const durationS = Math.round(createRandom(`run/${date}`)(...minutes) * 60);
      return recordRun({ name, steps: [{ durationS, targetPctFtp }] }, date, timeZone);
    });
}

function recordPlannedRuns({ sessions }, today, timeZone) {
  return sessions
    .filter(({ date, durationS }) => date < today && durationS > 0)
    .map(({ id, date, kind, intervals }) => ({
      ...recordRun(
        {
          name:
            NAME_BY_SESSION_KIND[kind] ?? HABIT_BY_WEEKDAY[getWeekday(date)]?.name ?? 'Morning run',
          steps: intervals,
        },
        date,
        timeZone,
      ),
      sessionId: id,
    }));
}

function buildSettings(startDate, { restDays, longDay }, { startFitness, longestSessionS }) {
  const availableDays = WEEKDAYS.filter((weekday) => !restDays.includes(weekday));
  const getLimitS = (weekday) => DAY_LIMIT_S[weekday === longDay ? 'long' : 'other'];
  return {
    sport: 'run',
    hoursPerWeek: 5.5,
    availableDays,
    maxDurationSByWeekday: Object.fromEntries(availableDays.map((day) => [day, getLimitS(day)])),
    thresholdPaceSPerKm: THRESHOLD_PACE_S_PER_KM,
    startFitness,
    longestSessionS,
    goalEvent: {
      name: 'Riverside Half',
      date: addDays(startDate, PLAN_WEEK_COUNT * 7 - 1),
      type: 'run',
      distanceM: 21_098,
    },
  };
}

// The engine decides where hard days go, so this tries week layouts until today is one.
function findSettings(startDate, today, history) {
  const candidates = listWeekLayouts().map((layout) => buildSettings(startDate, layout, history));
  const findWithKind = (kind) =>
    candidates.find((settings) =>
      createPlan(settings, { today: startDate, activities: [] }).sessions.some(
        (session) => session.date === today && session.kind === kind,
      ),
    );
  return findWithKind('threshold') ?? findWithKind('vo2');
}

/**
 * Creates a subscriber who is in the fifth week of a half-marathon plan, with a hard run today.
 *
 * @param {import('../src/types.js').Dependencies} dependencies
 * @param {{ timeZone: string }} identity
 * @param {Function} createRiderActions From demoRiders.js.
 * @returns {Promise<void>}
 */
export async function createRunner(dependencies, identity, createRiderActions) {
  const { pool, clock } = dependencies;
  const { timeZone } = identity;
  const today = getLocalDate(clock.now(), timeZone);
  const startDate = addDays(getWeekStartDate(today), -ELAPSED_WEEK_COUNT * 7);
  const signUpDate = addDays(startDate, -HISTORY_DAY_COUNT);
  const runner = await createRiderActions(dependencies, identity, signUpDate);
  const expiresAt = addMilliseconds(clock.now(), SUBSCRIPTION_MS);
  await saveSubscription(pool, runner.userId, { kind: 'active', expiresAt });
  await runner.saveProfile(signUpDate, PROFILE);
  await runner.importRides(startDate, recordHabitualRuns(signUpDate, startDate, timeZone));

  const startClock = {
    now: () => new Date(`${startDate}T12:00:00${getUtcOffset(startDate, timeZone)}`),
  };
  const { runHistory } = await getTrainingHistory(
    { ...dependencies, clock: startClock },
    runner.userId,
  );
  const { plan } = await runner.startPlan(startDate, findSettings(startDate, today, runHistory));
  await runner.importRides(today, recordPlannedRuns(plan, today, timeZone));
}
