import { button, expect, shown, test } from './support/fixtures';
import { ask, expectPaywall, field, openQuestions } from './support/plan';

const saved = (account, trip) => account.call('GET', `/trips/${trip.id}`);

async function openPaywall(page, trip) {
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Upgrade').click();
  await expectPaywall(page);
}

const expectPaywallClosed = page => expect(page).not.toHaveURL(/\/upgrade/);

test('check 12: the unlock upgrades one trip, and returns to the typed question', async ({
  page,
  account,
}) => {
  const [trip, other] = [await account.addTrip(), await account.addTrip()];
  for (let asked = 0; asked < 5; asked++) {
    await account.call('POST', `/trips/${trip.id}/questions`, { text: 'What should we pack?' });
  }
  await openQuestions(page, trip);
  await expect(shown(page, '0 of 5 left')).toBeVisible();
  await ask(page, 'Which plugs do we need?');
  await expect(shown(page, 'This trip has used its 5 free questions.')).toBeVisible();
  await expect(page.getByText('Test billing')).toBeVisible();
  await button(page, 'Unlock for £4.99').click();

  await expectPaywallClosed(page);
  await expect(field(page, 'Your question')).toHaveValue('Which plugs do we need?');
  expect(await saved(account, trip)).toMatchObject({ tier: 'unlocked', premium: true });
  expect(await saved(account, other)).toMatchObject({ premium: false });
});

test('Restore finds nothing at first, and Premium covers every trip', async ({ page, account }) => {
  const [trip, other] = [await account.addTrip(), await account.addTrip()];
  await openPaywall(page, trip);
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Found no Premium subscription')).toBeVisible();
  await button(page, 'Subscribe for £19.99 a year').click();

  await expectPaywallClosed(page);
  expect(await saved(account, other)).toMatchObject({ tier: 'free', premium: true });
});

test('a kept unlock is offered in place of a new one', async ({ page, account }) => {
  const trip = await account.addTrip();
  await account.call('POST', '/purchases', {
    store: 'apple',
    productId: 'trip_unlock',
    receipt: `local:${trip.id}`,
  });
  await openPaywall(page, trip);
  await button(page, 'Use my unlock').click();

  await expectPaywallClosed(page);
  expect(await account.call('GET', '/purchases')).toMatchObject([{ tripId: trip.id }]);
});

test('with store billing, a browser points to the phone app', async ({ page, account }) => {
  await page.route('**/features', route =>
    route.fulfill({ json: { billing: 'store', appleSignIn: false, googleClientId: null } }),
  );
  await openPaywall(page, await account.addTrip());

  await expect(page.getByText('Upgrades are sold in the phone app')).toBeVisible();
  await expect(button(page, 'Restore purchases')).toHaveCount(0);
});
