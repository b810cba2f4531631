import { addDays } from '@peakward/training';
import { expect } from '@playwright/test';

/** @typedef {import('./Phone.js').Phone} Phone */

const HEALTH_STORE_KEY = 'preview:healthStore';
const TODAY = '2027-03-09';

/**
 * @param {Phone} phone
 * @returns {Promise<{ requestCount: number, readCount: number }>}
 */
export async function readHealthStoreCounts(phone) {
  const state = JSON.parse(await phone.readSharedValue(HEALTH_STORE_KEY));
  return { requestCount: state?.requestCount ?? 0, readCount: state?.readCount ?? 0 };
}

/**
 * @param {Phone} phone
 * @param {'granted' | 'lowDay' | 'noData'} mode
 */
export async function setHealthStoreMode(phone, mode) {
  const counts = await readHealthStoreCounts(phone);
  await phone.setSharedValue(HEALTH_STORE_KEY, JSON.stringify({ ...counts, mode }));
}

/** @param {Phone} phone On Today. */
export async function openRecovery(phone) {
  await phone.tap('Profile');
  await phone.tap(/^Recovery HRV/);
}

/**
 * @param {Phone} phone
 * @returns {import('@playwright/test').Locator}
 */
export function getRecoverySwitch(phone) {
  return phone.page.getByRole('switch', { name: 'Use recovery data' }).last();
}

/**
 * @param {Phone} phone On Today, with recovery off.
 * @param {'granted' | 'lowDay' | 'noData'} mode
 */
export async function switchRecoveryOn(phone, mode) {
  await setHealthStoreMode(phone, mode);
  await openRecovery(phone);
  await getRecoverySwitch(phone).click();
  await expect(
    phone.getText(mode === 'noData' ? 'No recovery data yet' : 'over 8 weeks'),
  ).toBeVisible();
}

/** @param {Phone} phone On a screen with the switch, which is on. */
export async function switchRecoveryOff(phone) {
  await getRecoverySwitch(phone).click();
  await phone.tap('Delete it all');
  await expect(
    phone.getText('Switch on to agree').or(phone.getText('needs a connection')),
  ).toBeVisible();
}

/**
 * @param {number} dayCount The last day is today.
 * @returns {{ name: string, buffer: Buffer }}
 */
export function buildRecoveryFile(dayCount) {
  const rows = Array.from({ length: dayCount }, (_, index) =>
    [
      addDays(TODAY, -index),
      58 + ((index * 5) % 9),
      48 + ((index * 2) % 5),
      24_600 + (index % 4) * 900,
    ].join(),
  );
  const text = ['date,hrv,restingHR,sleepSecs', ...rows].join('\n');
  return { name: 'wellness.csv', buffer: Buffer.from(text) };
}

/**
 * @param {Phone} phone On a screen that offers to import a file.
 * @param {number} dayCount
 */
export async function importRecoveryFile(phone, dayCount) {
  await phone.tap('Import a file');
  await phone.pickFiles('Choose a file', [buildRecoveryFile(dayCount)]);
  await phone.tap(`Save ${dayCount} days`);
  await expect(phone.getText('HRV over 8 weeks')).toBeVisible();
}
