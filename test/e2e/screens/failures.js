/** @typedef {import('../Phone.js').Phone} Phone */

export const FILE_WRITE_METHODS = ['fileStorage.writeFile', 'fileStorage.appendFile'];

/**
 * @param {Phone} phone
 * @param {string[]} failingMethods Of the stand-ins, as `share.shareText`. All others work.
 */
export async function setFailingMethods(phone, failingMethods) {
  await phone.setAccountConditions({ failingMethods });
}

/**
 * Captures the error that an action shows. It does not scroll, so the picture is what the rider sees.
 *
 * @param {Phone} phone
 * @param {(name: string) => Promise<void>} capture
 * @param {{ name: string, methods: string[], buttonName: string | RegExp }} failure The stand-ins'
 *   `methods` fail from the tap on `buttonName` until the capture.
 */
export async function captureFailedTap(phone, capture, { name, methods, buttonName }) {
  await setFailingMethods(phone, methods);
  await phone.tap(buttonName);
  await waitForAlert(phone);
  await capture(name);
  await setFailingMethods(phone, []);
}

/** @param {Phone} phone */
export async function waitForAlert({ page }) {
  await page.getByRole('alert').filter({ visible: true }).last().waitFor();
}
