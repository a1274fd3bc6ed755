import { expect, test } from '../support/fixtures';
import type { Portal } from '../support/Portal';
import { callApiAs, type TestSite } from '../support/server';

async function listPhoneTemplates(site: TestSite) {
  return (await callApiAs(site.users.technician, `/sites/${site.siteId}/bundle`)).templates;
}

async function publish(portal: Portal) {
  await portal.click('Publish');
  await portal.submitDialog('Publish');
}

const getPreview = (portal: Portal) => portal.page.getByRole('region', { name: 'Phone preview' });

test.beforeEach(({ portal, site }) =>
  portal.openAs(site.users.admin, `/templates/${site.templateId}`),
);

test('the preview follows what is typed and switched', async ({ portal }) => {
  await portal.fill({ Question: 'Is the belt centred?' });
  await portal.getField('Allow photos').uncheck();
  await expect(getPreview(portal)).toContainText('Is the belt centred?');
  await expect(getPreview(portal)).not.toContainText('Add photo');
});

test('a draft survives a reload and stays off phones', async ({ portal, site }) => {
  await portal.fill({ 'Choice 1': 'Dead centre' });
  await portal.click('Save draft');
  await expect(portal.getText(/^Draft saved/)).toBeVisible();
  await portal.page.reload();
  await expect(portal.getField('Choice 1')).toHaveValue('Dead centre');
  expect((await listPhoneTemplates(site))[0].version).toBe(1);
});

test('questions reordered by keyboard reach phones in that order', async ({ portal, site }) => {
  await portal.getButton('Reorder question 2').press('Space');
  await portal.page.keyboard.press('ArrowDown');
  await portal.page.keyboard.press('Space');
  await publish(portal);
  const [template] = await listPhoneTemplates(site);
  expect(template.questions.map(({ id }) => id)).toEqual(['q1', 'q3', 'q2']);
});

test('publishing points at an incomplete question', async ({ portal }) => {
  await portal.click('Add question');
  await portal.click(/^1 Is the belt/);
  await portal.click('Publish');
  await expect(portal.getText('Write the question.')).toBeVisible();
  await expect(portal.getField('Question')).toBeFocused();
});

test('a deleted question can be brought back', async ({ portal }) => {
  await portal.chooseFromMenu('Actions for question 2', 'Delete');
  await expect(portal.getText('Questions (2)')).toBeVisible();
  await portal.click('Undo');
  await expect(portal.getText('No changes')).toBeVisible();
});

test('leaving asks before unsaved changes are lost', async ({ portal }) => {
  await portal.fill({ 'Template name': 'Unsaved' });
  await portal.openSection('Users');
  await portal.submitDialog('Keep editing');
  await expect(portal.getField('Template name')).toHaveValue('Unsaved');
});

test('a save by someone else loses nothing that was typed', async ({ portal, site }) => {
  await portal.fill({ 'Template name': 'Mine' });
  const path = `/templates/${site.templateId}`;
  const { content, editCount } = await callApiAs(site.users.admin, path);
  await callApiAs(site.users.admin, `${path}/versions`, { content, editCount });
  await portal.click('Keep mine');
  await publish(portal);
  expect(await listPhoneTemplates(site)).toMatchObject([{ name: 'Mine', version: 3 }]);
});

test('an earlier version can be read and edited again', async ({ portal }) => {
  await portal.fill({ Question: 'Reworded?' });
  await publish(portal);
  await portal.getText('Versions (2)').click();
  await portal.click('View version 1');
  await portal.submitDialog('Edit from this version');
  await expect(portal.getField('Question')).toHaveValue('Is the belt tracking centrally?');
});

test('retiring warns about queued inspections, and can be undone', async ({ portal, site }) => {
  await portal.chooseFromMenu('Actions for this template', 'Retire');
  await expect(portal.dialog).toContainText('Retry works once you restore');
  await portal.submitDialog('Retire');
  expect(await listPhoneTemplates(site)).toEqual([]);
  await portal.chooseFromMenu('Actions for this template', 'Restore');
  await expect.poll(() => listPhoneTemplates(site)).toHaveLength(1);
});

test('a template is copied to another conveyor', async ({ portal, site }) => {
  const conveyor = { code: 'CV-900', name: 'Reclaim' };
  await callApiAs(site.users.admin, `/sites/${site.siteId}/conveyors`, conveyor);
  await portal.chooseFromMenu('Actions for this template', 'Copy to other conveyors');
  await portal.getField('CV-900 · Reclaim').check();
  await portal.submitDialog('Copy');
  await portal.follow('Templates');
  await expect(portal.getRows('CV-900')).toContainText('Version 1 published');
});

test('a draft from the starter checklist can be deleted', async ({ portal }) => {
  await portal.follow('Templates');
  await portal.click('New template');
  await portal.fill({ Name: 'Monthly' });
  await portal.submitDialog('Create draft');
  await expect(portal.getText('Questions (30)')).toBeVisible();
  await portal.fill({ 'Choice 1': 'Edited' });
  await portal.chooseFromMenu('Actions for this template', 'Delete template');
  await portal.submitDialog('Delete template');
  await expect(portal.getRows()).toHaveCount(1);
});
