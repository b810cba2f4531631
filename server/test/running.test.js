import { Decoder, Stream } from '@garmin/fitsdk';
import { describe, expect, test, vi } from 'vitest';
import { expectError } from './support/assertions.js';
import { createRide, findSession, SETTINGS } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const TUESDAY = '2027-03-02';
const RUNNING_SETTINGS = {
  sport: 'run',
  thresholdPaceSPerKm: 294,
  hoursPerWeek: 5,
  availableDays: [0, 2, 4, 5, 6],
  startFitness: 42,
  longestSessionS: 4800,
  goalEvent: { name: 'City Half', date: '2027-05-23', type: 'run', distanceM: 21_098 },
};

// Tuesday is 3 × 6 min at 98% of threshold speed, which is 5:00 a kilometre.
async function onboardRunner(profile = { thresholdPaceSPerKm: 294 }) {
  const phone = await signInPhone(server);
  await phone.startTrial().expect(200);
  await phone.updateProfile({ ftpW: 250, ...profile }).expect(200);
  const { planId, plan } = (await phone.createPlan(RUNNING_SETTINGS).expect(200)).body;
  return { phone, planId, session: findSession(plan, TUESDAY) };
}

const createRun = (date, fields) =>
  createRide({
    sport: 'run',
    start: `${date}T07:00:00Z`,
    normPowerW: null,
    distanceM: 10_000,
    ...fields,
  });

async function exportTuesday(format, profile) {
  const { phone, planId, session } = await onboardRunner(profile);
  const { body } = await phone.exportSession(planId, session.id, format).expect(200);
  return Buffer.from(body.base64, 'base64');
}

describe('the FIT file of a run', () => {
  const decodeTuesday = async (profile) =>
    new Decoder(Stream.fromBuffer(await exportTuesday('fit', profile))).read().messages;

  test('is a running workout', async () => {
    expect((await decodeTuesday()).workoutMesgs[0].sport).toBe('running');
  });

  test('has a speed range of 3% around the pace of an effort', async () => {
    const steps = (await decodeTuesday()).workoutStepMesgs;

    expect(steps.find(({ wktStepName }) => wktStepName === 'Effort')).toMatchObject({
      durationTime: 360,
      targetType: 'speed',
      customTargetSpeedLow: 3.233,
      customTargetSpeedHigh: 3.433,
    });
  });

  test('has no target between efforts', async () => {
    const steps = (await decodeTuesday()).workoutStepMesgs;

    expect(steps.find(({ intensity }) => intensity === 'recovery').targetType).toBe('open');
  });

  test('has no target at all without a threshold pace', async () => {
    const steps = (await decodeTuesday({ thresholdPaceSPerKm: null })).workoutStepMesgs;

    expect([...new Set(steps.map(({ targetType }) => targetType))]).toEqual(['open']);
  });
});

test('the ZWO file of a run is relative to 10 km speed', async () => {
  const xml = (await exportTuesday('zwo')).toString();

  expect(xml).toContain('<sportType>run</sportType>');
  expect(xml).toContain('<SteadyState Duration="360" Power="0.97" pace="2"/>');
});

describe('a run that was sent to a watch', () => {
  async function sendTuesday() {
    const { phone, planId, session } = await onboardRunner();
    const watch = server.providers.bikeComputerA;
    vi.spyOn(watch, 'listActivities').mockResolvedValue({ activities: [], nextCursor: null });
    await phone.linkProvider('bikeComputerA');
    await phone.sendSession(planId, session.id).expect(200);
    await server.runJobs();
    const getEffort = () =>
      watch.listSessions()[0].workout.steps.find(({ role }) => role === 'work');
    return { phone, getEffort };
  }

  test('has paces and no watts', async () => {
    const { getEffort } = await sendTuesday();

    expect(getEffort()).toMatchObject({ paceSPerKm: 300, powerW: null });
  });

  test('follows a new threshold pace', async () => {
    const { phone, getEffort } = await sendTuesday();

    await phone.updateProfile({ thresholdPaceSPerKm: 245 }).expect(200);
    await server.runJobs();

    expect(getEffort().paceSPerKm).toBe(250);
  });
});

test('the training history keeps runs and rides apart', async () => {
  const phone = await signInPhone(server);
  await phone.saveActivity(createRun('2027-02-20', { durationS: 3000 })).expect(200);
  await phone
    .saveActivity(createRide({ start: '2027-02-21T07:00:00Z', durationS: 7200 }))
    .expect(200);

  expect(await phone.getBody('/v1/training-history')).toMatchObject({
    history: { rideCount: 1, longestSessionS: 7200 },
    runHistory: { rideCount: 1, longestSessionS: 3000 },
  });
});

test("a runner's past fitness comes from runs alone", async () => {
  const { phone } = await onboardRunner();
  await phone.saveActivity(createRide({ start: '2027-02-10T07:00:00Z' })).expect(200);
  await phone.saveActivity(createRun('2027-02-20')).expect(200);

  const { pastDays } = await phone.getBody('/v1/progress');

  expect(pastDays.filter(({ tss }) => tss > 0).map(({ date }) => date)).toEqual(['2027-02-20']);
});

test('a next goal can change the sport', async () => {
  const { phone } = await onboardRider(server);

  await phone.createPlan(RUNNING_SETTINGS).expect(200);

  expect((await phone.getState()).plan.settings).toEqual(RUNNING_SETTINGS);
});

test('new settings cannot change the sport', async () => {
  const { phone, planId } = await onboardRunner();

  const response = await phone.sendTrigger(planId, { type: 'changeSettings', settings: SETTINGS });

  expectError(response, 422, 'invalidSettings');
});
