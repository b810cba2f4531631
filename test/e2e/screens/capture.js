import { expect, test } from '../fixtures.js';
import { findAccessibilityFaults } from './accessibility.js';

const SETTLE_MS = 500;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 430, height: 932 } },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 430, height: 932 } },
  { name: 'small', colorScheme: 'light', viewport: { width: 360, height: 640 } },
  {
    name: 'large-text',
    colorScheme: 'dark',
    viewport: { width: 360, height: 640 },
    fontScale: 1.3,
  },
];

// Runs in the page. A browser has no counterpart of the phone's text-size setting, and
// react-native-web drops the props that limit it, so they are read from the element's React owner.
function scaleText(fontScale) {
  function findTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]?.return; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
      if (fiber.stateNode instanceof Element) break;
    }
    return {};
  }

  const texts = [...document.querySelectorAll(':is([dir], [dir] span, input):not([data-scaled])')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .map(({ element, style }) => ({
      element,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
    }));
  for (const { element, fontSize, lineHeight } of texts) {
    const { maxFontSizeMultiplier = Infinity, adjustsFontSizeToFit } = findTextProps(element);
    const scale = Math.min(fontScale, maxFontSizeMultiplier);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      const fitScale = (element.clientWidth - 1) / element.scrollWidth;
      element.style.fontSize = `${fontSize * scale * fitScale}px`;
    }
  }
}

/**
 * Runs a walk through the app once per scheme and size, saving into `screenshots/<variant>/`.
 * Each capture also checks labels, contrast and touch targets.
 *
 * @param {string} title
 * @param {(phone: import('../Phone.js').Phone, capture: (name: string) => Promise<void>) => Promise<void>} walk
 */
export function defineTour(title, walk) {
  for (const { name: variantName, fontScale, ...options } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ ...options, deviceScaleFactor: 1.5 });
      test(title, ({ phone }) =>
        walk(phone, async (name) => {
          await phone.page.waitForTimeout(SETTLE_MS);
          if (fontScale) {
            await phone.page.evaluate(scaleText, fontScale);
            await phone.page.waitForTimeout(SETTLE_MS);
          }
          await phone.page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
          expect.soft(await findAccessibilityFaults(phone.page), name).toEqual([]);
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
