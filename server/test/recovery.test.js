import { addDays } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { purgeRecoveryDays } from '../src/services/recoveryStore.js';
import { DAY_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { PLAN_START_DATE as TODAY } from './support/fixtures.js';
import {
  createRecoveryDay,
  onboardConsentingPhone,
  onboardRecoveryPhone,
} from './support/recovery.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const FILE_TEXT = `date,hrv\n${TODAY},61`;

async function onboardWithDay(values) {
  const phone = await onboardConsentingPhone(server);
  await phone.saveDays([createRecoveryDay(values)]).expect(204);
  return phone;
}

describe('before the consent', () => {
  test('the switch is off, and a free rider can read it', async () => {
    const phone = await onboardRecoveryPhone(server, { isFree: true });

    expect(await phone.getBody('/v1/recovery')).toEqual({
      isAvailable: true,
      isEnabled: false,
      storedDayCount: 0,
    });
  });

  test('days are refused', async () => {
    const phone = await onboardRecoveryPhone(server);

    expectError(await phone.saveDays([createRecoveryDay()]), 409, 'recoveryOff');
  });

  test('a file is refused', async () => {
    const phone = await onboardRecoveryPhone(server);

    expectError(await phone.previewFile(FILE_TEXT), 409, 'recoveryOff');
  });

  test('a free rider cannot switch on', async () => {
    const phone = await onboardRecoveryPhone(server, { isFree: true });

    expectError(await phone.enableRecovery(), 402, 'subscriptionRequired');
  });
});

describe('outside the EU', () => {
  const setRegion = (dataRegion) => Object.assign(server.dependencies.config, { dataRegion });

  test.each([null, 'GB', 'US'])('recovery cannot be switched on in region %s', async (region) => {
    const phone = await onboardRecoveryPhone(server);
    setRegion(region);

    expectError(await phone.enableRecovery(), 409, 'recoveryUnavailable');
  });

  test('an earlier consent stores nothing more', async () => {
    const phone = await onboardConsentingPhone(server);
    setRegion('US');

    expectError(await phone.saveDays([createRecoveryDay()]), 409, 'recoveryUnavailable');
  });
});

describe('saving days', () => {
  test('gives each its status, source and expiry', async () => {
    const phone = await onboardWithDay();

    expect(await phone.listDays()).toMatchObject([
      { date: TODAY, hrvMs: 60, status: 'calibrating', source: 'health', expiresAt: '2027-08-28' },
    ]);
  });

  test('lets the health store correct a value, and blanks none', async () => {
    const phone = await onboardWithDay();

    await phone.saveDays([createRecoveryDay({ hrvMs: null, restingHr: 48 })]).expect(204);

    expect(await phone.listDays()).toMatchObject([{ hrvMs: 60, restingHr: 48 }]);
  });

  test('lets a second file complete a day, and overwrites nothing', async () => {
    const phone = await onboardConsentingPhone(server);
    await phone.saveDays([createRecoveryDay({ hrvMs: null })], { source: 'file' }).expect(204);

    const secondDay = createRecoveryDay({ hrvMs: 61, restingHr: 70, sleepMin: null });
    await phone.saveDays([secondDay], { source: 'file' }).expect(204);

    expect(await phone.listDays()).toMatchObject([{ hrvMs: 61, restingHr: 50, sleepMin: 430 }]);
  });

  test.each([-180, 1])('leaves out a day %i days from today', async (dayCount) => {
    const phone = await onboardWithDay({ date: addDays(TODAY, dayCount) });

    expect(await phone.countStoredDays()).toBe(0);
  });

  test('refuses an implausible value', async () => {
    const phone = await onboardConsentingPhone(server);

    expectError(await phone.saveDays([createRecoveryDay({ hrvMs: 900 })]), 400, 'invalidRequest');
  });
});

describe('a preview', () => {
  test('counts new and completed days, and stores nothing', async () => {
    const phone = await onboardWithDay({ hrvMs: null });

    const { body } = await phone.previewFile(`${FILE_TEXT}\n2027-02-28,59`).expect(200);

    expect(body).toMatchObject({ newDayCount: 1, completedDayCount: 1 });
    expect(await phone.listDays()).toMatchObject([{ hrvMs: null }]);
  });

  test('names the cause of a refusal', async () => {
    const phone = await onboardConsentingPhone(server);

    const response = await phone.previewFile('date,hrv\n01/02/2027,61');

    const facts = { cause: 'ambiguousDates', line: 2, text: '01/02/2027' };
    expectError(response, 422, 'invalidRecoveryFile', facts);
  });
});

describe('switching off', () => {
  test('deletes every day, also without a subscription', async () => {
    const phone = await onboardWithDay();
    server.clock.advance(30 * DAY_MS);

    const { body } = await phone.disableRecovery().expect(200);

    expect(body.recoveryConsentId).toBeNull();
    expect((await server.pool.query('SELECT FROM recovery_days')).rowCount).toBe(0);
  });

  test('wins against uploads in flight', async () => {
    const phone = await onboardConsentingPhone(server);
    const uploadDay = (daysAgo) =>
      phone.saveDays([createRecoveryDay({ date: addDays(TODAY, -daysAgo) })]);

    await Promise.all([
      uploadDay(1),
      uploadDay(2),
      phone.disableRecovery(),
      uploadDay(3),
      uploadDay(4),
    ]);

    expect(await phone.countStoredDays()).toBe(0);
  });

  test('refuses an upload of the earlier consent after switching on again', async () => {
    const phone = await onboardConsentingPhone(server);
    const { recoveryConsentId: consentId } = await phone.getState();
    await phone.disableRecovery().expect(200);
    await phone.enableRecovery().expect(200);

    expectError(await phone.saveDays([createRecoveryDay()], { consentId }), 409, 'recoveryOff');
  });
});

describe('a day that is 180 days old', () => {
  async function onboardWithExpiredDay() {
    const phone = await onboardWithDay({ date: addDays(TODAY, -179) });
    await phone.saveDays([createRecoveryDay({ date: addDays(TODAY, -178) })]).expect(204);
    server.clock.advance(DAY_MS);
    return phone;
  }

  test('is no longer listed', async () => {
    const phone = await onboardWithExpiredDay();

    expect(await phone.listDays()).toMatchObject([{ date: addDays(TODAY, -178) }]);
  });

  test('is deleted by the purge, which keeps the next day', async () => {
    const phone = await onboardWithExpiredDay();

    expect(await purgeRecoveryDays(server.dependencies)).toEqual({ deletedCount: 1 });
    expect(await phone.countStoredDays()).toBe(1);
  });
});

describe('another rider', () => {
  const onboardOtherPhone = () => onboardConsentingPhone(server, { email: 'other@example.com' });

  test('does not get the days', async () => {
    await onboardWithDay();

    expect(await (await onboardOtherPhone()).listDays()).toEqual([]);
  });

  test("cannot upload under the rider's consent", async () => {
    const { recoveryConsentId: consentId } = await (await onboardWithDay()).getState();
    const otherPhone = await onboardOtherPhone();

    expectError(
      await otherPhone.saveDays([createRecoveryDay()], { consentId }),
      409,
      'recoveryOff',
    );
  });

  test('does not delete them by switching off', async () => {
    const phone = await onboardWithDay();

    await (await onboardOtherPhone()).disableRecovery().expect(200);

    expect(await phone.countStoredDays()).toBe(1);
  });
});

describe('recovery values', () => {
  // Decimals that no timestamp or duration in a log line has.
  const MARKER_PATTERN = /\b(61\.37|917\.37)\b/;

  test('reach no log line, also when they are refused', async () => {
    const phone = await onboardWithDay({ hrvMs: 61.37 });
    await phone.saveDays([createRecoveryDay({ hrvMs: 917.37 })]).expect(400);
    await phone.previewFile(`date,hrv\n${TODAY},61.37`).expect(200);
    await phone.previewFile(`date,hrv\n${TODAY},about 61.37`).expect(422);

    expect(server.logLines.join()).toContain('/v1/recovery/previews');
    expect(server.logLines.join()).not.toMatch(MARKER_PATTERN);
  });

  test('are not in the rider state, which the phone persists', async () => {
    const phone = await onboardConsentingPhone(server);
    const stateBefore = await phone.getState();

    await phone.saveDays([createRecoveryDay()]).expect(204);

    expect(await phone.getState()).toEqual(stateBefore);
  });
});
