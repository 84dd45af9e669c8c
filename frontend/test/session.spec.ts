import { createAccount } from '../../scripts/test-account.cjs';
import { button, expect, shown, signIn, test } from './support/fixtures';

const API = /^http:\/\/[^/]+\/(?!app\/)/;

const cachedRows = page =>
  page.evaluate(async () => {
    const opened = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await opened(indexedDB.open('vacation-countdown'));
    const [store] = database.objectStoreNames;
    const rows = await opened(database.transaction(store).objectStore(store).getAll());
    database.close();
    return JSON.stringify(rows);
  });

async function openCachedTrip(page, account) {
  const trip = await account.addTrip();
  await page.goto(`/app/trips/${trip.id}`);
  await expect(shown(page, 'until you leave')).toBeVisible();
  await expect.poll(() => cachedRows(page)).toContain('Tokyo adventure');
  return trip;
}

test('a mistake at sign-in is named, and what was typed stays', async ({ page, baseURL }) => {
  const { email } = await createAccount(baseURL);
  await page.goto('/');
  await signIn(page, { email: 'not an address', password: 'whatever it is' });
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await signIn(page, { email, password: 'the wrong one' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
});

test('a link opened while signed out is followed after signing in', async ({ page, baseURL }) => {
  const account = await createAccount(baseURL);
  const trip = await account.addTrip();
  await page.goto(`/app/trips/${trip.id}`);
  await signIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });
  await expect(page.getByTestId('countdown-days')).toBeVisible();
});

test("the browser's back, forward and reload work", async ({ page, account }) => {
  const trip = await account.addTrip();
  await page.goto('/');
  await page.getByRole('button', { name: /^Tokyo adventure/ }).click();
  await expect(page).toHaveURL(`/app/trips/${trip.id}`);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();
  await page.goForward();
  await page.getByRole('tab', { name: 'Book' }).click();
  await expect(page).toHaveURL(`/app/trips/${trip.id}/book`);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Book' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('countdown-days')).toBeVisible();
});

test('a link to a deleted trip says so', async ({ page, account }) => {
  const trip = await openCachedTrip(page, account);
  await account.call('DELETE', `/trips/${trip.id}`);
  await page.reload();
  await button(page, 'See your trips').click();
  await expect(shown(page, 'No trips yet')).toBeVisible();
});

test('cached trips are painted before any request answers', async ({ page, account }) => {
  await openCachedTrip(page, account);
  await page.route(API, () => {});
  await page.reload();
  await expect(page.getByTestId('countdown-days')).toBeVisible();
});

for (const [cause, answer] of Object.entries({
  'no route to the API': route => route.abort(),
  'a gateway error': route => route.fulfill({ status: 502, body: 'Bad gateway' }),
  'a Wi-Fi sign-in page': route => route.fulfill({ contentType: 'text/html', body: '<p>Hotel' }),
  "a proxy's 401": route => route.fulfill({ status: 401, body: 'Log in to the proxy' }),
})) {
  test(`${cause} means offline, and signs nobody out`, async ({ page, account }) => {
    const trip = await openCachedTrip(page, account);
    await page.route(API, answer);
    await page.reload();
    await expect(shown(page, 'Offline').first()).toBeVisible();
    await expect(page.getByTestId('countdown-days')).toBeVisible();

    await account.call('PATCH', `/trips/${trip.id}`, { name: 'Renamed' });
    await page.unroute(API);
    await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
    await expect(shown(page, 'Offline')).toHaveCount(0);
  });
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens with no network and ticks', async ({ page, context, account }) => {
    await openCachedTrip(page, account);
    await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
    await context.setOffline(true);
    const cold = await context.newPage();
    await cold.goto(page.url());
    const seconds = cold.getByTestId('countdown-seconds');
    await expect(seconds).not.toHaveText(await seconds.textContent());
    await expect(shown(cold, 'Offline').first()).toBeVisible();
  });
});

test('a 401 returns to Sign-in, and the next account sees nothing of the last', async ({
  page,
  account,
  baseURL,
}) => {
  await openCachedTrip(page, account);
  await account.call('DELETE', '/auth/session');
  await page.reload();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(() => cachedRows(page)).not.toContain('Tokyo adventure');
  expect(await page.evaluate(() => localStorage.getItem('session'))).toBeNull();

  await signIn(page, await createAccount(baseURL));
  await expect(shown(page, 'No trips yet')).toBeVisible();
});
