/** @typedef {import('./Phone.js').Phone} Phone */

/**
 * Chooses running and a race, and goes on to the fitness step.
 *
 * @param {Phone} phone On the goal step.
 * @param {string} [distance] The label of a race distance.
 */
export async function fillRunningGoal(phone, distance = 'Half') {
  await phone.choose('Running');
  await phone.choose(distance);
  await phone.fill('Name', 'Harbour Run');
  await phone.tap('Continue');
}

/**
 * Enters 5 km in 24:00, which is a threshold pace of 5:03 a kilometre.
 *
 * @param {Phone} phone On a form with the result fields.
 */
export async function fillResult(phone) {
  await phone.fill('Minutes', '24');
}

/** Matches what a runner must never read. */
export const CYCLING_WORDS = /\b(rid(e|es|ing|den)|rode|bike|FTP|watts?|power|\d\d+ W)\b/i;
