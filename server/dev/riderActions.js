import { randomUUID } from 'node:crypto';
import { saveSubscription } from '../src/repositories/users.js';
import { openAuthSession } from '../src/services/authSessions.js';
import { startPlan } from '../src/services/plans.js';
import { updateProfile } from '../src/services/profile.js';
import { getTrainingHistory } from '../src/services/progress.js';
import { importActivities } from '../src/services/recordedActivities.js';
import { addMilliseconds, DAY_MS, getLocalDate, HOUR_MS } from '../src/time.js';

const SUBSCRIPTION_MS = 365 * DAY_MS;

// Returns the same services with their clock stopped in the daytime of a local date.
function freezeClockOn(dependencies, date, timeZone) {
  const noonUtc = new Date(`${date}T12:00:00Z`);
  const isNextDay = getLocalDate(noonUtc, timeZone) > date;
  const instant = isNextDay ? addMilliseconds(noonUtc, -12 * HOUR_MS) : noonUtc;
  return { ...dependencies, clock: { now: () => instant } };
}

/**
 * Signs a demo rider up.
 *
 * @param {import('../src/types.js').Dependencies} dependencies
 * @param {{ email: string, timeZone: string, units: string }} identity
 * @param {string} signUpDate
 * @returns {Promise<object>} What the rider can do on any past date, through the real services.
 */
export async function createRiderActions(dependencies, identity, signUpDate) {
  const { pool, clock } = dependencies;
  const freezeOn = (date) => freezeClockOn(dependencies, date, identity.timeZone);
  const { user } = await openAuthSession(pool, identity, freezeOn(signUpDate).clock.now());
  const userId = user.id;
  const createCommand = (raisedOn, fields) => ({
    userId,
    commandId: randomUUID(),
    raisedOn,
    ...fields,
  });

  return {
    userId,
    saveProfile: (date, profile) => updateProfile(freezeOn(date), createCommand(date, { profile })),
    startPlan: (date, settings) => startPlan(freezeOn(date), createCommand(date, { settings })),
    importRides: (date, rides) => importActivities(freezeOn(date), userId, rides),
    startSubscription() {
      const expiresAt = addMilliseconds(clock.now(), SUBSCRIPTION_MS);
      return saveSubscription(pool, userId, { kind: 'active', expiresAt });
    },
    async getStartingPoint(date, sport = 'cycle') {
      const { history, runHistory } = await getTrainingHistory(freezeOn(date), userId);
      const { startFitness, longestSessionS } = sport === 'run' ? runHistory : history;
      return { startFitness, longestSessionS };
    },
  };
}
