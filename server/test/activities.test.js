import { describe, expect, test } from 'vitest';
import { rideTodayAsPlanned } from '../dev/rideAsPlanned.js';
import { runDailyCheck } from '../src/services/dailyCheck.js';
import { DAY_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { createRide, createRideForSession, findSession, SETTINGS } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function onboardAndRideTuesday() {
  const rider = await onboardRider(server);
  server.clock.setDate('2027-03-02');
  const ride = createRideForSession(findSession(rider.plan, '2027-03-02'));
  await rider.phone.saveActivity(ride).expect(200);
  return { ...rider, ride };
}

async function onboardWithMergedRide() {
  const { phone } = await onboardRider(server);
  await phone.saveActivity(createRide({ id: 'stored', normPowerW: null })).expect(200);
  await phone
    .saveActivity(createRide({ id: 'merged', start: '2027-03-01T09:00:30+01:00' }))
    .expect(200);
  return phone;
}

describe('saving an activity', () => {
  test("computes its load from the rider's FTP", async () => {
    const { phone } = await onboardRider(server);

    const { body } = await phone.saveActivity(createRide({ durationS: 3600, normPowerW: 200 }));

    expect(body.activities[0].tss).toBeCloseTo((200 / 250) ** 2 * 100);
  });

  test('marks its session done without a new version', async () => {
    const { phone, plan } = await onboardAndRideTuesday();

    const state = await phone.getState();

    expect(findSession(state.plan, '2027-03-02').status).toBe('done');
    expect(state.plan.version).toBe(plan.version);
  });

  test('replaces the activity with the same id', async () => {
    const { phone } = await onboardRider(server);
    await phone.saveActivity(createRide({ id: 'edited' }));
    const start = '2027-02-20T08:00:00Z';

    const { body } = await phone.saveActivity(createRide({ id: 'edited', start }));

    expect(body.activities).toMatchObject([{ id: 'edited', date: '2027-02-20' }]);
  });

  test('is refused for a start in the future', async () => {
    const { phone } = await onboardRider(server);

    const response = await phone.saveActivity(createRide({ start: '2027-03-01T13:00:00Z' }));

    expectError(response, 422, 'activityInFuture');
  });

  test('tolerates a phone clock that is a few minutes fast', async () => {
    const { phone } = await onboardRider(server);

    await phone.saveActivity(createRide({ start: '2027-03-01T12:05:00Z' })).expect(200);
  });

  test('works before the rider has a plan', async () => {
    const phone = await signInPhone(server);
    await phone.saveActivity(createRide({ id: 'early' })).expect(200);

    const { body } = await phone.createPlan(SETTINGS);

    expect(body.activities).toMatchObject([{ id: 'early' }]);
  });
});

describe('the activity list', () => {
  test('is sorted by start, then by id', async () => {
    const { phone } = await onboardRider(server);
    await phone.saveActivity(createRide({ id: 'a', durationS: 600 }));
    await phone.saveActivity(createRide({ id: 'B', durationS: 1200 }));

    const { body } = await phone.saveActivity(
      createRide({ id: 'c', start: '2027-03-01T09:00:00+03:00' }),
    );

    expect(body.activities.map(({ id }) => id)).toEqual(['c', 'B', 'a']);
  });

  test("omits rides before the plan's history", async () => {
    const { phone } = await onboardRider(server);

    const { body } = await phone.saveActivity(createRide({ start: '2020-01-01T08:00:00Z' }));

    expect(body.activities).toEqual([]);
  });
});

describe('a duplicate', () => {
  test('is merged into the stored activity, which keeps its id', async () => {
    const phone = await onboardWithMergedRide();

    expect((await phone.getState()).activities).toMatchObject([{ id: 'stored', normPowerW: 200 }]);
  });

  test('is merged when both arrive at the same moment', async () => {
    const { phone } = await onboardRider(server);

    await Promise.all([phone.saveActivity(createRide()), phone.saveActivity(createRide())]);

    expect((await phone.getState()).activities).toHaveLength(1);
  });

  test('is merged across midnight', async () => {
    const { phone } = await onboardRider(server);
    await phone.saveActivity(createRide({ start: '2027-03-01T00:00:10Z' }));

    const { body } = await phone.saveActivity(createRide({ start: '2027-02-28T23:59:50Z' }));

    expect(body.activities).toHaveLength(1);
  });

  test.each(['stored', 'merged'])('can be saved again under the %s id', async (id) => {
    const phone = await onboardWithMergedRide();

    const { body } = await phone.saveActivity(createRide({ id })).expect(200);

    expect(body.activities).toMatchObject([{ id: 'stored' }]);
  });

  test.each(['stored', 'merged'])('can be deleted by the %s id', async (id) => {
    const phone = await onboardWithMergedRide();

    const { body } = await phone.deleteActivity(id).expect(200);

    expect(body.activities).toEqual([]);
  });
});

describe('deleting an activity', () => {
  test('makes its session planned again', async () => {
    const { phone, ride } = await onboardAndRideTuesday();

    const { body } = await phone.deleteActivity(ride.id).expect(200);

    expect(findSession(body.plan, '2027-03-02').status).toBe('planned');
  });

  test('changes nothing for an unknown id', async () => {
    const { phone } = await onboardAndRideTuesday();

    await phone.deleteActivity('unknown').expect(200, await phone.getState());
  });
});

test('a Thursday evening ride in Los Angeles, imported twice on Friday, reverses the miss', async () => {
  server.clock.setInstant('2027-03-01T12:00:00-08:00');
  const { phone, plan } = await onboardRider(server, { timeZone: 'America/Los_Angeles' });
  for (let dayCount = 0; dayCount < 10; dayCount += 1) {
    await rideTodayAsPlanned(server.dependencies, phone.userId);
    server.clock.advance(DAY_MS);
  }
  server.clock.setInstant('2027-03-12T08:00:00-08:00');
  await runDailyCheck(server.dependencies);
  const thursday = findSession(plan, '2027-03-11');
  expect(findSession((await phone.getState()).plan, '2027-03-12').kind).toBe(thursday.kind);

  const ride = { durationS: thursday.durationS, normPowerW: 220 };
  await phone.saveActivity(
    createRide({ ...ride, source: 'bikeComputerA', start: '2027-03-11T19:30:00-08:00' }),
  );
  const { body } = await phone.saveActivity(
    createRide({ ...ride, source: 'analysisSite', start: '2027-03-12T03:30:20Z' }),
  );

  expect(body.activities.filter(({ date }) => date >= '2027-03-11')).toMatchObject([
    { date: '2027-03-11' },
  ]);
  expect(findSession(body.plan, '2027-03-11').status).toBe('done');
  expect(findSession(body.plan, '2027-03-12')).toEqual(findSession(plan, '2027-03-12'));
});
