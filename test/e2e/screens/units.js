import { openSettings } from '../flows.js';

/** @param {import('../Phone.js').Phone} phone On Today, where it also ends. */
export async function switchToImperial(phone) {
  await openSettings(phone);
  await phone.choose('Imperial');
  await phone.goBack();
  await phone.goBack();
}
