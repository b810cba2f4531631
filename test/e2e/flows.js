import { expect } from '@playwright/test';

const LONG_PRESS_MS = 600;

/** @typedef {import('./Phone.js').Phone} Phone */

/**
 * @param {Phone} phone
 * @param {string} email
 */
export async function requestCode(phone, email) {
  await phone.fill('E-mail address', email);
  await phone.tap('Send me a code');
  await expect(phone.getText('We sent a 6-digit code')).toBeVisible();
}

/**
 * @param {Phone} phone
 * @param {string} email
 */
export async function signInByEmail(phone, email) {
  await requestCode(phone, email);
  await phone.fill('Sign-in code', await phone.readLatestCode());
}

/**
 * @param {Phone} phone
 * @param {{ name?: string, distance?: string }} [goal]
 */
export async function fillGoal(phone, { name = 'Hill Country Fondo', distance = '120' } = {}) {
  await phone.fill('Name', name);
  await phone.fill('Distance', distance);
}

/** @param {Phone} phone */
export async function fillFitness(phone) {
  await phone.fill('FTP', '250');
  await phone.fill('Weight', '75');
}

/**
 * Accepts the default week and starts the plan.
 *
 * @param {Phone} phone On the fitness step, with its fields filled.
 */
export async function finishOnboarding(phone) {
  for (const nextHeading of [/When can/, /Any days/, /Here is your/]) {
    await phone.tap('Continue');
    await expect(phone.page.getByRole('heading', { name: nextHeading })).toBeVisible();
  }
  await phone.tap('Start my plan');
}

/** @param {Phone} phone On Today, with a session today. */
export async function reportTwoDayIllness(phone) {
  await phone.tap('Skip / Ill');
  await phone.tap('I’m ill');
  await phone.tap('Ill for 2 days');
  await expect(phone.getText('Rest first.')).toBeVisible();
}

/** @param {Phone} phone On Today, with a session today. */
export async function skipTodaysSession(phone) {
  await phone.tap('Skip / Ill');
  await phone.tap('Skip this session');
}

/**
 * Long-presses one day of the Plan list and drags it over another, without releasing.
 *
 * @param {Phone} phone
 * @param {string} fromDay As screen readers hear it: "Tuesday 9 March".
 * @param {string} toDay
 */
export async function dragDay({ page }, fromDay, toDay) {
  const locateDay = async (day) => {
    const box = await page.getByLabel(day, { exact: true }).boundingBox();
    return [box.x + 140, box.y + box.height / 2];
  };
  await page.mouse.move(...(await locateDay(fromDay)));
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(...(await locateDay(toDay)), { steps: 8 });
}

/** @param {Phone} phone On a tab. */
export async function openImport(phone) {
  await phone.openTab('Progress');
  await phone.tap('Ride history');
  await phone.tap('Import rides');
}

/** @param {Phone} phone On Today. */
export async function openConnections(phone) {
  await phone.tap('Profile');
  await phone.tap('Connections');
}

/** @param {Phone} phone On Today. */
export async function openSettings(phone) {
  await phone.tap('Profile');
  await phone.tap('Settings');
}

/** @param {Phone} phone On Settings. */
export async function signOut(phone) {
  await phone.tap('Sign out');
  await phone.getSheet().getByRole('button', { name: 'Sign out' }).click();
}

/**
 * Links the first unlinked platform, which is a bike computer's, and waits for its first import.
 *
 * @param {Phone} phone On Connections.
 */
export async function linkBikeComputer(phone) {
  await phone.page
    .getByRole('button', { name: /^Link / })
    .first()
    .click();
  await phone.page.frameLocator('iframe').getByText('Allow', { exact: true }).click();
  await expect(phone.getText('Last synced')).toBeVisible();
}

/** @param {Phone} phone On Today, with a session today. */
export async function openTodaysSession(phone) {
  await phone.tap(/ · key session/i);
}

/**
 * @param {Phone} phone On a pairing screen.
 * @param {'Trainer' | 'Power meter' | 'Heart rate'} role
 */
export async function pairDevice(phone, role) {
  await phone.tap(`Pair: ${role}`);
  await phone
    .getSheet()
    .getByRole('button', { name: / [0-9A-F]{4}$/ })
    .click();
  await expect(phone.getButton(new RegExp(`^${role} .* \\d+ (W|bpm)$`))).toBeVisible();
}

/**
 * Pairs a trainer and a strap, and starts riding.
 *
 * @param {Phone} phone On Today.
 * @param {'Ride indoors' | 'Free ride'} [buttonName]
 */
export async function startSensorRide(phone, buttonName = 'Ride indoors') {
  await phone.tap(new RegExp(`^${buttonName}`));
  await pairDevice(phone, 'Trainer');
  await pairDevice(phone, 'Heart rate');
  await phone.tap('Start ride');
  await expect(phone.getButton('Pause')).toBeVisible();
}

/** @param {Phone} phone Riding, for a minute or more. */
export async function saveRide(phone) {
  await phone.tap('Pause');
  await phone.tap('Finish');
  await phone.tap('Save ride');
  await expect(phone.getText('Ride summary')).toBeVisible();
}

/** @param {Phone} phone Riding the warm-up of an FTP test. */
export async function skipToTestEffort(phone) {
  while (!(await phone.getText('You set the power').isVisible())) await phone.tap('Skip this step');
}

/** @param {Phone} phone */
export async function onboardWithoutFtp(phone) {
  await phone.launchAs('new');
  await fillGoal(phone);
  await phone.tap('Continue');
  await phone.choose('Estimate later');
  await phone.fill('Weight', '70');
  await finishOnboarding(phone);
}

/**
 * Lets the next request to `urlPattern` reach the server, and aborts it before its response.
 *
 * @param {Phone} phone
 * @param {string} urlPattern
 */
export async function dropNextResponse({ page }, urlPattern) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(urlPattern, dropResponse, { times: 1 });
}
