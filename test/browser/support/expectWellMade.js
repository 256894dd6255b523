import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const TARGETS =
  'button, a, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';
const SMALLEST_TARGET = 48;

/** Holds the screen to no axe violation, no target under 48 px and no sideways scroll. */
export async function expectWellMade(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  expect
    .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)))
    .toEqual([]);

  const tooSmall = await page
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll(
      (targets, smallest) =>
        targets
          .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < smallest)
          .map((target) => target.ariaLabel ?? target.textContent),
      SMALLEST_TARGET,
    );
  expect.soft(tooSmall).toEqual([]);

  const pageWidth = await page.evaluate(() => document.body.scrollWidth);
  expect.soft(pageWidth).toBeLessThanOrEqual(page.viewportSize().width);
}
