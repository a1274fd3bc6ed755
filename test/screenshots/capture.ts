import { expect, test } from '../e2e/support/fixtures';
import { findClippedTexts } from '../e2e/support/layout';
import type { Phone } from '../e2e/support/Phone';

const DISPLAYS = [
  { width: 390, height: 844, fontScale: 1 },
  { width: 320, height: 568, fontScale: 1 },
  { width: 390, height: 844, fontScale: 2 },
  { width: 320, height: 568, fontScale: 3.1 },
];

const ANIMATION_MS = 400;

interface Tour {
  phone: Phone;
  fontScale: number;
  /** Saves the screen to screenshots/<display>/<name>.png, and checks it for clipped text. */
  capture: (name: string) => Promise<void>;
}

/** Runs `tour` once for each screen size and font scale. */
export function defineTour(title: string, tour: (context: Tour) => Promise<void>) {
  for (const { width, height, fontScale } of DISPLAYS) {
    const displayName = `${width}x${height}@${fontScale}`;
    test(`${title} ${displayName}`, async ({ phone }) => {
      const { page } = phone;
      await page.setViewportSize({ width, height });
      async function capture(name: string) {
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `screenshots/${displayName}/${name}.png` });
        expect.soft(await findClippedTexts(page), `clipped text in ${name}`).toEqual([]);
      }
      await tour({ phone, fontScale, capture });
    });
  }
}
