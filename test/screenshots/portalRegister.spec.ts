import type { Route } from '@playwright/test';

import { getDemoAccount } from '../e2e/support/demoAccounts';
import { expect } from '../e2e/support/fixtures';
import { postLog } from '../e2e/support/idlers';
import { chooseRegister, HEADER, postReplacement, ROWS } from '../e2e/support/registers';
import { callApiAs, createTestSite } from '../e2e/support/server';
import { definePortalTour } from './portalTour';

definePortalTour('register with data', async ({ portal, capture }) => {
  const admin = getDemoAccount('admin');
  await portal.openAs(admin, '/register');
  await capture('register');
  await portal.chooseFromMenu('Add', 'A range of stations');
  await portal.select('Conveyor', 'CV-204');
  await portal.fill({ 'First code': 'X-0001', 'Last code': 'X-2600' });
  await portal.select('Part', 'RS-152-530');
  await expect(portal.getText(/^Adds 2,600 stations/)).toBeVisible();
  await capture('register-range');
  await portal.click('Cancel');
  await portal.click('Discard');

  const { items } = await callApiAs(admin, '/events?limit=200');
  const { fault } = items.find((event) => event.fault?.isOpen && event.photoIds[0]);
  await portal.open(`/register/rollers/${fault.rollerId}`);
  await capture('roller');
  await portal.click('Record replacement');
  await capture('roller-replace');
  await portal.click('Cancel');
  await portal.follow('Open station');
  await expect(portal.getHeading('Rollers')).toBeVisible();
  await capture('station');
  await portal.open('/catalogue');
  await capture('catalogue');
});

definePortalTour('register reviews', async ({ portal, capture, captureLoadStates }) => {
  const site = await createTestSite();
  const rollerPath = `/register/rollers/${site.rollerIds['C-0001 centre']}`;
  await portal.openAs(site.users.admin, `/register/rollers/${site.rollerIds['C-0004 inner_left']}`);
  await capture('roller-empty');
  await postLog(site, site.users.technician, '/faults', { type: 'noisy', severity: 'minor' });
  await postReplacement(site, { newPartNumber: 'HD-159-530' });
  await postReplacement(site, { reason: 'other', reasonText: 'Hit by a rock' });
  await portal.open(rollerPath);
  await capture('roller-conflict');
  await portal.open('/register');
  await capture('register-conflict');
  await portal.chooseFromMenu('Add', 'One station');
  await portal.dialog.getByRole('button', { name: 'Add station' }).click();
  await capture('register-add-invalid');
  await portal.open('/catalogue');
  await capture('catalogue-unknown');
  await portal.click('Add to catalogue');
  await capture('catalogue-adopt');

  await captureLoadStates('register', '/register', /\/(stations|register)$/);
  await captureLoadStates('station', '/register/stations/1', /\/stations\//);
  await captureLoadStates('roller', rollerPath, /\/rollers\//);
  await captureLoadStates('catalogue', '/catalogue', /parts$/);

  const { id } = await callApiAs(site.users.admin, '/sites', { name: 'Port', timezone: 'UTC' });
  for (const name of ['register', 'catalogue']) {
    await portal.open(`/${name}?site=${id}`);
    await capture(`${name}-empty`);
  }
});

definePortalTour('register import', async ({ portal, capture }) => {
  const site = await createTestSite();
  await postReplacement(site);
  await portal.openAs(site.users.admin, '/register/import');
  await capture('import');

  const storedRows = ['LH', 'C'].map(
    (slot) => `CV-101,C-0001,1.2,Carry,${slot},RS-152-380-6306,,,,,,15/01/2020`,
  );
  const files = [
    {
      name: 'errors',
      text: /errors to correct/,
      rows: [
        ROWS[0].replace('Impact', 'retrun'),
        ROWS[1],
        ROWS[1],
        ROWS[3].replace('07/02', '30/02'),
      ],
    },
    { name: 'columns', text: 'Match the columns', header: HEADER.replace('Side', 'Which') },
    { name: 'dates', text: 'How are the dates written?', rows: [ROWS[3]] },
    { name: 'unreadable', text: 'This file cannot be imported', rows: [] },
    { name: 'preview', text: 'Rollers to import', rows: ['Head end', ...ROWS, ...storedRows] },
  ];
  for (const { name, text, rows, header } of files) {
    await portal.open('/register/import');
    await chooseRegister(portal, rows, header);
    await expect(portal.getText(text)).toBeVisible();
    await capture(`import-${name}`);
  }
  await portal.page.getByRole('tab', { name: /New rollers/ }).click();
  await capture('import-preview-added');

  const heldRoutes: Route[] = [];
  await portal.page.route(/register-imports/, (route) => heldRoutes.push(route));
  await portal.click('Import');
  await capture('import-progress');
  await heldRoutes[0].abort();
  await portal.page.unrouteAll();
  await expect(portal.getButton('Try again')).toBeVisible();
  await capture('import-failed');
  await portal.click('Try again');
  await expect(portal.getHeading('The register is imported')).toBeVisible();
  await capture('import-done');
});
