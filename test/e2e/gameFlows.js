import { expect } from '@playwright/test';
import { pairDevice } from './flows.js';

/** @typedef {import('./Phone.js').Phone} Phone */

const QUESTION_HEADING = /^Question \d of \d$/;
/** Shorter than a question stays open. */
const SEARCH_STEP_S = 50;

/**
 * @param {Phone} phone On the screen before a ride, with its game chosen.
 */
export async function startTrainerRide(phone) {
  await pairDevice(phone, 'Trainer');
  await pairDevice(phone, 'Heart rate');
  await phone.tap('Start ride');
  await expect(phone.getButton('Pause')).toBeVisible();
}

/**
 * @param {Phone} phone On Today.
 * @param {'Secret Stage' | 'Explore'} gameName
 */
export async function startGame(phone, gameName) {
  await phone.tap(/^Ride indoors/);
  await phone.choose(gameName);
  await startTrainerRide(phone);
}

/**
 * @param {Phone} phone Riding Explore.
 * @param {string | RegExp} text On a landmark's card.
 */
export async function rideUntilText(phone, text) {
  while (!(await phone.getText(text).isVisible())) await phone.skipRideTime(SEARCH_STEP_S);
}

/** @param {Phone} phone Riding Explore. */
export const rideUntilQuestion = (phone) => rideUntilText(phone, QUESTION_HEADING);

/**
 * @param {Phone} phone Showing a question.
 * @param {number} answerIndex
 */
export async function tapAnswer(phone, answerIndex) {
  const card = phone.getText(QUESTION_HEADING).locator('../..');
  await card.getByRole('button').nth(answerIndex).click();
}

/** @param {Phone} phone Riding Secret Stage, for a minute or more. */
export async function finishSecretStage(phone) {
  await phone.tap('Pause');
  await phone.tap('Finish');
  await phone.tap('Save ride');
  await expect(phone.getButton('Lock in my guess')).toBeVisible();
}

/**
 * @param {Phone} phone On the guess.
 * @param {string} cityName
 */
export async function pinCity(phone, cityName) {
  await phone.tap('Find a city');
  await phone.fill('City or country', cityName);
  await phone.tap(cityName);
}
