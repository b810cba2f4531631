import axe from 'axe-core';

const MIN_TOUCH_TARGET_SIZE = 44;

/** The rules that also apply to a phone's accessibility tree. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

// Runs in the page.
async function auditPage({ rules, minSize }) {
  // An open sheet dims the screen behind it, which is then neither read nor tapped.
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const { violations } = await window.axe.run(root, { runOnly: rules });
  const getElementLabel = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const ruleFaults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ target, any }) => {
      const ratio = any[0]?.data?.contrastRatio ?? '';
      return `${id} ${ratio}: ${getElementLabel(document.querySelector(target[0]))}`;
    }),
  );

  const controls = root.querySelectorAll('button, [role=button], [role=radio], [role=tab]');
  const sizeFaults = [...controls]
    .filter((control) => control.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      (control) =>
        `target ${control.offsetWidth}x${control.offsetHeight}: ${getElementLabel(control)}`,
    );
  return [...ruleFaults, ...sizeFaults];
}

/**
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<string[]>} Each unlabelled control, weak contrast and small touch target.
 */
export async function findAccessibilityFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(auditPage, { rules: AXE_RULES, minSize: MIN_TOUCH_TARGET_SIZE });
}
