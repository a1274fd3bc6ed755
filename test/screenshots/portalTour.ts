import type { Route } from '@playwright/test';

import { expect, test } from '../e2e/support/fixtures';
import type { Portal } from '../e2e/support/Portal';

const VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 768, height: 1024 },
];

interface Tour {
  portal: Portal;
  /** Saves the page to screenshots/portal-<width>/<name>.png, once it has loaded. */
  capture: (name: string) => Promise<void>;
  /** Captures the page at `path` while the API path `apiPattern` is loading, and when it fails. */
  captureLoadStates: (name: string, path: string, apiPattern: RegExp) => Promise<void>;
}

/** Runs `tour` at each width. Every capture is checked with axe and for sideways overflow. */
export function definePortalTour(title: string, tour: (context: Tour) => Promise<void>) {
  for (const viewport of VIEWPORTS) {
    test(`portal ${title} ${viewport.width}`, async ({ portal }) => {
      const { page } = portal;
      await page.setViewportSize(viewport);

      async function saveScreenshot(name: string) {
        expect.soft(await portal.findAccessibilityViolations(), name).toEqual([]);
        await page.screenshot({ path: `screenshots/portal-${viewport.width}/${name}.png` });
        const overflowingCount = await page
          .locator('html, :has(> table)')
          .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);
        expect.soft(overflowingCount, `sideways overflow in ${name}`).toBe(0);
      }

      async function capture(name: string) {
        await page.waitForLoadState('networkidle');
        await portal.waitUntilSettled();
        await saveScreenshot(name);
      }

      async function captureLoadStates(name: string, path: string, apiPattern: RegExp) {
        const intercept = (handler: (route: Route) => unknown) =>
          page.route(
            ({ pathname }) => !pathname.startsWith('/portal') && apiPattern.test(pathname),
            handler,
          );
        await intercept(() => {});
        await portal.open(path);
        await expect(page.getByRole('status', { name: 'Loading' })).toBeVisible();
        await page.waitForTimeout(500);
        await saveScreenshot(`${name}-loading`);
        await intercept((route) => route.abort());
        await portal.open(path);
        await expect(portal.getButton('Try again')).toBeVisible();
        await saveScreenshot(`${name}-failed`);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      }

      await tour({ portal, capture, captureLoadStates });
    });
  }
}
