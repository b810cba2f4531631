import { addDays } from '@peakward/training';
import { openAuthSession } from '../src/services/authSessions.js';
import { getLocalDate } from '../src/time.js';
import { addDemoCourse } from './demoCourse.js';
import { importDemoRaces } from './demoRaces.js';
import { recordPlannedRides, recordUnplannedRides } from './demoRides.js';
import { createRunner } from './demoRunner.js';
import {
  buildFreeRiderSettings,
  DEMO_PROFILE,
  findSubscriberSettings,
  getSubscriberStartDate,
} from './demoSettings.js';
import { createRiderActions } from './riderActions.js';
import { SIMULATED_HEART_RATES } from './rides/simulateRide.js';

/** @import { Dependencies, User } from '../src/types.js' */

const FREE_HISTORY_DAY_COUNT = 28;
const SUBSCRIBER_PROFILE = { ...DEMO_PROFILE, ...SIMULATED_HEART_RATES, strengthTable: 'men' };

/** The subscriber's FTP in each six-week period before the plan. */
const EARLIER_FTPS_W = [228, 236, 243];
const FTP_PERIOD_DAY_COUNT = 42;

function signIn({ pool, clock }, identity) {
  return openAuthSession(pool, identity, clock.now());
}

async function createFreeRider(dependencies, identity) {
  const { timeZone } = identity;
  const today = getLocalDate(dependencies.clock.now(), timeZone);
  const rider = await createRiderActions(dependencies, identity, today);
  await rider.saveProfile(today, DEMO_PROFILE);
  // Yesterday stays free, so that no hard ride displaces today's session.
  const period = {
    firstDate: addDays(today, -FREE_HISTORY_DAY_COUNT),
    endDate: addDays(today, -1),
  };
  await rider.importRides(
    today,
    recordUnplannedRides({ ...period, timeZone, ftpW: DEMO_PROFILE.ftpW }),
  );
  const startingPoint = await rider.getStartingPoint(today);
  await rider.startPlan(today, { ...buildFreeRiderSettings(today), ...startingPoint });
}

async function createSubscriber(dependencies, identity) {
  const { timeZone } = identity;
  const today = getLocalDate(dependencies.clock.now(), timeZone);
  const startDate = getSubscriberStartDate(today);
  const signUpDate = addDays(startDate, -EARLIER_FTPS_W.length * FTP_PERIOD_DAY_COUNT);
  const rider = await createRiderActions(dependencies, identity, signUpDate);
  await rider.startSubscription();

  for (const [index, ftpW] of EARLIER_FTPS_W.entries()) {
    const firstDate = addDays(signUpDate, index * FTP_PERIOD_DAY_COUNT);
    const endDate = addDays(firstDate, FTP_PERIOD_DAY_COUNT);
    await rider.saveProfile(firstDate, { ...SUBSCRIBER_PROFILE, ftpW });
    await rider.importRides(endDate, recordUnplannedRides({ firstDate, endDate, timeZone, ftpW }));
  }

  await rider.saveProfile(startDate, SUBSCRIBER_PROFILE);
  const settings = findSubscriberSettings(today, await rider.getStartingPoint(startDate));
  settings.goalEvent = await addDemoCourse(dependencies, rider.userId, settings.goalEvent);
  const { plan } = await rider.startPlan(startDate, settings);
  await rider.importRides(
    today,
    recordPlannedRides(plan, { today, timeZone, ftpW: DEMO_PROFILE.ftpW }),
  );
  const { userId } = rider;
  await importDemoRaces(dependencies, {
    userId,
    planStartDate: startDate,
    ftpW: EARLIER_FTPS_W.at(-1),
  });
}

export const DEMO_RIDERS = [
  { key: 'new', label: 'New rider', email: 'new@example.com', create: signIn },
  { key: 'free', label: 'Free rider', email: 'free@example.com', create: createFreeRider },
  {
    key: 'subscriber',
    label: 'Subscriber in mid-plan',
    email: 'subscriber@example.com',
    create: createSubscriber,
  },
  {
    key: 'runner',
    label: 'Runner in mid-plan',
    email: 'runner@example.com',
    create: createRunner,
  },
];

const getDemoRider = (key) => DEMO_RIDERS.find((rider) => rider.key === key);

const buildIdentity = (key, timeZone) => ({
  email: getDemoRider(key).email,
  timeZone,
  units: 'metric',
});

/**
 * Signs a demo rider in with the data that it has.
 *
 * @param {Dependencies} dependencies
 * @param {string} key The key of one of `DEMO_RIDERS`.
 * @param {string} timeZone
 * @returns {Promise<{ token: string, user: User }>}
 */
export function signInDemoRider(dependencies, key, timeZone) {
  return signIn(dependencies, buildIdentity(key, timeZone));
}

/**
 * Deletes a demo rider, creates it again through the real services, and signs it in.
 *
 * @param {Dependencies} dependencies
 * @param {string} key The key of one of `DEMO_RIDERS`.
 * @param {string} timeZone
 * @returns {Promise<{ token: string, user: User }>}
 */
export async function recreateDemoRider(dependencies, key, timeZone) {
  const identity = buildIdentity(key, timeZone);
  await dependencies.pool.query('DELETE FROM users WHERE email = $1', [identity.email]);
  await getDemoRider(key).create(dependencies, identity);
  return signIn(dependencies, identity);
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
