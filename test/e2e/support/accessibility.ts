import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectAccessible(page: Page) {
  // The app has no frames, so axe can do without the second page that it would open for each run.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ nodes }) => nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`)),
    )
    .toEqual([]);
}

/** Nothing reaches past the window's sides, unless it is in a strip that is made to scroll that way. */
export async function expectNoOverflow(page: Page) {
  const overflowing = await page.locator('body *:visible').evaluateAll((elements) => {
    const strips = elements.filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowX));
    // A button's ripple and a meter's fill reach past the parent that clips them.
    return elements
      .filter((element) => !element.matches('span:empty, div:empty'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !strips.some((strip) => strip.contains(element));
      })
      .map((element) => element.outerHTML.slice(0, 200));
  });
  expect.soft(overflowing).toEqual([]);
}
