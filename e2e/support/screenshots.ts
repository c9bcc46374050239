import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test, type AppDriver } from './fixtures';

export const SCREENSHOT_DIRECTORY = 'build/screenshots';

const MIN_TOUCH_TARGET_SIZE = 44;
const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
};
// Crossing the two-pane breakpoint remounts list screens, so each side arranges its state anew.
const SIZE_GROUPS = [
  ['phone', 'small'],
  ['tablet', 'portrait'],
] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** `VARIANTS=phone-light,tablet-dark` captures only those. */
function isVariantSelected(variant: string) {
  return process.env.VARIANTS?.split(',').includes(variant) ?? true;
}

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run(
      { exclude: ['.status-bar'] },
      // These rules concern a browser's Tab key. A phone's screen reader scrolls and skips by itself.
      {
        resultTypes: ['violations'],
        rules: {
          'scrollable-region-focusable': { enabled: false },
          'aria-hidden-focus': { enabled: false },
        },
      },
    ),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** The header's back button is left out: on a phone, the system draws it. */
function findSmallTouchTargets(page: Page) {
  const selector =
    ':is(input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]):not([aria-label$=back])';
  return page
    .locator(selector)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(control => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_TARGET_SIZE,
    );
}

/** Resolves once the document has not changed for a few frames. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let previousHtml = '';
    for (
      let frameCount = 0, stableFrameCount = 0;
      frameCount < 60 && stableFrameCount < 4;
      frameCount += 1
    ) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = document.body.innerHTML === previousHtml ? stableFrameCount + 1 : 0;
      previousHtml = document.body.innerHTML;
    }
  });
}

/**
 * Captures each state of `area` in every size and color scheme, and checks it with axe. A state's
 * function launches the app, and resolves once the state is on screen.
 */
export function defineScreenshots(
  area: string,
  states: Record<string, (app: AppDriver) => Promise<unknown>>,
) {
  for (const [stateName, arrangeState] of Object.entries(states)) {
    for (const sizeNames of SIZE_GROUPS) {
      const variants = sizeNames
        .flatMap(sizeName => COLOR_SCHEMES.map(colorScheme => ({ sizeName, colorScheme })))
        .filter(({ sizeName, colorScheme }) => isVariantSelected(`${sizeName}-${colorScheme}`));
      if (variants.length === 0) {
        continue;
      }
      test(`${area}/${stateName} (${sizeNames[0]})`, async ({ app, page }) => {
        await page.setViewportSize(SIZES[sizeNames[0]]);
        await arrangeState(app);
        for (const { sizeName, colorScheme } of variants) {
          await page.setViewportSize(SIZES[sizeName]);
          await page.emulateMedia({ colorScheme });
          await waitForStableLayout(page);
          await page.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${area}/${stateName}.${sizeName}-${colorScheme}.png`,
          });
          if (sizeName === 'phone' && colorScheme === 'light') {
            expect.soft(await findSeriousViolations(page)).toEqual([]);
            expect.soft(await findSmallTouchTargets(page)).toEqual([]);
          }
        }
      });
    }
  }
}
