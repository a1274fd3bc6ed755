import { getDemoAccount } from '../support/demoAccounts';
import { expect, test } from '../support/fixtures';

test('axe finds nothing serious in any section, or in its first record', async ({ portal }) => {
  test.slow();
  await portal.openAs(getDemoAccount('admin'));
  await portal.waitUntilSettled();
  const { page } = portal;

  async function checkPage() {
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await portal.waitUntilSettled();
    expect.soft(await portal.findAccessibilityViolations(), page.url()).toEqual([]);
  }

  const sectionUrls = await page
    .getByRole('navigation')
    .getByRole('link')
    .evaluateAll((links: HTMLAnchorElement[]) => links.map(({ href }) => href));
  expect(sectionUrls.length).toBeGreaterThan(0);
  for (const sectionUrl of sectionUrls) {
    await page.goto(sectionUrl);
    await checkPage();
    const recordUrls = await page
      .locator('[data-row-link]')
      .evaluateAll((links: HTMLAnchorElement[]) => links.map(({ href }) => href));
    if (!recordUrls[0]) continue;
    await page.goto(recordUrls[0]);
    await checkPage();
  }
});

test('axe finds nothing serious on the sign-in and password pages', async ({ portal }) => {
  await portal.open();
  await expect(portal.getField('Password')).toBeVisible();
  expect(await portal.findAccessibilityViolations()).toEqual([]);
  await portal.follow('Forgot your password?');
  expect(await portal.findAccessibilityViolations()).toEqual([]);
});
