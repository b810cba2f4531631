import { describe, expect, test } from 'vitest';
import { createRide, createSamples, findSession, SETTINGS } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function signInWithTwoFtps() {
  const phone = await signInPhone(server);
  await phone.updateProfile({ ftpW: 200 });
  server.clock.setDate('2027-03-10');
  await phone.updateProfile({ ftpW: 250 });
  return phone;
}

function saveEffort(phone, date, powerW) {
  const samples = createSamples({ durationS: 1200, powerW });
  return phone.saveActivity(createRide({ start: `${date}T08:00:00Z` }), { samples }).expect(200);
}

describe('the FTP history', () => {
  test('has each change, oldest first', async () => {
    const phone = await signInWithTwoFtps();

    expect((await phone.getBody('/v1/ftp')).entries).toEqual([
      { date: '2027-03-01', ftpW: 200 },
      { date: '2027-03-10', ftpW: 250 },
    ]);
  });

  test("is in the rider state from the entry in force when the plan's history starts", async () => {
    const phone = await signInWithTwoFtps();
    server.clock.setDate('2027-04-10');
    await phone.updateProfile({ ftpW: 260 });

    const { body } = await phone.createPlan(SETTINGS).expect(200);

    expect(body.ftpEntries).toEqual([
      { date: '2027-03-10', ftpW: 250 },
      { date: '2027-04-10', ftpW: 260 },
    ]);
  });

  test('keeps the last change of a day', async () => {
    const phone = await signInPhone(server);
    await phone.updateProfile({ ftpW: 520 });
    await phone.updateProfile({ ftpW: 250 });

    expect((await phone.getBody('/v1/ftp')).entries).toEqual([{ date: '2027-03-01', ftpW: 250 }]);
  });

  test('has no entry for an unchanged value', async () => {
    const phone = await signInWithTwoFtps();
    server.clock.setDate('2027-03-11');

    await phone.updateProfile({ ftpW: 250, weightKg: 70 });

    expect((await phone.getBody('/v1/ftp')).entries).toHaveLength(2);
  });
});

describe("a ride's load", () => {
  test.each([
    ['2027-02-01', 100],
    ['2027-03-09', 100],
    ['2027-03-10', 64],
  ])('on %s uses the FTP of that date', async (date, expectedTss) => {
    const phone = await signInWithTwoFtps();

    await phone.saveActivity(createRide({ start: `${date}T08:00:00Z` }));

    expect(await phone.listActivities()).toMatchObject([{ tss: expectedTss }]);
  });

  test('stays when the FTP and the heart-rate values change on a later day', async () => {
    const { phone } = await onboardRider(server);
    await phone.saveActivity(createRide({ normPowerW: null, avgPowerW: 200, hrAvg: 150 }));
    server.clock.setDate('2027-03-02');

    await phone.updateProfile({ ftpW: 300, thresholdHr: 170 });

    expect(await phone.listActivities()).toMatchObject([{ tss: 64 }]);
  });

  test.each(['2027-03-01', '2020-03-01'])('of %s is measured by the first FTP', async (date) => {
    const phone = await signInPhone(server);
    await phone.saveActivity(createRide({ start: `${date}T08:00:00Z` }), {
      samples: createSamples(),
    });

    await phone.updateProfile({ ftpW: 250 });

    expect(await phone.listActivities()).toMatchObject([
      { tss: 64, isLoadEstimated: false, hasSamples: true },
    ]);
  });

  test('comes from heart rate once the heart-rate values arrive', async () => {
    const phone = await signInPhone(server);
    await phone.saveActivity(createRide({ normPowerW: null, hrAvg: 145 }));

    await phone.updateProfile({ restingHr: 50, maxHr: 190, thresholdHr: 170 });

    expect(await phone.listActivities()).toMatchObject([{ tss: 56.2, loadMethod: 'heartRate' }]);
  });

  test('comes from pace once the threshold pace arrives', async () => {
    const phone = await signInPhone(server);
    await phone.saveActivity(createRide({ sport: 'run', durationS: 1800, distanceM: 6000 }));

    await phone.updateProfile({ thresholdPaceSPerKm: 270 });

    expect(await phone.listActivities()).toMatchObject([{ tss: 40.5, loadMethod: 'pace' }]);
  });

  test('reopens its session when the first FTP shows that it was too easy', async () => {
    const phone = await signInPhone(server);
    await phone.createPlan(SETTINGS);
    server.clock.setDate('2027-03-02');
    const saved = await phone.saveActivity(
      createRide({ start: '2027-03-02T08:00:00Z', normPowerW: 100 }),
    );
    expect(findSession(saved.body.plan, '2027-03-02').status).toBe('done');

    const { body } = await phone.updateProfile({ ftpW: 250 });

    expect(findSession(body.plan, '2027-03-02').status).toBe('planned');
  });
});

describe('an FTP that is overwritten on its own date', () => {
  test('recalculates the measured rides that used it', async () => {
    const phone = await signInPhone(server);
    await phone.saveActivity(createRide({ start: '2027-02-01T08:00:00Z' }), {
      samples: createSamples(),
    });
    await phone.updateProfile({ ftpW: 150 });

    await phone.updateProfile({ ftpW: 250 });

    expect(await phone.listActivities()).toMatchObject([{ tss: 64, ftpW: 250, rideType: 'easy' }]);
  });

  test('leaves the rides of an earlier entry with the same value', async () => {
    const phone = await signInWithTwoFtps();
    await phone.saveActivity(createRide({ start: '2027-03-05T08:00:00Z' }));
    await phone.updateProfile({ ftpW: 200 });

    await phone.updateProfile({ ftpW: 260 });

    expect(await phone.listActivities()).toMatchObject([{ tss: 100, ftpW: 200 }]);
  });

  test('reopens a session that only the wrong value completed', async () => {
    const { phone } = await onboardRider(server);
    server.clock.setDate('2027-03-02');
    await phone.updateProfile({ ftpW: 110 });
    const saved = await phone.saveActivity(
      createRide({ start: '2027-03-02T08:00:00Z', normPowerW: 100 }),
    );
    expect(findSession(saved.body.plan, '2027-03-02').status).toBe('done');

    const { body } = await phone.updateProfile({ ftpW: 260 });

    expect(findSession(body.plan, '2027-03-02').status).toBe('planned');
  });
});

describe('the FTP estimate', () => {
  test('is 95% of the best 20 minutes, and is not applied', async () => {
    const { phone } = await onboardRider(server);

    const { body } = await saveEffort(phone, '2027-02-20', 272);

    expect((await phone.getBody('/v1/ftp')).estimate).toMatchObject({ ftpW: 258 });
    expect(body.user.ftpW).toBe(250);
  });

  test.each(['2027-03-01', '2027-03-02'])(
    'leaves a ride of %s when it is confirmed that day',
    async (date) => {
      const { phone } = await onboardRider(server);
      server.clock.setDate(date);
      const saved = await saveEffort(phone, date, 272);

      const { body } = await phone.updateProfile({ ftpW: 258 });

      expect(body.activities).toEqual(saved.body.activities);
    },
  );

  test('is gone once it is confirmed', async () => {
    const { phone } = await onboardRider(server);
    await saveEffort(phone, '2027-02-20', 272);

    await phone.updateProfile({ ftpW: 258 });

    expect((await phone.getBody('/v1/ftp')).estimate).toBeNull();
  });

  test.each([
    ['2027-03-08', null],
    ['2027-03-29', expect.objectContaining({ ftpW: 228 })],
  ])('is lower only after a long break (next ride on %s)', async (date, expected) => {
    const phone = await signInPhone(server);
    await phone.updateProfile({ ftpW: 250 });
    await saveEffort(phone, '2027-03-01', 200);
    server.clock.setDate(date);

    await saveEffort(phone, date, 240);

    expect((await phone.getBody('/v1/ftp')).estimate).toEqual(expected);
  });
});
