import { test as base, expect } from '@playwright/test';
import { createAccount } from '../../../scripts/test-account.cjs';

export { daysFromNow } from '../../../scripts/test-account.cjs';
export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
  baseURL: ({}, use) => use(process.env.SERVER_URL),

  /** Any uncaught error on the page fails the test. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },

  /** A new account, signed in on the page from its first load. */
  account: async ({ baseURL, page }, use) => {
    const account = await createAccount(baseURL);
    await page.addInitScript(session => {
      if (location.pathname.startsWith('/app') && !localStorage.getItem('test-signed-in')) {
        localStorage.setItem('test-signed-in', 'once');
        localStorage.setItem('session', session);
      }
    }, JSON.stringify(account.session));
    await use(account);
  },
});

/** Screens under the top one stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function expectCountdown(page, [days, hours, minutes], label) {
  await expect(shown(page, label)).toBeVisible();
  for (const [unit, value] of Object.entries({ days, hours, minutes })) {
    await expect(page.getByTestId(`countdown-${unit}`)).toHaveText(String(value));
  }
}

/** Doubles the reader's text size, as the browser's own setting does. */
export const doubleTextSize = page => page.addStyleTag({ content: 'html { font-size: 200% }' });

export async function signIn(page, { email, password }, action = 'Sign in') {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, action).click();
}
