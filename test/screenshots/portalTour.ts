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

/** Runs `tour` at each width. It fails on axe findings, sideways overflow and console warnings. */
export function definePortalTour(title: string, tour: (context: Tour) => Promise<void>) {
  for (const viewport of VIEWPORTS) {
    test(`portal ${title} ${viewport.width}`, async ({ portal }) => {
      const { page } = portal;
      await page.setViewportSize(viewport);
      const consoleProblems: string[] = [];
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        // The browser logs every failed request, and tours cause them on purpose.
        if (isProblem && !message.text().startsWith('Failed to load resource')) {
          consoleProblems.push(message.text());
        }
      });

      async function saveScreenshot(name: string) {
        await portal.waitForAnimations();
        await page.screenshot({ path: `screenshots/portal-${viewport.width}/${name}.png` });
        expect.soft(await portal.findAccessibilityViolations(), name).toEqual([]);
        const overflowingCount = await page
          .locator('html, [role=dialog], :has(> table)')
          .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);
        expect.soft(overflowingCount, `sideways overflow in ${name}`).toBe(0);
      }

      async function capture(name: string) {
        await page.waitForLoadState('networkidle');
        await portal.waitUntilSettled();
        await saveScreenshot(name);
      }

      async function captureLoadStates(name: string, path: string, apiPattern: RegExp) {
        const isApiUrl = ({ pathname }: URL) =>
          !pathname.startsWith('/portal') && apiPattern.test(pathname);
        await page.goto('about:blank');
        await page.route(isApiUrl, () => {});
        const requestPromise = page.waitForRequest((request) => isApiUrl(new URL(request.url())));
        await portal.open(path);
        await requestPromise;
        await expect(page.getByRole('status', { name: 'Loading' }).first()).toBeVisible();
        await saveScreenshot(`${name}-loading`);

        // A live update would refetch the failed query, which shows it as loading again.
        let isLive = false;
        await page.routeWebSocket(/\/ws$/, (socket) => isLive && socket.connectToServer());
        await page.route(isApiUrl, (route) => route.abort());
        await portal.open(path);
        await expect(portal.getButton('Try again')).toBeVisible();
        await saveScreenshot(`${name}-failed`);
        isLive = true;
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      }

      await tour({ portal, capture, captureLoadStates });
      expect(consoleProblems).toEqual([]);
    });
  }
}
