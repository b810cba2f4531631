import { describe, expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import { createRide, createSamples } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function saveRide(phone, date, { sport = 'cycle', ...values } = {}) {
  const ride = createRide({ id: date, sport, start: `${date}T08:00:00Z` });
  return phone.saveActivity(ride, { samples: createSamples(values) }).expect(200);
}

describe('the training history', () => {
  test('is null without rides', async () => {
    const phone = await signInPhone(server);

    expect(await phone.getBody('/v1/training-history')).toEqual({
      history: null,
      runHistory: null,
      ftpEstimateW: null,
    });
  });

  test('gives a starting point and an FTP before any plan', async () => {
    const phone = await signInPhone(server);
    await saveRide(phone, '2027-02-20', { durationS: 7200 });
    await saveRide(phone, '2027-02-25', { durationS: 1200, powerW: 272 });

    expect(await phone.getBody('/v1/training-history')).toMatchObject({
      history: { rideCount: 2, longestSessionS: 7200 },
      ftpEstimateW: 258,
    });
  });
});

describe('progress', () => {
  test('needs a subscription', async () => {
    const { phone } = await onboardRider(server, { isFree: true });

    expectError(await phone.request('get', '/v1/progress'), 402, 'subscriptionRequired');
  });

  test('has the days of the last year up to the day before the plan', async () => {
    const { phone } = await onboardRider(server);
    await saveRide(phone, '2025-01-01');

    const { pastDays } = await phone.getBody('/v1/progress');

    expect([pastDays[0].date, pastDays.at(-1).date]).toEqual(['2026-03-02', '2027-02-28']);
  });

  test('leaves rides older than 90 days out of the recent curve only', async () => {
    const { phone } = await onboardRider(server);
    await saveRide(phone, '2026-12-01', { powerW: 300 });
    await saveRide(phone, '2026-12-02', { powerW: 200 });

    const { recentCurve, allTimeCurve } = await phone.getBody('/v1/progress');

    expect(recentCurve[0]).toMatchObject({ powerW: 200, activityId: '2026-12-02' });
    expect(allTimeCurve[0]).toMatchObject({ powerW: 300, activityId: '2026-12-01' });
  });

  test("summarizes only the rides before the plan, as of the plan's start", async () => {
    const { phone } = await onboardRider(server);
    await saveRide(phone, '2027-02-20', { durationS: 5400 });
    const { history } = await phone.getBody('/v1/training-history');
    server.clock.setDate('2027-03-10');
    await saveRide(phone, '2027-03-01', { durationS: 7200 });

    const { historyStart } = await phone.getBody('/v1/progress');

    expect(historyStart).toEqual({ ...history, longestSessionS: 5400 });
  });

  test.each([
    ['deleted', (phone) => phone.deleteActivity('2027-02-21')],
    ['saved again with less power', (phone) => saveRide(phone, '2027-02-21', { powerW: 100 })],
  ])('passes a record to the next best ride when its ride is %s', async (_name, removeRecord) => {
    const { phone } = await onboardRider(server);
    await saveRide(phone, '2027-02-20', { powerW: 200 });
    await saveRide(phone, '2027-02-21', { powerW: 300 });

    await removeRecord(phone);

    const { allTimeCurve } = await phone.getBody('/v1/progress');
    expect(allTimeCurve[0]).toMatchObject({ powerW: 200, activityId: '2027-02-20' });
  });

  test('ignores runs', async () => {
    const { phone } = await onboardRider(server);
    await saveRide(phone, '2027-02-20', { sport: 'run' });

    expect(await phone.getBody('/v1/progress')).toMatchObject({ pastDays: [], allTimeCurve: [] });
  });

  test.each([{ weightKg: 70 }, { strengthTable: 'men' }])(
    'has no strength profile with only %o',
    async (profile) => {
      const { phone } = await onboardRider(server);
      await phone.updateProfile(profile).expect(200);

      expect((await phone.getBody('/v1/progress')).strength).toBeNull();
    },
  );

  test('names the efforts that the strength profile lacks', async () => {
    const { phone } = await onboardRider(server);
    await phone.updateProfile({ weightKg: 70, strengthTable: 'women' });
    await saveRide(phone, '2027-02-20', { durationS: 120, powerW: 400 });

    expect((await phone.getBody('/v1/progress')).strength.missingKeys).toEqual(['climb']);
  });
});
