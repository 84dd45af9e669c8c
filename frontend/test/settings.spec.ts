import { button, expect, shown, signIn, test } from './support/fixtures';
import { editSlot, openPlan } from './support/plan';

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const stored = async context => JSON.stringify(await context.storageState({ indexedDB: true }));

async function openSettings(page, account) {
  await page.goto('/app/settings');
  await expect(shown(page, account.email)).toBeVisible();
}

for (const offline of [false, true]) {
  test(`signing out ${offline ? 'offline' : 'online'} clears the cache`, async ({
    page,
    context,
    account,
  }) => {
    await account.addTrip();
    await page.goto('/app/trips');
    await expect.poll(() => stored(context)).toContain('Tokyo adventure');
    await button(page, 'Settings').click();
    await expect(shown(page, account.email)).toBeVisible();
    await context.setOffline(offline);
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect
      .poll(() => stored(context))
      .not.toMatch(new RegExp(`Tokyo adventure|${account.email}|${account.session.token}`));
    if (!offline) {
      await expect(() => expect(account.call('GET', '/me')).rejects.toThrow('401')).toPass();
    }
  });
}

test('signing out asks first when an edit is unsent', async ({ page, account }) => {
  await openPlan(page, await account.addTrip());
  await page.route('**/*', route =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );
  await editSlot(page, 1, 'morning', { title: 'Fish market' });
  await openSettings(page, account);
  await button(page, 'Sign out').click();
  await expect(page.getByText(/1 plan edit has not been sent/)).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('changing the password needs the current one', async ({ page, account }) => {
  await openSettings(page, account);
  await row(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('salt in the air');
  await button(page, 'Save password').click();
  await expect(shown(page, 'This is not your current password.')).toBeVisible();
  await page.getByLabel('Current password').fill(account.password);
  await button(page, 'Save password').click();
  await expect(page.getByText(/Password changed/)).toBeVisible();
  await button(page, 'Sign out').click();
  await signIn(page, { email: account.email, password: 'salt in the air' });
  await expect(button(page, 'Sign in')).toBeHidden();
});

test('deleting the account warns about store billing', async ({ page, account }) => {
  await openSettings(page, account);
  await button(page, 'Delete account').click();
  await expect(page.getByText(/does not cancel store billing/)).toBeVisible();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  const { email, password } = account;
  await expect(
    account.call('POST', '/auth/session', { provider: 'password', email, password }),
  ).rejects.toThrow('401');
});

test('the credits name the sources and the model-written guide', async ({ page, account }) => {
  await openSettings(page, account);
  await row(page, 'Data credits').click();
  for (const name of ['GeoNames', 'OpenStreetMap', 'date-holidays', 'Canada', 'model-written']) {
    await expect(page.getByRole('dialog')).toContainText(name);
  }
});
