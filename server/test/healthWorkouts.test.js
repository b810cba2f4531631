import { expect, test } from 'vitest';
import { createRide, PLAN_START_DATE } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const WORKOUT = {
  externalId: 'workout-1',
  sport: 'run',
  start: `${PLAN_START_DATE}T08:00:00Z`,
  durationS: 3600,
  elapsedS: 3700,
  distanceM: 10_000,
  hrAvg: 150,
};

const onboardFreePhone = async (email) =>
  (await onboardRider(server, { isFree: true, email })).phone;
const importWorkouts = (phone, workouts) =>
  phone.request('post', '/v1/health-workouts').send({ workouts }).expect(204);

test('a free rider without recovery imports a run, once', async () => {
  const phone = await onboardFreePhone();

  await importWorkouts(phone, [WORKOUT]);
  await importWorkouts(phone, [WORKOUT]);

  expect(await phone.listActivities()).toMatchObject([
    { source: 'health', sport: 'run', distanceM: 10_000 },
  ]);
});

test('a ride that the app recorded is merged and keeps its power', async () => {
  const phone = await onboardFreePhone();
  await phone.saveActivity(createRide()).expect(200);

  await importWorkouts(phone, [
    { ...WORKOUT, sport: 'cycle', start: `${PLAN_START_DATE}T08:00:40Z` },
  ]);

  expect(await phone.listActivities()).toMatchObject([{ normPowerW: 200, hrAvg: 150 }]);
});

test('a deleted workout does not come back', async () => {
  const phone = await onboardFreePhone();
  await importWorkouts(phone, [WORKOUT]);
  await phone.deleteActivity((await phone.listActivities())[0].id).expect(200);

  await importWorkouts(phone, [WORKOUT]);

  expect(await phone.listActivities()).toEqual([]);
});

test('a workout of a few seconds does not block the others', async () => {
  const phone = await onboardFreePhone();

  await importWorkouts(phone, [{ ...WORKOUT, externalId: 'aborted', durationS: 5 }, WORKOUT]);

  expect(await phone.listActivities()).toMatchObject([{ durationS: 3600 }]);
});

test('another rider does not get the workout', async () => {
  await importWorkouts(await onboardFreePhone(), [WORKOUT]);

  expect(await (await onboardFreePhone('other@example.com')).listActivities()).toEqual([]);
});
