import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** @import { Phone } from './Phone.js' */

const START_DATE = '2027-03-09';

/**
 * @param {Phone} phone On the Coach tab.
 * @returns {import('@playwright/test').Locator} The message at the bottom of the feed.
 */
export function getNewestMessage({ page }) {
  return page.getByRole('list').filter({ visible: true }).getByRole('listitem').first();
}

/**
 * @param {Phone} phone On the Coach tab.
 * @param {string} question
 */
export async function askQuestion(phone, question) {
  await phone.page.getByRole('toolbar').getByRole('button', { name: question }).click();
  await expect(getNewestMessage(phone)).toContainText(question);
}

/**
 * @param {Phone} phone
 * @returns {Promise<object[]>} The first page of the feed on the server, once the phone has synced.
 */
export async function fetchStoredMessages(phone) {
  await phone.waitUntilSynced();
  return (await phone.fetchFromServer('/v1/coach/messages')).messages;
}

/**
 * Sends a command as the rider's other phone would.
 *
 * @param {Phone} phone
 * @param {string} path
 * @param {object} fields
 * @param {string} [method]
 */
export async function sendCommand(phone, path, fields, method = 'POST') {
  const { token } = await phone.readCredentials();
  const body = { commandId: randomUUID(), raisedOn: START_DATE, ...fields };
  await phone.callApi(path, { token, body, method });
}
