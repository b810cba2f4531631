import polyline from '@mapbox/polyline';
import { addDays } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { importActivities } from '../src/services/recordedActivities.js';
import { expectError } from './support/assertions.js';
import {
  createRide,
  createRideForSession,
  createSamples,
  findSession,
  SETTINGS,
} from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { createFitFile } from './support/uploads.js';

const server = setUpTestServer();

describe('the history', () => {
  async function signInWithDailyRides(rideCount) {
    const phone = await signInPhone(server);
    const rides = Array.from({ length: rideCount }, (_, index) =>
      createRide({ start: `${addDays('2027-02-28', -index)}T08:00:00Z` }),
    );
    await importActivities(server.dependencies, phone.userId, rides);
    return phone;
  }

  test('is empty for a new rider', async () => {
    const phone = await signInPhone(server);

    expect(await phone.getBody('/v1/activities')).toEqual({ activities: [], nextBeforeDate: null });
  });

  test('extends a page of 40 rides back to a Monday', async () => {
    const phone = await signInWithDailyRides(50);

    const { activities, nextBeforeDate } = await phone.getBody('/v1/activities');

    expect([activities[0].date, activities.at(-1).date]).toEqual(['2027-02-28', '2027-01-18']);
    expect(nextBeforeDate).toBe('2027-01-18');
  });

  test('ends with the page of the oldest ride', async () => {
    const phone = await signInWithDailyRides(50);

    const page = await phone.getBody('/v1/activities', { beforeDate: '2027-01-18' });

    expect(page.activities).toHaveLength(50 - 6 * 7);
    expect(page.nextBeforeDate).toBeNull();
  });
});

describe('a ride saved with samples', () => {
  async function onboardWithRide(samples = createSamples({ heartRateBpm: 150 })) {
    const { phone } = await onboardRider(server);
    const ride = createRide({ id: 'ride', durationS: 600, normPowerW: 400 });
    await phone.saveActivity(ride, { samples }).expect(200);
    return phone;
  }

  test('takes its figures from them', async () => {
    const { activity } = await (await onboardWithRide()).getActivity('ride');

    expect(activity).toMatchObject({ durationS: 3600, normPowerW: 200, hrAvg: 150, tss: 64 });
  });

  test('has a series of 300 points', async () => {
    const { series } = await (await onboardWithRide()).getActivity('ride');

    expect(series).toMatchObject({ stepS: 12, powerW: new Array(300).fill(200) });
  });

  test('has its time in the zones of the FTP of its date', async () => {
    const phone = await onboardWithRide();
    server.clock.setDate('2027-03-02');
    await phone.updateProfile({ ftpW: 400 });

    expect((await phone.getActivity('ride')).zones.powerS).toEqual([0, 0, 3600, 0, 0, 0, 0]);
  });

  test('holds a personal best only for the durations that no other ride beats', async () => {
    const phone = await onboardWithRide();
    const samples = createSamples({ durationS: 120, powerW: 400 });
    await phone.saveActivity(createRide({ start: '2027-02-20T08:00:00Z' }), { samples });

    expect((await phone.getActivity('ride')).bests).toEqual([
      { durationS: 5, powerW: 200, isPersonalBest: false },
      { durationS: 60, powerW: 200, isPersonalBest: false },
      { durationS: 300, powerW: 200, isPersonalBest: true },
      { durationS: 1200, powerW: 200, isPersonalBest: true },
    ]);
  });

  test('keeps them when it is saved again without them', async () => {
    const phone = await onboardWithRide();

    await phone.saveActivity(createRide({ id: 'ride', name: 'Renamed' })).expect(200);

    const { activity, summary } = await phone.getActivity('ride');
    expect(activity).toMatchObject({ name: 'Renamed', hasSamples: true });
    expect(summary.avgPowerW).toBe(200);
  });

  test('may last 48 hours', async () => {
    const durationS = 48 * 3600;

    const phone = await onboardWithRide(createSamples({ durationS, heartRateBpm: 120 }));

    expect((await phone.getActivity('ride')).activity.durationS).toBe(durationS);
  });

  test.each([
    ['channels of different lengths', { cadenceRpm: new Array(100).fill(90) }],
    ['a pause after the last sample', { resumeIndexes: [3600] }],
    ['no channel', { powerW: null }],
  ])('is refused with %s', async (_name, fields) => {
    const phone = await signInPhone(server);

    const samples = { ...createSamples(), ...fields };

    expectError(await phone.saveActivity(createRide(), { samples }), 400, 'invalidRequest');
  });
});

describe("a ride's detail", () => {
  test('has no charts without samples', async () => {
    const phone = await signInPhone(server);
    await phone.saveActivity(createRide({ id: 'ride' }));

    expect(await phone.getActivity('ride')).toMatchObject({
      summary: null,
      series: null,
      zones: { powerS: null, heartRateS: null },
      route: null,
      bests: [],
      session: null,
    });
  });

  test('has the route of its file', async () => {
    const phone = await signInPhone(server);
    const latitude = new Array(3600).fill(54.3).fill(54.4, 1800);
    const longitude = new Array(3600).fill(-2.7);
    const samples = { ...createSamples(), latitude, longitude };
    const { results } = await phone.importFile(createFitFile({ samples }));

    const { route } = await phone.getActivity(results[0].activity.id);

    expect(polyline.decode(route)[0]).toEqual([54.3, -2.7]);
  });

  test('has the session that it completed in an earlier plan', async () => {
    const { phone, plan } = await onboardRider(server);
    server.clock.setDate('2027-03-02');
    const session = findSession(plan, '2027-03-02');
    const ride = createRideForSession(session);
    await phone.saveActivity(ride);
    server.clock.setDate('2027-03-03');
    await phone.createPlan(SETTINGS).expect(200);

    expect((await phone.getActivity(ride.id)).session).toEqual({ ...session, status: 'done' });
  });

  test('is gone after the ride is deleted', async () => {
    const phone = await signInPhone(server);
    await phone.saveActivity(createRide({ id: 'ride' }), { samples: createSamples() });

    await phone.deleteActivity('ride');

    expectError(await phone.request('get', '/v1/activities/ride'), 404, 'notFound');
  });
});
