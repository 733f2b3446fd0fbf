import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const EMPTY_SCRIPT = ';';
const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** The serious and critical axe violations, of every rule or only of `ruleIds`. */
export const findAxeViolations = async (page: Page, ruleIds?: string[]) => {
  // By default every run evaluates the whole of axe again.
  const isLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isLoaded ? EMPTY_SCRIPT : undefined;
  // Legacy mode skips a second page for each run. The sign-in page is not ours.
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'], runOnly: ruleIds })
    .exclude('iframe');
  const hasOpenSheet = (await page.getByRole('dialog').count()) > 0;
  const { violations } = await axe
    .include(hasOpenSheet ? '[role=dialog]' : '#root')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
};

/** The controls that are narrower or shorter than 44 points, by their layout size. */
export const findSmallTargets = (page: Page) =>
  page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
