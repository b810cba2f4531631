import { expect } from '@playwright/test';

/** @typedef {import('./Phone.js').Phone} Phone */

/**
 * @param {Phone} phone In a lobby, without a name.
 * @param {string} name
 */
export async function enterName(phone, name) {
  await phone.fill('Your name', name);
  await phone.tap(/^Save$/);
  await expect(phone.getButton('Change your name')).toBeVisible();
}

/**
 * @param {Phone} phone On Today.
 * @param {string} name
 * @returns {Promise<string>} The link that the host has shared.
 */
export async function hostGroupRide(phone, name) {
  await phone.tap(/^Group ride/);
  await phone.tap('Host a group ride');
  await enterName(phone, name);
  await phone.tap('Share link');
  return (await phone.readSharedValue('preview:sharedText')).match(/http\S+/)[0];
}

/**
 * @param {Phone} phone With the app running.
 * @param {string} url
 */
export async function openLink(phone, url) {
  await phone.setSharedValue('preview:openedLink', url);
}

/**
 * @param {Phone} phone
 * @param {string} url
 */
export async function launchByLink({ page, apiUrl, previewUrl }, url) {
  await page.goto(`${previewUrl}/app.html?${new URLSearchParams({ api: apiUrl, link: url })}`);
}

/**
 * @param {Phone} phone
 * @param {number} riderCount
 * @returns {Promise<{ inviteCode: string, inviteUrl: string }>} Of a lobby of simulated riders.
 */
export function createSimulatedRide(phone, riderCount) {
  return phone.callApi('/dev/group-rides', { body: { riderCount } });
}

/**
 * @param {Phone} phone
 * @param {string} inviteCode Of a simulated ride.
 * @param {'start' | 'end'} eventName
 */
export async function sendHostEvent(phone, inviteCode, eventName) {
  await phone.callApi(`/dev/group-rides/${inviteCode}/${eventName}`, { body: {} });
}

/**
 * @param {Phone} phone In a group ride.
 * @param {number} riderCount
 */
export async function addSimulatedRiders(phone, riderCount) {
  const { userId } = await phone.readCredentials();
  await phone.callApi('/dev/group-riders', { body: { userId, riderCount } });
}
