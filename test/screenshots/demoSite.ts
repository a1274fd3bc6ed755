import { getDemoAccount } from '../e2e/support/demoAccounts';
import { expect } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/Phone';

// The site has 20,000 rollers, and SQLite in a browser stores them slowly.
const BUNDLE_TIMEOUT_MS = 90_000;

/** Signs in, and waits until the demo site is stored on the phone. */
export async function signInToDemoSite(phone: Phone, role: 'technician' | 'planner') {
  await phone.signIn(getDemoAccount(role));
  await expect(phone.getText('CV-101')).toBeVisible({ timeout: BUNDLE_TIMEOUT_MS });
}
