import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { listFakeRaceResults } from '../dev/providers/fakeData.js';
import { expectError } from './support/assertions.js';
import { createRide, createSamples, PLAN_START_DATE, SETTINGS } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const PROVIDER_ID = 'racingPlatform';
const [RESULT] = listFakeRaceResults(PROVIDER_ID, PLAN_START_DATE);
const ENTRY = {
  name: 'Club crit',
  start: '2027-03-02T08:00:00Z',
  type: 'race',
  profile: 'punchy',
  category: null,
  externalEventId: null,
};

const createAddTrigger = (entry) => ({
  type: 'addRace',
  race: { id: 'entry-1', date: '2027-03-02', durationS: 3600, entry },
});
const listRaces = async (phone) => (await phone.getBody('/v1/races')).races;
const getAnalysis = (phone, id) => phone.getBody(`/v1/activities/${id}/race-analysis`);
const markRace = (phone, id, isRace) =>
  phone
    .request('post', `/v1/activities/${id}/race-mark`)
    .send({ commandId: randomUUID(), raisedOn: PLAN_START_DATE, isRace });

async function onboardWithRide(overrides) {
  const { phone } = await onboardRider(server);
  await phone
    .saveActivity(createRide({ id: 'ride', ...overrides }), { samples: createSamples() })
    .expect(200);
  return phone;
}

async function onboardLinked(results = [RESULT]) {
  const { phone } = await onboardRider(server);
  vi.spyOn(server.providers[PROVIDER_ID], 'listRaceResults').mockResolvedValue(results);
  await phone.linkProvider(PROVIDER_ID);
  await server.runJobs();
  return phone;
}

async function syncResults(phone, results) {
  server.providers[PROVIDER_ID].listRaceResults.mockResolvedValue(results);
  await phone.syncConnection(PROVIDER_ID).expect(200);
  await server.runJobs();
}

describe('a race entry', () => {
  async function ridePlannedRace() {
    const { phone, planId } = await onboardRider(server);
    await phone.sendTrigger(planId, createAddTrigger(ENTRY)).expect(200);
    server.clock.setDate('2027-03-02');
    await phone.saveActivity(createRide({ id: 'ride', start: ENTRY.start, normPowerW: 240 }));
    return phone;
  }

  test('is stored with the plan', async () => {
    const { phone, planId } = await onboardRider(server);

    await phone.sendTrigger(planId, createAddTrigger(ENTRY)).expect(200);

    const { plan } = await phone.getState();
    expect(plan.sessions.filter(({ raceEntryId }) => raceEntryId)).toMatchObject([
      { kind: 'warmup', raceEntry: ENTRY },
      { kind: 'race', raceEntry: ENTRY, replacedSessionId: expect.any(String) },
    ]);
  });

  test('is refused without a name', async () => {
    const { phone, planId } = await onboardRider(server);

    const response = await phone.sendTrigger(planId, createAddTrigger({ ...ENTRY, name: '' }));

    expectError(response, 400, 'invalidRequest');
  });

  test('makes the ride that completes it a race with its name', async () => {
    const phone = await ridePlannedRace();

    expect(await listRaces(phone)).toMatchObject([{ activityId: 'ride', name: 'Club crit' }]);
  });

  test('still does so after a new plan has started', async () => {
    const phone = await ridePlannedRace();
    server.clock.setDate('2027-03-04');

    await phone.createPlan(SETTINGS).expect(200);

    expect(await listRaces(phone)).toHaveLength(1);
  });
});

describe("a platform's result", () => {
  test('makes its ride a race', async () => {
    const phone = await onboardLinked();

    expect(await listRaces(phone)).toMatchObject([
      { name: 'Lunch Sprint League', placing: { position: 4, finisherCount: 31 } },
    ]);
  });

  test('gives the analysis its surges and percentile', async () => {
    const phone = await onboardLinked();
    const [{ activityId }] = await listRaces(phone);

    expect(await getAnalysis(phone, activityId)).toMatchObject({
      surges: [{ isAnswered: true }, { isAnswered: true }],
      fieldPercentile: 90,
    });
  });

  test('is attached when it is published after the ride', async () => {
    const phone = await onboardLinked([]);

    await syncResults(phone, [RESULT]);

    expect(await listRaces(phone)).toHaveLength(1);
  });

  test('is replaced by its correction', async () => {
    const phone = await onboardLinked();

    await syncResults(phone, [{ ...RESULT, position: 3 }]);

    expect(await listRaces(phone)).toMatchObject([{ placing: { position: 3 } }]);
  });

  test('is skipped when invalid, and the sync succeeds', async () => {
    const phone = await onboardLinked([{ ...RESULT, position: 99 }]);

    expect(await listRaces(phone)).toEqual([]);
    expect((await phone.getConnection(PROVIDER_ID)).lastSyncAt).not.toBeNull();
  });

  test('does not come back for a ride that the rider deleted', async () => {
    const phone = await onboardLinked();
    await phone.deleteActivity((await listRaces(phone))[0].activityId).expect(200);

    await syncResults(phone, [RESULT]);

    expect(await listRaces(phone)).toEqual([]);
  });

  test("does not override the rider's word that it was no race", async () => {
    const phone = await onboardLinked();
    await markRace(phone, (await listRaces(phone))[0].activityId, false).expect(200);

    await syncResults(phone, [RESULT]);

    expect(await listRaces(phone)).toEqual([]);
  });
});

describe('a ride that the rider marks', () => {
  test('is listed as a race', async () => {
    const phone = await onboardWithRide();

    await markRace(phone, 'ride', true).expect(200);

    expect(await listRaces(phone)).toMatchObject([{ activityId: 'ride', placing: null }]);
  });

  test('has a tank and a sprint, but no number about the field', async () => {
    const phone = await onboardWithRide();

    expect(await getAnalysis(phone, 'ride')).toMatchObject({
      tank: { criticalPowerW: 250, isEstimated: true },
      sprint: { best5sW: 200 },
      surges: null,
      noSurgesCause: 'noField',
      fieldPercentile: null,
    });
  });

  test('cannot be a run', async () => {
    const phone = await onboardWithRide({ sport: 'run' });

    expectError(await markRace(phone, 'ride', true), 404, 'notFound');
  });
});

describe('another rider', () => {
  async function onboardTwoRiders() {
    await markRace(await onboardWithRide(), 'ride', true).expect(200);
    return (await onboardRider(server, { email: 'other@example.com' })).phone;
  }

  test('does not see the race', async () => {
    expect(await listRaces(await onboardTwoRiders())).toEqual([]);
  });

  test('cannot open its analysis', async () => {
    const phone = await onboardTwoRiders();

    expectError(await phone.request('get', '/v1/activities/ride/race-analysis'), 404, 'notFound');
  });

  test('cannot change its mark', async () => {
    expectError(await markRace(await onboardTwoRiders(), 'ride', false), 404, 'notFound');
  });
});

test.each(['/v1/race-calendar', '/v1/races', '/v1/activities/ride/race-analysis'])(
  '%s needs a subscription',
  async (path) => {
    const { phone } = await onboardRider(server, { isFree: true });

    expectError(await phone.request('get', path), 402, 'subscriptionRequired');
  },
);
