import { expect, test } from '../support/fixtures';
import { logFault, openStation } from '../support/idlers';
import { chooseRegister, HEADER, ROWS } from '../support/registers';

test('an imported roller is found in the app, and its fault shows in the portal', async ({
  portal,
  phone,
  site,
}) => {
  await phone.launchAs(site.users.technician);
  await portal.openAs(site.users.admin, '/register/import');
  await chooseRegister(
    portal,
    ROWS.map((row) => row.replace('BC-7', 'CV-101')),
  );
  await expect(portal.getRows('CV-101 · 0127A · single')).toContainText('7 Feb 2023');
  expect(await portal.findAccessibilityViolations()).toEqual([]);
  await portal.click('Import');
  await portal.follow('Open the register');
  await portal.fill({ 'Search station, part or item': '127a' });
  await expect(portal.getRows()).toHaveCount(1);
  await portal.follow('0127A Single: OK');

  await openStation(phone, '0127A');
  await logFault(phone, 'Seized', 'Needs repair');

  await expect(portal.getHeading('Fault: seized')).toBeVisible();
  await expect(portal.getText('Faulty')).toBeVisible();
  expect(await portal.findAccessibilityViolations()).toEqual([]);
});

test.describe('with the import page open', () => {
  test.beforeEach(({ portal, site }) => portal.openAs(site.users.admin, '/register/import'));

  test('shows errors by row and column, and offers no import', async ({ portal }) => {
    await chooseRegister(portal, [ROWS[0], ROWS[1].replace('Impact', 'retrun')]);

    await expect(portal.getRows()).toHaveText([/^3D · PositionretrunUse carry/]);
    await expect(portal.getButton('Import')).toBeHidden();
  });

  test('asks about an unknown header, then about ambiguous dates', async ({ portal }) => {
    await chooseRegister(portal, [ROWS[3]], HEADER.replace('Side', 'Which'));
    await portal.page.getByLabel('Column E').selectOption('Slot');
    await portal.click('Continue');
    await portal.page.getByRole('radio', { name: /Month first/ }).click();
    await portal.click('Continue');

    await expect(portal.getRows('BC-7 · 0127A · single')).toContainText('2 Jul 2023');
  });

  test('downloads the blank template', async ({ portal }) => {
    const { content } = await portal.download('Template as CSV');

    expect(content.toString()).toContain('"conveyor","station","chainage_m"');
  });
});

test('an exported workbook imports without changes', async ({ portal, site }) => {
  await portal.openAs(site.users.admin, '/register');
  const downloadPromise = portal.page.waitForEvent('download');
  await portal.chooseFromMenu('Export', 'Whole register as XLSX');
  const path = await (await downloadPromise).path();
  await portal.follow('Import');
  await portal.page.getByLabel('Register file').setInputFiles(path);

  await expect(portal.getHeading('Nothing to import')).toBeVisible();
});
