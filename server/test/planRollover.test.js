import { addDays } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { runDailyCheck } from '../src/services/dailyCheck.js';
import {
  createRide,
  createRideForSession,
  createSkipTrigger,
  findSession,
  SETTINGS,
} from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { readZipFile } from './support/uploads.js';

const FIRST_RIDE_DATE = '2027-03-02';

/** The Monday after the goal, and the Monday 26 weeks later. */
const FIRST_RETAINED_DATE = '2027-05-24';
const ROLLOVER_DATE = '2027-11-22';
const DAY_BEFORE_ROLLOVER = '2027-11-21';
const NEXT_RIDE_DATE = '2027-11-23';

const server = setUpTestServer();

async function runDailyCheckOn(phone, date) {
  server.clock.setDate(date);
  await runDailyCheck(server.dependencies);
  return phone.getState();
}

// The rider rides the first session, and is seen often enough for the sign-in to last.
async function onboardBeforeRollover({ isFree = false, prepare } = {}) {
  const rider = await onboardRider(server, { isFree });
  const { phone, plan } = rider;
  if (!isFree) {
    await phone.verifyPurchase(server.dependencies.billingVerifier.sell('yearly')).expect(200);
  }
  server.clock.setDate(FIRST_RIDE_DATE);
  const ride = createRideForSession(findSession(plan, FIRST_RIDE_DATE));
  await phone.saveActivity(ride).expect(200);
  await prepare?.(rider);
  await runDailyCheckOn(phone, '2027-08-01');
  return { ...rider, ride, stateBefore: await runDailyCheckOn(phone, DAY_BEFORE_ROLLOVER) };
}

async function onboardAndRollOver(options) {
  const rider = await onboardBeforeRollover(options);
  return { ...rider, state: await runDailyCheckOn(rider.phone, ROLLOVER_DATE) };
}

async function listExportedSessionIds(phone) {
  const request = phone.request('get', '/v1/account/export').responseType('blob');
  const files = await readZipFile((await request.expect(200)).body);
  const periods = JSON.parse(files['data/retired_periods.json']).map(({ period }) => period);
  // The goal event is in the plan and in its first period.
  const { sessions } = JSON.parse(files['plan.json']);
  const laterSessions = sessions.filter(({ role }) => periods.length === 0 || role !== 'goalEvent');
  return [...periods.flatMap((period) => period.sessions), ...laterSessions].map(({ id }) => id);
}

describe('26 weeks after the goal', () => {
  test.each([
    ['a subscriber', false],
    ['a free rider', true],
  ])('the state of %s loses the season and its rides', async (_name, isFree) => {
    const { state, planId } = await onboardAndRollOver({ isFree });

    expect(state).toMatchObject({
      planId,
      plan: { startDate: FIRST_RETAINED_DATE },
      activities: [],
    });
    expect(state.plan.sessions[0].role).toBe('goalEvent');
  });

  test('the coming sessions stay as they were', async () => {
    const { state, stateBefore } = await onboardAndRollOver();

    const listFutureSessions = ({ plan }) =>
      plan.sessions.filter(({ date }) => date >= ROLLOVER_DATE);
    expect(listFutureSessions(state)).toEqual(listFutureSessions(stateBefore));
  });

  test('the rollover adds no version to the history', async () => {
    const { state, stateBefore } = await onboardAndRollOver();

    expect(state.plan.version).toBe(stateBefore.plan.version);
  });

  test('an old ride still names its session', async () => {
    const { phone, ride } = await onboardAndRollOver();

    const { session } = await phone.getActivity(ride.id);

    expect(session).toMatchObject({ id: ride.sessionId, status: 'done' });
  });

  test('an old race keeps its name', async () => {
    const start = '2027-03-04T08:00:00Z';
    const entry = { name: 'Club crit', start, type: 'race', profile: 'punchy' };
    async function rideRace({ phone, planId }) {
      const race = {
        id: 'entry-1',
        date: '2027-03-04',
        durationS: 3600,
        entry: { ...entry, category: null, externalEventId: null },
      };
      await phone.sendTrigger(planId, { type: 'addRace', race }).expect(200);
      server.clock.setDate(race.date);
      await phone.saveActivity(createRide({ start, normPowerW: 240 })).expect(200);
    }

    const { phone } = await onboardAndRollOver({ prepare: rideRace });

    expect((await phone.getBody('/v1/races')).races).toMatchObject([{ name: entry.name }]);
  });

  test('the export holds every session', async () => {
    const { phone, stateBefore } = await onboardAndRollOver();

    expect(await listExportedSessionIds(phone)).toEqual(
      stateBefore.plan.sessions.map(({ id }) => id),
    );
  });

  test("Progress gets the days before the plan's new start from the server", async () => {
    const { phone } = await onboardAndRollOver();

    const { pastDays } = await phone.getBody('/v1/progress');

    expect(pastDays.at(-1).date).toBe(addDays(FIRST_RETAINED_DATE, -1));
  });

  test('deleting an old ride leaves the plan as it is', async () => {
    const { phone, ride, state } = await onboardAndRollOver();

    const { body } = await phone.deleteActivity(ride.id).expect(200);

    expect(body.plan).toEqual(state.plan);
  });

  test('a ride in a retired week is stored, and leaves the plan as it is', async () => {
    const { phone, state } = await onboardAndRollOver();
    const ride = createRide({ start: '2027-05-18T08:00:00Z' });

    const { body } = await phone.saveActivity(ride).expect(200);

    expect(body).toMatchObject({ plan: state.plan, activities: [{ id: ride.id }] });
  });

  test('a change of the day before can be undone', async () => {
    const { phone, planId, stateBefore } = await onboardBeforeRollover();
    const skip = createSkipTrigger(stateBefore.plan, NEXT_RIDE_DATE);
    await phone.sendTrigger(planId, skip, { commandId: 'sunday-skip' }).expect(200);
    await runDailyCheckOn(phone, ROLLOVER_DATE);

    const undo = { type: 'restoreVersion', undoneCommandId: 'sunday-skip' };
    const { body } = await phone.sendTrigger(planId, undo).expect(200);

    expect(findSession(body.plan, NEXT_RIDE_DATE).status).toBe('planned');
  });

  test('the next goal gets a new plan', async () => {
    const { phone } = await onboardAndRollOver();
    const goalEvent = { ...SETTINGS.goalEvent, date: '2028-03-05' };

    const { body } = await phone.createPlan({ ...SETTINGS, goalEvent }).expect(200);

    expect(body.plan.previousGoalDate).toBe(SETTINGS.goalEvent.date);
  });
});

describe('a ride that was queued in a week that has been retired since', () => {
  async function sendQueuedRide() {
    const rider = await onboardAndRollOver();
    const session = findSession(rider.plan, '2027-03-04');
    const ride = createRideForSession(session);
    await rider.phone.saveActivity(ride, { raisedOn: session.date }).expect(200);
    return { ...rider, ride, state: await runDailyCheckOn(rider.phone, ROLLOVER_DATE) };
  }

  test('completes its session', async () => {
    const { phone, ride } = await sendQueuedRide();

    expect((await phone.getActivity(ride.id)).session.id).toBe(ride.sessionId);
  });

  test('is retired by the next daily check', async () => {
    const { state } = await sendQueuedRide();

    expect(state).toMatchObject({ plan: { startDate: FIRST_RETAINED_DATE }, activities: [] });
  });

  test('doubles no session in the export', async () => {
    const ids = await listExportedSessionIds((await sendQueuedRide()).phone);

    expect(ids).toEqual([...new Set(ids)]);
  });
});

test('a plan that has grown since the goal shrinks in one daily check', async () => {
  const { phone } = await onboardBeforeRollover();

  expect((await runDailyCheckOn(phone, '2028-04-04')).plan.startDate).toBe('2027-10-04');
});
