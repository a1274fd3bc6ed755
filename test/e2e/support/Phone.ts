import { expect, type Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';
import type { Account } from './server';

export interface PhoneSettings {
  apiUrl?: string;
  fontScale?: number;
  camera?: 'denied';
  library?: 'denied';
  /** The link that opens the app. */
  link?: string;
}

/** The app in the browser preview, driven as its user would. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Starts the app afresh. Its stored data stays, as after a kill. */
  async launch(settings: PhoneSettings = {}) {
    const query = new URLSearchParams({ apiUrl: API_URL, ...settings } as Record<string, string>);
    await this.page.goto('about:blank');
    await this.page.goto(`${PREVIEW_URL}/?${query}`);
  }

  async signIn({ email, password }: Account, expectedButton = 'Settings') {
    const popupPromise = this.page.waitForEvent('popup');
    await this.tap(/Sign in with your organisation|Try again/);
    const popup = await popupPromise;
    await popup.getByLabel('Email').fill(email);
    await popup.getByLabel('Password', { exact: true }).fill(password);
    await popup.getByRole('button', { name: 'Sign in' }).click();
    await expect(this.getButton(expectedButton)).toBeVisible();
  }

  async launchAs(account: Account, settings: PhoneSettings = {}) {
    await this.launch(settings);
    await this.signIn(account);
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Leaves the requests to `url` pending. The returned function fails them, and any later ones. */
  async holdRequests(url: string): Promise<() => void> {
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    await this.page.route(url, (route) => failure.then(() => route.abort()));
    return failRequests;
  }

  /** A string must be the whole name. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that the top one covers. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getLoadingIndicator() {
    return this.page.getByRole('progressbar');
  }

  getToast() {
    return this.page.getByRole('status');
  }

  tap(name: string | RegExp) {
    return this.getButton(name).first().click();
  }

  choose(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  async selectOption(triggerName: string | RegExp, optionName: string | RegExp) {
    await this.tap(triggerName);
    await this.page.getByRole('menuitem', { name: optionName }).click();
  }

  async addPhoto(file: { name: string; mimeType: string; buffer: Buffer }) {
    await this.tap(/Add photo/);
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.tap('Take a photo');
    await (await chooserPromise).setFiles(file);
  }

  /** Answers one question for each label, and moves on after each. */
  async answer(choiceLabels: string[]) {
    for (const label of choiceLabels) {
      await this.choose(label);
      await this.tap(/^(Next|Review)$/);
    }
  }

  /** Runs the test site's three-question template from the Inspect tab. */
  async submitDailyWalk(choiceLabels = ['Tracking true', 'All in place', 'Working']) {
    await this.tap(/Daily walk/);
    await this.answer(choiceLabels);
    await this.tap('Submit inspection');
  }

  /** Waits until a toast has come and gone. */
  async waitForToast() {
    await expect(this.getToast()).toBeVisible();
    await expect(this.getToast()).toBeHidden();
  }

  /** Resolves to the text of the system sheet that `action` opens. */
  async readSystemSheet(action: () => Promise<unknown>): Promise<string> {
    const messagePromise = this.page.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss();
      return dialog.message();
    });
    await action();
    return messagePromise;
  }

  /** A drawn JPEG of the given size, in the form that `addPhoto` takes. */
  async createPhoto(width = 2000, height = 1500) {
    const dataUrl = await this.page.evaluate(
      (size) => {
        const canvas = Object.assign(document.createElement('canvas'), size);
        const context = canvas.getContext('2d')!;
        context.fillStyle = 'dimgray';
        context.fillRect(0, 0, size.width, size.height);
        context.fillStyle = 'sienna';
        context.fillRect(size.width / 8, size.height / 2.5, size.width * 0.75, size.height / 5);
        return canvas.toDataURL('image/jpeg');
      },
      { width, height },
    );
    const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  }
}
