import { expect, test } from '../support/fixtures';

test.beforeEach(({ portal, site }) => portal.openAs(site.users.admin, '/conveyors'));

test('a page whose code fails to load offers a reload', async ({ portal }) => {
  await portal.page.route(/UsersPage/, (route) => route.abort(), { times: 1 });
  await portal.openSection('Users');
  await portal.click('Reload');
  await expect(portal.getHeading('Users')).toBeVisible();
});

test('the skip link moves the focus past the sidebar', async ({ portal }) => {
  await expect(portal.getHeading('Conveyors')).toBeVisible();
  for (const key of ['Tab', 'Enter', 'Tab']) await portal.page.keyboard.press(key);
  await expect(portal.getButton('Site: Test Site')).toBeFocused();
});

for (const action of ['Edit', 'Archive']) {
  test(`the focus returns to a row’s menu when its ${action} dialog closes`, async ({ portal }) => {
    const menuButton = portal.getButton('Actions for CV-101');
    await menuButton.press('Enter');
    await portal.page.getByRole('menuitem', { name: action }).press('Enter');
    await portal.dialog.getByRole('button', { name: 'Cancel' }).press('Enter');
    await expect(menuButton).toBeFocused();
  });
}
