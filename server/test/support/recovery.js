import { randomUUID } from 'node:crypto';
import { getLocalDate } from '../../src/time.js';
import { PLAN_START_DATE } from './fixtures.js';
import { onboardRider } from './phone.js';

/** @import { TestServer } from './testServer.js' */

/**
 * @param {object} [overrides]
 * @returns {object} The `RecoveryValues` of `PLAN_START_DATE`.
 */
export function createRecoveryDay(overrides) {
  const values = { hrvMs: 60, restingHr: 50, sleepMin: 430, breathRate: 14 };
  return { date: PLAN_START_DATE, hrvMetric: 'rmssd', ...values, ...overrides };
}

/**
 * Onboards a rider whose recovery is off, and adds the recovery calls to their phone.
 *
 * @param {TestServer} server
 * @param {{ email?: string, isFree?: boolean }} [options]
 * @returns {Promise<object>}
 */
export async function onboardRecoveryPhone(server, options) {
  const { phone } = await onboardRider(server, options);
  let consentId = 'no-consent';
  const sendCommand = (path, commandId) =>
    phone
      .request('post', path)
      .send({ commandId, raisedOn: getLocalDate(server.clock.now(), 'UTC') });

  return {
    ...phone,
    enableRecovery() {
      consentId = randomUUID();
      return sendCommand('/v1/recovery/consent', consentId);
    },
    disableRecovery: () => sendCommand('/v1/recovery/deletion', randomUUID()),
    saveDays: (days, fields) =>
      phone
        .request('post', '/v1/recovery/days')
        .send({ consentId, source: 'health', days, ...fields }),
    previewFile: (text) =>
      phone
        .request('post', '/v1/recovery/previews')
        .type('application/octet-stream')
        .send(Buffer.from(text)),
    listDays: async () => (await phone.getBody('/v1/recovery/days')).days,
    countStoredDays: async () => (await phone.getBody('/v1/recovery')).storedDayCount,
  };
}

/**
 * @param {TestServer} server
 * @param {{ email?: string }} [options]
 * @returns {Promise<object>} As `onboardRecoveryPhone`, with recovery on.
 */
export async function onboardConsentingPhone(server, options) {
  const phone = await onboardRecoveryPhone(server, options);
  await phone.enableRecovery().expect(200);
  return phone;
}

/**
 * Switches recovery on for a signed-in subscriber, and stores one day.
 *
 * @param {object} phone
 * @param {object} resources Receives `recoveryConsentId`.
 * @returns {Promise<void>}
 */
export async function addRecovery(phone, resources) {
  const consentId = randomUUID();
  const command = { commandId: consentId, raisedOn: PLAN_START_DATE };
  await phone.request('post', '/v1/recovery/consent').send(command).expect(200);
  const upload = { consentId, source: 'health', days: [createRecoveryDay()] };
  await phone.request('post', '/v1/recovery/days').send(upload).expect(204);
  resources.recoveryConsentId = consentId;
}
