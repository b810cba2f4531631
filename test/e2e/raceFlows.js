import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** @typedef {import('./Phone.js').Phone} Phone */

/** @param {Phone} phone On a tab, with the racing platform unlinked. */
export async function openLinkedCalendar(phone) {
  await phone.openTab('Races');
  await phone.tap('Link Pixel Circuit');
  await phone.page.frameLocator('iframe').getByText('Allow', { exact: true }).click();
  await expect(phone.getButton(/^18:10.*Harbour Crit/)).toBeVisible();
}

/**
 * Adds a race on the selected day at 19:00, and leaves its changes open.
 *
 * @param {Phone} phone On Races.
 * @param {string} name
 */
export async function addRaceByHand(phone, name) {
  await phone.tap('Add a race by hand');
  await phone.fill('Name', name);
  await phone.tap('Add to my plan');
  await expect(phone.getText('Race on.')).toBeVisible();
}

/** @param {Phone} phone On a tab, with an outdoor ride that is no race. */
export async function openOrdinaryRide(phone) {
  await phone.openTab('Progress');
  await phone.tap('Ride history');
  await phone.page
    .getByRole('button', { name: /km.*TSS$/ })
    .first()
    .click();
}

/**
 * Four hours a week leave room for one hard session.
 *
 * @param {Phone} phone The demo subscriber's, on the first day of a test.
 * @returns {Promise<object>} The new plan.
 */
export async function startPlanWithOneHardSession(phone) {
  const { plan } = await phone.fetchFromServer();
  const settings = { ...plan.settings, hoursPerWeek: 4, startFitness: 25 };
  await phone.callApi('/v1/plans', {
    token: (await phone.readCredentials()).token,
    body: { commandId: randomUUID(), raisedOn: '2027-03-09', settings },
  });
  await phone.launch();
  return (await phone.waitUntilSynced()).plan;
}
