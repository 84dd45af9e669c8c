import { button, expect, shown, test } from './support/fixtures';
import { ask, expectPaywall, field, openQuestions, postsTo } from './support/plan';

const WEATHER = 'What will the weather be like?';
const PACKING = 'What should we pack?';

const exchanges = page => page.getByTestId('exchange');
const savedThread = (account, trip) => account.call('GET', `/trips/${trip.id}/questions`);

async function useUp(account, trip, count) {
  for (let asked = 0; asked < count; asked++) {
    await account.call('POST', `/trips/${trip.id}/questions`, { text: WEATHER });
  }
}

test('each sample question gets an answer, which stays with the trip', async ({
  page,
  account,
}) => {
  const child = await account.addCompanion('Mia', `${new Date().getFullYear() - 6}-01-01`);
  for (const [sample, companionIds] of [
    [WEATHER, []],
    [PACKING, []],
    ['What can we do on a rainy day?', []],
    ['What can we do with the children?', [child.id]],
  ]) {
    const trip = await account.addTrip({ companionIds });
    await openQuestions(page, trip);
    await expect(shown(page, '5 of 5 left')).toBeVisible();
    await button(page, sample).click();

    await expect(shown(page, '4 of 5 left')).toBeVisible();
    const [{ answer }] = await savedThread(account, trip);
    await expect(exchanges(page)).toHaveText([`You${sample}${answer}`]);
  }
});

test('check 6: a sixth question opens the Paywall, unsent and still typed', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip();
  await useUp(account, trip, 5);
  await openQuestions(page, trip);
  await expect(shown(page, '0 of 5 left')).toBeVisible();
  const posts = postsTo(page, '/questions');

  await ask(page, PACKING);
  await expectPaywall(page);
  await page.goBack();

  await expect(field(page, 'Your question')).toHaveValue(PACKING);
  expect(posts).toEqual([]);
  expect(await savedThread(account, trip)).toHaveLength(5);
});

test('a 402 opens the Paywall and hands the question back', async ({ page, account }) => {
  const trip = await account.addTrip();
  await openQuestions(page, trip);
  await page.route('**/questions', async route => {
    if (route.request().method() === 'POST') {
      await useUp(account, trip, 5);
    }
    await route.continue();
  });

  await ask(page, PACKING);
  await expectPaywall(page);
  await page.goBack();
  await expect(field(page, 'Your question')).toHaveValue(PACKING);
  await expect(shown(page, '0 of 5 left')).toBeVisible();
});

test('a question that cannot be answered says why and costs nothing', async ({ page, account }) => {
  const trip = await account.addTrip();
  await openQuestions(page, trip);
  await ask(page, 'Who won the football in 1966?');

  await expect(exchanges(page)).toContainText('Not answered');
  const [{ answer }] = await savedThread(account, trip);
  await expect(exchanges(page)).toContainText(answer);
  await expect(shown(page, '5 of 5 left')).toBeVisible();
  await expect(button(page, 'Try again')).toBeEnabled();
});

test('after 30 seconds a question fails, and its retry has the same key', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip();
  // The browser times a request by the real clock, so the 30 seconds are cut to one.
  await page.addInitScript(() => {
    const timeout = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(ms) {
        timeout.set.call(this, window['hurry'] && ms === 30_000 ? 1000 : ms);
      },
    });
  });
  await openQuestions(page, trip);
  const posts = postsTo(page, '/questions');
  await page.route('**/questions', route =>
    route.request().method() === 'POST' && posts.length === 1 ? undefined : route.continue(),
  );

  await page.evaluate(() => (window['hurry'] = true));
  await ask(page, PACKING);
  await expect(exchanges(page)).toContainText('The server took too long to answer.');
  await page.evaluate(() => (window['hurry'] = false));
  await button(page, 'Try again').click();

  await expect(shown(page, '4 of 5 left')).toBeVisible();
  await expect(exchanges(page)).toHaveCount(1);
  const [first, second] = posts.map(post => post.headers()['idempotency-key']);
  expect(first).toBeTruthy();
  expect(second).toBe(first);
});

test('a question whose reply is lost shows once, with its answer', async ({ page, account }) => {
  const trip = await account.addTrip();
  await openQuestions(page, trip);
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/questions', async route => {
    if (route.request().method() !== 'POST') {
      return route.continue();
    }
    await released;
    await route.fetch();
    await route.abort();
  });

  await ask(page, PACKING);
  await expect(page.getByLabel('Waiting for the answer')).toBeVisible();
  release();

  await expect(shown(page, '4 of 5 left')).toBeVisible();
  const [{ answer }] = await savedThread(account, trip);
  await expect(exchanges(page)).toHaveText([`You${PACKING}${answer}`]);
});

test("a relative's question appears by itself, with their name", async ({
  page,
  account,
  request,
}) => {
  const trip = await account.addTrip();
  const { token: shareToken } = await account.call('POST', `/trips/${trip.id}/share`);
  await page.clock.install();
  await openQuestions(page, trip);
  await expect(button(page, WEATHER)).toBeVisible();

  const session = await request.post('/auth/session', { data: { provider: 'share', shareToken } });
  await request.post(`/share/${shareToken}/questions`, {
    headers: { authorization: `Bearer ${(await session.json()).token}` },
    data: { text: PACKING, viewerLabel: 'Grandma' },
  });
  await page.clock.runFor(10_000);

  await expect(exchanges(page)).toContainText(`Grandma${PACKING}`);
  await expect(shown(page, '4 of 5 left')).toBeVisible();
});

test('a premium trip has no counter, and its fair-use limit is no Paywall', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip();
  await account.unlock(trip);
  await useUp(account, trip, 100);
  await openQuestions(page, trip);

  await expect(exchanges(page)).toHaveCount(20);
  await expect(exchanges(page).last()).toBeInViewport();
  await button(page, 'Show earlier').click();
  await expect(exchanges(page)).toHaveCount(40);
  await expect(page.getByText('of 5 left')).toBeHidden();

  await ask(page, PACKING);
  await expect(page.getByRole('alert')).toContainText('100');
  await expect(field(page, 'Your question')).toHaveValue(PACKING);
});

test('a question past the limit is refused beside the field', async ({ page, account }) => {
  await openQuestions(page, await account.addTrip());
  const posts = postsTo(page, '/questions');
  await ask(page, 'a'.repeat(501));
  await expect(page.getByRole('alert')).toHaveText('Use at most 500 characters.');
  await expect(field(page, 'Your question')).toHaveValue('a'.repeat(501));
  expect(posts).toEqual([]);
});
