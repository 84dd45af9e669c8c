import { button, expect, shown, test as base } from './support/fixtures';
import { ask, editElsewhere, field, slot } from './support/plan';

const GONE = 'This link is no longer shared.';

const test = base.extend({
  /** A page in a browser context of its own, with no account. */
  viewer: async ({ browser }, use) => {
    const context = await browser.newContext();
    const viewer = await context.newPage();
    const errors = [];
    viewer.on('pageerror', error => errors.push(error));
    await use(viewer);
    await context.close();
    expect(errors).toEqual([]);
  },
});

const share = async (account, trip) =>
  `/s/${(await account.call('POST', `/trips/${trip.id}/share`)).token}`;

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('checks 9 and 10: a viewer asks but cannot edit, until the link is revoked', async ({
  page,
  context,
  account,
  viewer,
}) => {
  const child = await account.addCompanion('Mia', `${new Date().getFullYear() - 6}-01-01`);
  const trip = await account.addTrip({ companionIds: [child.id] });
  await editElsewhere(account, trip, 1, 'morning', { title: 'Fish market' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Share').click();
  await button(page, 'Create link').click();
  await button(page, 'Copy link').click();
  await expect(button(page, 'Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(url).toMatch(/\/s\/[\w-]{22}$/);

  await viewer.goto(new URL(url).pathname);
  await expect(viewer.getByTestId('countdown-days')).toBeVisible();
  await slot(viewer, 1, 'morning').getByText('Fish market').click();
  await expect(viewer.getByRole('textbox')).toHaveCount(0);
  await expect(viewer.locator('body')).not.toContainText('Mia');

  await openTab(viewer, 'Questions');
  await field(viewer, 'Your name (optional)').fill('Gran');
  await ask(viewer, 'What should we pack?');
  await expect(shown(viewer, '4 of 5 left')).toBeVisible();
  const [{ answer }] = await account.call('GET', `/trips/${trip.id}/questions`);
  await expect(viewer.getByTestId('exchange')).toHaveText([`GranWhat should we pack?${answer}`]);

  await button(page, 'Revoke link').click();
  await button(page, 'Revoke').click();
  await expect(button(page, 'Create link')).toBeVisible();
  await expect(shown(viewer, GONE)).toBeVisible({ timeout: 20_000 });
  await expect(viewer.locator('body')).not.toContainText('Tokyo');
  await viewer.reload();
  await expect(shown(viewer, GONE)).toBeVisible();
});

test('in the app, a signed-out viewer with no questions left is sent to the owner', async ({
  account,
  viewer,
}) => {
  const trip = await account.addTrip();
  for (let asked = 0; asked < 5; asked++) {
    await account.call('POST', `/trips/${trip.id}/questions`, { text: 'What should we pack?' });
  }
  await viewer.goto(`/app${await share(account, trip)}`);
  await openTab(viewer, 'Questions');
  await ask(viewer, 'One more?');
  await expect(viewer.getByRole('alert')).toContainText("ask the trip's owner");

  await openTab(viewer, 'Plan');
  await openTab(viewer, 'Questions');
  await expect(field(viewer, 'Your question')).toHaveValue('One more?');
  await button(viewer, 'Back').click();
  await expect(viewer.getByLabel('E-mail')).toBeVisible();
});

test('markup in any field stays text', async ({ account, viewer }) => {
  const markup = label => `<script>${label}()</script>`;
  const trip = await account.addTrip({ name: markup('trip') });
  await editElsewhere(account, trip, 1, 'morning', {
    title: markup('title'),
    notes: markup('notes'),
  });
  await viewer.goto(await share(account, trip));
  for (const label of ['trip', 'title', 'notes']) {
    await expect(viewer.locator('#root')).toContainText(markup(label));
  }
  await openTab(viewer, 'Questions');
  await field(viewer, 'Your name (optional)').fill(markup('who'));
  await ask(viewer, markup('asked'));
  await expect(viewer.getByTestId('exchange')).toContainText(markup('who') + markup('asked'));
  await expect(viewer.locator('script')).toHaveCount(1);
});

test('the page keeps to its size budget, and to our origin', async ({
  account,
  viewer,
  baseURL,
}) => {
  const path = await share(account, await account.addTrip());
  const requests = [];
  viewer.on('request', request => requests.push(request));
  await viewer.setExtraHTTPHeaders({ 'accept-encoding': 'gzip' });
  await viewer.goto(path);
  await expect(viewer.getByTestId('countdown-days')).toBeVisible();

  const bytes = { script: 0, all: 0 };
  for (const request of requests) {
    expect(new URL(request.url()).origin).toBe(baseURL);
    const { responseBodySize } = await request.sizes();
    bytes.all += responseBodySize;
    bytes.script += request.resourceType() === 'script' ? responseBodySize : 0;
  }
  expect(bytes.script).toBeGreaterThan(0);
  expect(bytes.script).toBeLessThanOrEqual(225_000);
  expect(bytes.all).toBeLessThanOrEqual(300_000);
});
