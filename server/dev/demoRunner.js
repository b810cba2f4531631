import { addDays, countDaysBetween, getWeekday } from '@peakward/training';
import { getLocalDate } from '../src/time.js';
import { getUtcOffset } from './demoRides.js';
import {
  buildAvailability,
  findHardDaySettings,
  getGoalDate,
  getSubscriberStartDate,
} from './demoSettings.js';
import { createRiderActions } from './riderActions.js';
import { createRandom } from './rides/random.js';
import { SIMULATED_HEART_RATES } from './rides/simulateRide.js';
import { simulateRun } from './rides/simulateRun.js';

const THRESHOLD_PACE_S_PER_KM = 290;
const PROFILE = {
  thresholdPaceSPerKm: THRESHOLD_PACE_S_PER_KM,
  weightKg: 64,
  ...SIMULATED_HEART_RATES,
};
const HISTORY_DAY_COUNT = 84;
const DAY_LIMITS = { longDayS: 150 * 60, otherDayS: 75 * 60 };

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

function buildSettings(startDate, layout, startingPoint) {
  return {
    sport: 'run',
    hoursPerWeek: 5.5,
    ...buildAvailability(layout, DAY_LIMITS),
    thresholdPaceSPerKm: THRESHOLD_PACE_S_PER_KM,
    ...startingPoint,
    goalEvent: {
      name: 'Riverside Half',
      date: getGoalDate(startDate),
      type: 'run',
      distanceM: 21_098,
    },
  };
}

/**
 * Creates a subscriber who is in the fifth week of a half-marathon plan, with a hard run today.
 *
 * @param {import('../src/types.js').Dependencies} dependencies
 * @param {{ timeZone: string }} identity
 * @returns {Promise<void>}
 */
export async function createRunner(dependencies, identity) {
  const { timeZone } = identity;
  const today = getLocalDate(dependencies.clock.now(), timeZone);
  const startDate = getSubscriberStartDate(today);
  const signUpDate = addDays(startDate, -HISTORY_DAY_COUNT);
  const runner = await createRiderActions(dependencies, identity, signUpDate);
  await runner.startSubscription();
  await runner.saveProfile(signUpDate, PROFILE);
  await runner.importRides(startDate, recordHabitualRuns(signUpDate, startDate, timeZone));

  const startingPoint = await runner.getStartingPoint(startDate, 'run');
  const settings = findHardDaySettings(today, (layout) =>
    buildSettings(startDate, layout, startingPoint),
  );
  const { plan } = await runner.startPlan(startDate, settings);
  await runner.importRides(today, recordPlannedRuns(plan, today, timeZone));
}
