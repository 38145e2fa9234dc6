import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LAYOUT_SETTLE_MS = 450;

function findLayoutDefects() {
  const selector =
    '[role=button], [role=radio], [role=checkbox], [role=tab], [role=switch], input, textarea';
  const controls = [...document.querySelectorAll(selector)].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const undersized = controls.filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
  );
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true], [data-testid=city-shortcuts]'),
  );
  const clipped = texts.filter(
    (element) =>
      element.getBoundingClientRect().right > window.innerWidth + 1 ||
      (element.closest('[role=tab]') && element.scrollWidth > element.clientWidth),
  );
  const describeElement = (element) => element.ariaLabel ?? element.textContent;
  return [
    ...undersized.map((element) => `under 44 px: ${describeElement(element)}`),
    ...clipped.map((element) => `clipped: ${describeElement(element)}`),
  ];
}

/**
 * Checks the visible screen in both colour schemes and sizes, and saves screenshots to
 * test-results/screens.
 */
export async function auditScreen({ page }, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    expect.soft(await page.evaluate(findLayoutDefects), `${name} at ${viewport.width}`).toEqual([]);

    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
      expect.soft(seriousViolations, `${name}, ${colorScheme}`).toEqual([]);
      await page.screenshot({
        path: `test-results/screens/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
}
