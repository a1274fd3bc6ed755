import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';
import type { Account } from './server';

/** Fills in the server's sign-in page. */
export async function submitCredentials(page: Page, { email, password }: Account) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens a password link and uses it. */
export async function setPassword(page: Page, linkUrl: string, password: string) {
  await page.goto(linkUrl);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Your password is saved' })).toBeVisible();
}

/** The portal's production build, driven as its user would. Names given as strings are exact. */
export class Portal {
  constructor(readonly page: Page) {}

  get dialog() {
    return this.page.getByRole('dialog');
  }

  /** `path` is below /portal, such as "/events?status=all". */
  async open(path = '/') {
    await this.page.goto(`${API_URL}/portal${path}`);
  }

  async signIn(account: Account) {
    await submitCredentials(this.page, account);
    await expect(this.page.getByRole('heading', { level: 1 })).toBeVisible();
    await this.page.waitForURL((url) => /^\/portal\/(?!auth)/.test(url.pathname));
  }

  async openAs(account: Account, path = '/') {
    await this.open(path);
    await this.signIn(account);
  }

  openSection(label: string) {
    return this.page.getByRole('navigation').getByRole('link', { name: label }).click();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea'));
  }

  /** The table's body rows that contain `text`. */
  getRows(text: string | RegExp = '') {
    return this.page.locator('tbody tr').filter({ hasText: text });
  }

  click(name: string | RegExp) {
    return this.getButton(name).first().click();
  }

  follow(name: string | RegExp) {
    return this.page.getByRole('main').getByRole('link', { name, exact: true }).first().click();
  }

  async fill(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  /** Searches a select field, and picks the option that contains `text`. */
  async select(label: string, text: string) {
    await this.getField(label).fill(text);
    await this.page.getByRole('option', { name: text }).first().click();
  }

  /** For action menus, filters and the site switcher. */
  async chooseFromMenu(buttonName: string | RegExp, itemName: string | RegExp) {
    await this.click(buttonName);
    await this.page.getByRole('menuitem', { name: itemName, exact: true }).click();
  }

  /** Clicks a button of the open dialog, and waits until that dialog has gone. */
  async submitDialog(buttonName: string | RegExp) {
    const button = this.dialog.getByRole('button', { name: buttonName, exact: true });
    await button.click();
    await expect(button).toBeHidden();
  }

  /** Resolves to the file that a button downloads. */
  async download(buttonName: string) {
    const downloadPromise = this.page.waitForEvent('download');
    await this.click(buttonName);
    const download = await downloadPromise;
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  /** Waits until nothing is loading or moving. */
  async waitUntilSettled() {
    await expect(this.page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    await this.waitForAnimations();
  }

  async waitForAnimations() {
    await this.page.evaluate(async () => {
      // A transition starts two frames after the render that causes it.
      for (let index = 0; index < 4; index++) await new Promise(requestAnimationFrame);
      const finiteAnimations = document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
    });
  }

  /** The serious and critical findings of axe on the current page. */
  async findAccessibilityViolations() {
    await this.waitForAnimations();
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }
}
