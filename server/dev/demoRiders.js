import { randomUUID } from 'node:crypto';
import { addDays, countDaysBetween } from '@peakward/training';
import { saveSubscription } from '../src/repositories/users.js';
import { openAuthSession } from '../src/services/authSessions.js';
import { startPlan } from '../src/services/plans.js';
import { updateProfile } from '../src/services/profile.js';
import { getRiderState } from '../src/services/riderState.js';
import { addMilliseconds, DAY_MS, getLocalDate, HOUR_MS } from '../src/time.js';
import { buildFreeRiderSettings, DEMO_PROFILE, findSubscriberPlan } from './demoSettings.js';
import { rideTodayAsPlanned } from './rideAsPlanned.js';

/** @import { Dependencies, User } from '../src/types.js' */

const SUBSCRIPTION_MS = 365 * DAY_MS;

// Returns the same services with their clock stopped in the daytime of a local date.
function freezeClockOn(dependencies, date, timeZone) {
  const noonUtc = new Date(`${date}T12:00:00Z`);
  const isNextDay = getLocalDate(noonUtc, timeZone) > date;
  const instant = isNextDay ? addMilliseconds(noonUtc, -12 * HOUR_MS) : noonUtc;
  return { ...dependencies, clock: { now: () => instant } };
}

function signUp({ pool, clock }, identity) {
  return openAuthSession(pool, identity, clock.now());
}

async function completeOnboarding(dependencies, { userId, raisedOn, settings }) {
  const createCommand = (fields) => ({ userId, commandId: randomUUID(), raisedOn, ...fields });
  await updateProfile(dependencies, createCommand({ profile: DEMO_PROFILE }));
  await startPlan(dependencies, createCommand({ settings }));
}

async function createFreeRider(dependencies, identity) {
  const today = getLocalDate(dependencies.clock.now(), identity.timeZone);
  const session = await signUp(dependencies, identity);
  const settings = buildFreeRiderSettings(today);
  await completeOnboarding(dependencies, { userId: session.user.id, raisedOn: today, settings });
  return session;
}

async function createSubscriber(dependencies, identity) {
  const now = dependencies.clock.now();
  const today = getLocalDate(now, identity.timeZone);
  const { startDate, settings } = findSubscriberPlan(today);

  const firstDay = freezeClockOn(dependencies, startDate, identity.timeZone);
  const session = await signUp(firstDay, identity);
  const userId = session.user.id;
  const expiresAt = addMilliseconds(now, SUBSCRIPTION_MS);
  await saveSubscription(dependencies.pool, userId, { kind: 'active', expiresAt });
  await completeOnboarding(firstDay, { userId, raisedOn: startDate, settings });

  for (let dayIndex = 0; dayIndex < countDaysBetween(startDate, today); dayIndex += 1) {
    const date = addDays(startDate, dayIndex);
    await rideTodayAsPlanned(freezeClockOn(dependencies, date, identity.timeZone), userId);
  }
  return session;
}

export const DEMO_RIDERS = [
  { key: 'new', label: 'New rider', email: 'new@example.com', create: signUp },
  { key: 'free', label: 'Free rider', email: 'free@example.com', create: createFreeRider },
  {
    key: 'subscriber',
    label: 'Subscriber in mid-plan',
    email: 'subscriber@example.com',
    create: createSubscriber,
  },
];

/**
 * Deletes a demo rider, creates it again through the real services, and signs it in.
 *
 * @param {Dependencies} dependencies
 * @param {string} key The key of one of `DEMO_RIDERS`.
 * @param {string} timeZone
 * @returns {Promise<{ token: string, user: User }>}
 */
export async function recreateDemoRider(dependencies, key, timeZone) {
  const { email, create } = DEMO_RIDERS.find((rider) => rider.key === key);
  await dependencies.pool.query('DELETE FROM users WHERE email = $1', [email]);
  const { token, user } = await create(dependencies, { email, timeZone, units: 'metric' });
  return { token, user: (await getRiderState(dependencies, user.id)).user };
}

/**
 * Creates the demo riders that do not exist, and leaves the others as they are.
 *
 * @param {Dependencies} dependencies
 * @param {string} timeZone
 * @returns {Promise<void>}
 */
export async function createMissingDemoRiders(dependencies, timeZone) {
  for (const { key, email } of DEMO_RIDERS) {
    const { rowCount } = await dependencies.pool.query('SELECT FROM users WHERE email = $1', [
      email,
    ]);
    if (rowCount === 0) await recreateDemoRider(dependencies, key, timeZone);
  }
}
