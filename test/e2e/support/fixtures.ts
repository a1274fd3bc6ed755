import { test as base, expect } from '@playwright/test';

import { Phone } from './Phone';
import { Portal } from './Portal';
import { createTestSite, type TestSite } from './server';

interface Fixtures {
  site: TestSite;
  phone: Phone;
  /** A phone with storage and a connection of its own. */
  secondPhone: Phone;
  /** The portal, in a desktop browser of its own. */
  portal: Portal;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  site: async ({}, provide) => provide(await createTestSite()),
  phone: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },
  secondPhone: async ({ browser, viewport }, provide) => {
    const context = await browser.newContext({ viewport });
    await provide(new Phone(await context.newPage()));
    await context.close();
  },
  portal: async ({ browser }, provide) => {
    const context = await browser.newContext({ viewport: { width: 1440, height: 900 } });
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await provide(new Portal(await context.newPage()));
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
