import type { Locator } from '@playwright/test';

import { expect, test } from '../e2e/support/fixtures';
import { findClippedTexts, findUnreachableControls } from '../e2e/support/layout';
import type { Phone } from '../e2e/support/Phone';

const DISPLAYS = [
  { width: 390, height: 844, fontScale: 1 },
  { width: 320, height: 568, fontScale: 1 },
  { width: 390, height: 844, fontScale: 2 },
  { width: 320, height: 568, fontScale: 3.1, tag: '@large-font' },
];

const ANIMATION_MS = 400;

/** An element that shows that the screen has reached a state. A string is its whole text. */
type Landmark = string | RegExp | Locator;

interface Tour {
  phone: Phone;
  fontScale: number;
  /**
   * Waits for `landmark` and scrolls to it, then checks for clipped text and unreachable controls.
   * The screenshots project also saves the screen to screenshots/<display>/<name>.png.
   */
  capture: (name: string, landmark: Landmark) => Promise<void>;
}

/** Also waits for loading indicators and toasts to go, unless `landmark` is one. */
async function scrollToLandmark(phone: Phone, landmark: Landmark) {
  const isText = typeof landmark === 'string' || landmark instanceof RegExp;
  const element = (isText ? phone.getText(landmark) : landmark).first();
  const transients = phone.getLoadingIndicator().or(phone.getToast());
  await expect(element).toBeVisible();
  if (isText || (await element.and(transients).count()) === 0) {
    await expect(transients).toHaveCount(0);
  }
  await element.evaluate((node) => node.scrollIntoView({ block: 'nearest' }));
}

/** Runs `tour` once for each screen size and font scale. */
export function defineTour(title: string, tour: (context: Tour) => Promise<void>) {
  for (const { width, height, fontScale, tag } of DISPLAYS) {
    const displayName = `${width}x${height}@${fontScale}`;
    test(`${title} ${displayName}`, { tag }, async ({ phone }, { project }) => {
      const { page } = phone;
      await page.setViewportSize({ width, height });

      async function capture(name: string, landmark: Landmark) {
        await scrollToLandmark(phone, landmark);
        if (project.name === 'screenshots') {
          await page.waitForTimeout(ANIMATION_MS);
          await page.screenshot({ path: `screenshots/${displayName}/${name}.png` });
        }
        expect.soft(await findClippedTexts(page), `clipped text in ${name}`).toEqual([]);
        // Polled, because a sliding sheet or a toast hides controls only for a moment.
        await expect.soft
          .poll(() => findUnreachableControls(page), `unreachable controls in ${name}`)
          .toEqual([]);
      }

      await tour({ phone, fontScale, capture });
    });
  }
}
