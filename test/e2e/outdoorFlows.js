import { expect } from '@playwright/test';
import { pairDevice } from './flows.js';

/** @typedef {import('./Phone.js').Phone} Phone */

/**
 * @param {Phone} phone On Today, with a session today.
 * @param {'session' | 'free'} kind
 */
export async function openOutdoorSetup(phone, kind) {
  await phone.tap(kind === 'session' ? /^Ride outdoors/ : /^Record outdoors/);
}

/**
 * Replaces the conditions of the simulated GPS. What is left out is as normal.
 *
 * @param {Phone} phone
 * @param {{ access?: string, reception?: string, speedKmh?: number }} conditions
 */
export async function setOutdoorConditions(phone, conditions) {
  await phone.setSharedValue('preview:outdoorConditions', JSON.stringify(conditions));
}

/**
 * @param {Phone} phone
 * @returns {Promise<string[]>} Oldest first.
 */
export async function listSpokenTexts(phone) {
  return (JSON.parse(await phone.readSharedValue('preview:spokenTexts')) ?? []).reverse();
}

/**
 * @param {Phone} phone On Today.
 * @param {'Start run' | 'Start a timed run'} [buttonName]
 */
export async function startFreeRun(phone, buttonName = 'Start run') {
  await openOutdoorSetup(phone, 'free');
  await phone.choose('Run');
  await phone.tap(buttonName);
  await expect(phone.getButton(/^Pause$/)).toBeVisible();
}

/**
 * @param {Phone} phone On the outdoor setup screen, without sensors.
 * @param {('Power meter' | 'Heart rate')[]} roles
 */
export async function pairSensors(phone, roles) {
  await phone.tap(/^Sensors/);
  for (const role of roles) await pairDevice(phone, role);
  await phone.goBack();
}

/**
 * @param {Phone} phone Recording outdoors, for a minute or more.
 * @param {'run' | 'ride'} noun
 */
export async function saveRecording(phone, noun) {
  await phone.tap(/^Pause$/);
  await phone.tap('Finish');
  await phone.tap(`Save ${noun}`);
  await expect(phone.getText(`${noun} summary`)).toBeVisible();
}
