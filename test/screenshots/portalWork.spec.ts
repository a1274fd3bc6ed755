import { getDemoAccount } from '../e2e/support/demoAccounts';
import { API_URL } from '../e2e/support/environment';
import { expect } from '../e2e/support/fixtures';
import { callApiAs, createTestSite, submitInspection } from '../e2e/support/server';
import { definePortalTour } from './portalTour';

definePortalTour('events and inspections', async ({ portal, capture }) => {
  const { page } = portal;
  await portal.openAs(getDemoAccount('admin'), '/events');
  await capture('events');
  await portal.click(/^Period/);
  await capture('events-period');
  await page.keyboard.press('Escape');
  await page.getByLabel('Select all on this page').check();
  await capture('events-selected');
  await portal.click('Close with note');
  await capture('events-close');

  const { items } = await callApiAs(getDemoAccount('admin'), '/events?limit=200');
  for (const sourceType of ['fault', 'inspection_answer']) {
    const event = items.find(
      (item) => item.sourceType === sourceType && item.priority === 'critical' && item.photoIds[0],
    );
    await portal.open(`/events/${event.id}`);
    await capture(`event-${sourceType}`);
  }
  await portal.click(/^Open photo 1/);
  await capture('photo');
  await page.keyboard.press('Escape');
  await portal.follow('Open the inspection');
  await expect(portal.getHeading('All answers')).toBeVisible();
  await capture('inspection');
  await portal.open('/inspections');
  await capture('inspections');
  await portal.open('/inspections?search=zzz');
  await capture('inspections-no-match');
});

definePortalTour('work states', async ({ portal, capture, captureLoadStates }) => {
  const site = await createTestSite();
  await portal.openAs(site.users.planner, '/events');
  await capture('events-empty');
  await portal.open('/inspections');
  await capture('inspections-empty');
  await captureLoadStates('events', '/events', /\/events/);
  await captureLoadStates('inspections', '/inspections', /\/inspections/);

  const inspection = await submitInspection(site, ['Tracking true', 'Guard missing']);
  const [event] = (await callApiAs(site.users.planner, '/events')).items;
  await captureLoadStates('event', `/events/${event.id}`, /\/events\/\d/);
  await captureLoadStates('inspection', `/inspections/${inspection.id}`, /\/inspections\//);
  await captureLoadStates('portal', '/events', /^\/me$/);
  const pagesByName = { 'event-missing': '/events/0', 'not-found': '/x', forbidden: '/users' };
  for (const [name, path] of Object.entries(pagesByName)) {
    await portal.open(path);
    await capture(name);
  }
});

definePortalTour('navigation', async ({ portal, capture }) => {
  const { page } = portal;
  const site = await createTestSite();
  await portal.openAs(site.users.admin, '/events');
  await page.keyboard.press('Tab');
  await capture('skip-link');
  await page.keyboard.press('Enter');
  if (await portal.getButton('Menu').isVisible()) {
    await portal.click('Menu');
    await capture('menu');
  }
  await page.route(/UsersPage/, (route) => route.abort());
  await portal.openSection('Users');
  await expect(portal.getButton('Reload')).toBeVisible();
  await capture('page-failed');
  const otherTab = await page.context().newPage();
  await otherTab.goto(`${API_URL}/portal/events`);
  await otherTab.getByRole('button', { name: 'Sign out' }).click();
  await expect(portal.getButton('Sign in again')).toBeVisible();
  await capture('session-ended');
});
