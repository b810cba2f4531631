import { test } from '../fixtures.js';

const SETTLE_MS = 500;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 430, height: 932 } },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'small', colorScheme: 'light', viewport: { width: 360, height: 640 } },
];

/**
 * Runs a walk through the app once per scheme and size, saving into `screenshots/<variant>/`.
 *
 * @param {string} title
 * @param {(phone: import('../Phone.js').Phone, capture: (name: string) => Promise<void>) => Promise<void>} walk
 */
export function defineTour(title, walk) {
  for (const { name: variantName, ...options } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ ...options, deviceScaleFactor: 1.5 });
      test(title, ({ phone }) =>
        walk(phone, async (name) => {
          await phone.page.waitForTimeout(SETTLE_MS);
          await phone.page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        }),
      );
    });
  }
}

/**
 * @param {import('../Phone.js').Phone} phone
 * @param {number} distance In points.
 */
export async function scrollDown({ page }, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, distance);
}
