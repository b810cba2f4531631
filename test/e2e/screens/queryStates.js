const ERROR_TIMEOUT_MS = 30_000;

/**
 * Captures a query as `<name>-loading` and `<name>-error`, then retries it against the server.
 *
 * @param {import('../Phone.js').Phone} phone
 * @param {(name: string) => Promise<void>} capture
 * @param {{ name: string, url: string | RegExp, open: () => Promise<void> }} query `open` leads to
 *   the screen that requests `url`.
 */
export async function captureQueryStates(phone, capture, { name, url, open }) {
  const { page } = phone;
  const heldRoutes = [];
  await page.route(url, (route) => heldRoutes.push(route));
  await open();
  await page.getByRole('progressbar', { name: 'Loading' }).last().scrollIntoViewIfNeeded();
  await capture(`${name}-loading`);

  await page.route(url, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  const retryButton = phone.getButton('Try again');
  await retryButton.scrollIntoViewIfNeeded({ timeout: ERROR_TIMEOUT_MS });
  await capture(`${name}-error`);

  await page.unroute(url);
  await retryButton.click();
}
