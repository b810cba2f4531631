import { randomUUID } from 'node:crypto';

/** A Monday. */
export const PLAN_START_DATE = '2027-03-01';

/** Hard on Tuesday and Thursday, long on Saturday, easy on Friday and Sunday. */
export const SETTINGS = {
  sport: 'cycle',
  hoursPerWeek: 8,
  availableDays: [0, 2, 4, 5, 6],
  maxDurationSByWeekday: { 0: 16_200, 2: 5400, 4: 5400, 5: 5400, 6: 16_200 },
  ftpW: 250,
  startFitness: 45,
  longestSessionS: 9000,
  goalEvent: {
    name: 'Lakes Gran Fondo',
    date: '2027-05-23',
    type: 'road',
    distanceM: 120_000,
    estFinishS: 16_000,
  },
};

/**
 * @param {object} [overrides]
 * @returns {object} An `ActivityInput`: one hour at 200 W on the morning of `PLAN_START_DATE`.
 */
export function createRide(overrides) {
  return {
    id: randomUUID(),
    source: 'app',
    sport: 'cycle',
    start: `${PLAN_START_DATE}T08:00:00Z`,
    durationS: 3600,
    normPowerW: 200,
    ...overrides,
  };
}

/**
 * @param {object} session
 * @returns {object} The `ActivityInput` of a rider who marks `session` as done.
 */
export function createRideForSession({ id, date, durationS }) {
  const start = `${date}T08:00:00Z`;
  return createRide({ source: 'manual', start, durationS, normPowerW: null, sessionId: id });
}

/**
 * @param {object} plan
 * @param {string} date
 * @returns {object | undefined} The session on `date` that has not been replaced.
 */
export function findSession(plan, date) {
  return plan.sessions.find((session) => session.date === date && session.status !== 'replaced');
}

/**
 * @param {object} plan
 * @param {string} date
 * @returns {object} The trigger that skips the session on `date`.
 */
export function createSkipTrigger(plan, date) {
  return { type: 'skipSession', sessionId: findSession(plan, date).id };
}

/**
 * @param {{ durationS?: number, powerW?: number | null, heartRateBpm?: number | null }} [values]
 * @returns {object} The `RideSamples` of a steady ride, by default one hour at 200 W.
 */
export function createSamples({ durationS = 3600, powerW = 200, heartRateBpm = null } = {}) {
  const createChannel = (value) => (value === null ? null : new Array(durationS).fill(value));
  return {
    powerW: createChannel(powerW),
    heartRateBpm: createChannel(heartRateBpm),
    cadenceRpm: null,
    altitudeM: null,
    resumeIndexes: [],
  };
}
