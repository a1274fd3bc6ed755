import { expect, test } from './support/fixtures';
import { findClippedTexts, findUnreachableControls } from './support/layout';

// The tours in test/screenshots apply these checks to every screen. Here each must find a defect.

const SIGN_IN = 'Sign in with your organisation';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ phone }) => {
  await phone.launch({ fontScale: 3.1 });
  await expect(phone.getButton(SIGN_IN)).toBeVisible();
});

test('finds text that is taller than its button', async ({ phone }) => {
  await phone.getButton(SIGN_IN).evaluate((button) => (button.style.height = '56px'));

  expect(await findClippedTexts(phone.page)).toEqual([SIGN_IN]);
});

test('finds text that is wider than its box', async ({ phone }) => {
  await phone.getText(SIGN_IN).evaluate((text) => (text.style.whiteSpace = 'nowrap'));

  expect(await findClippedTexts(phone.page)).toEqual([SIGN_IN]);
});

test('accepts a button that the user can scroll to', async ({ phone }) => {
  await expect(phone.getButton(SIGN_IN)).not.toBeInViewport();

  expect(await findUnreachableControls(phone.page)).toEqual([]);
});

test('finds a button that the user cannot scroll to', async ({ phone }) => {
  await phone.page.addStyleTag({ content: 'div { overflow-y: hidden !important; }' });

  expect(await findUnreachableControls(phone.page)).toEqual([SIGN_IN]);
});

test('finds a button that a fixed footer covers', async ({ phone }) => {
  await phone.page.addStyleTag({
    content: 'body::after { content: ""; position: fixed; inset: 50% 0 0; }',
  });

  expect(await findUnreachableControls(phone.page)).toEqual([SIGN_IN]);
});
