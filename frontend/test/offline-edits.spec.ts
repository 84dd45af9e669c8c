import { button, daysFromNow, expect, shown, test } from './support/fixtures';
import {
  editElsewhere,
  editSlot,
  expectSaved,
  field,
  flightMode,
  generate,
  openPlan,
  reconnect,
  savedSlot,
  slot,
  typeInSlot,
} from './support/plan';

const THREE_DAYS = { startDate: daysFromNow(60), endDate: daysFromNow(62) };

async function offlineOnPlan(page, account) {
  const trip = await account.addTrip(THREE_DAYS);
  await openPlan(page, trip);
  await flightMode(page.context());
  return trip;
}

const expectAllSent = page => expect(page.getByText(/Waiting to send|Saving…/)).toHaveCount(0);

test('a trip never opened has its plan and answers offline, after a restart', async ({
  page,
  context,
  account,
}) => {
  const trip = await account.addTrip(THREE_DAYS);
  const { days } = await generate(account, trip);
  const text = 'What should we pack?';
  const { answer } = await account.call('POST', `/trips/${trip.id}/questions`, { text });
  const fetched = ['plan', 'questions'].map(path => page.waitForResponse(`**/${trip.id}/${path}`));
  await page.goto('/app/trips');
  await Promise.all(fetched.map(async reply => (await reply).finished()));
  await flightMode(context);

  // The cache is written a moment after the replies.
  await expect(async () => {
    await page.goto(`/app/trips/${trip.id}`);
    await expect(slot(page, 2, 'morning')).toContainText(days[1].slots[0].title);
  }).toPass();
  await expect(shown(page, 'until you leave')).toBeVisible();
  await expect(page.getByText(/^Offline\. You can still edit/)).toBeVisible();
  await expect(button(page, 'Rebuild all')).toBeDisabled();
  await expect(button(page, 'Regenerate day 1')).toBeDisabled();

  await page.getByRole('tab', { name: 'Questions' }).click();
  await expect(page.getByTestId('exchange')).toContainText(answer);
  await expect(page.getByText(/^Offline\. Ask/)).toBeVisible();
  await field(page, 'Your question').fill('Will it rain?');
  await expect(button(page, 'Send')).toBeDisabled();
  await reconnect(context);
  await expect(button(page, 'Send')).toBeEnabled();
});

test('offline edits merge, survive a restart and arrive in order', async ({
  page,
  context,
  account,
}) => {
  const trip = await account.addTrip(THREE_DAYS);
  await editElsewhere(account, trip, 2, 'morning', { title: 'Old', notes: 'Old notes' });
  await openPlan(page, trip);
  await flightMode(context);
  await editSlot(page, 3, 'evening', { title: 'First' });
  await editSlot(page, 2, 'morning', { title: 'A' });
  await editSlot(page, 2, 'morning', { title: 'B' });
  await editSlot(page, 2, 'morning', { notes: '' });

  await page.reload();
  await expect(slot(page, 2, 'morning')).toHaveText('MorningWaiting to sendB');
  const arrived = [];
  page.on('response', reply => {
    if (reply.request().method() === 'PATCH') {
      arrived.push(reply.request().postDataJSON().title);
    }
  });
  await reconnect(context);

  await expectSaved(account, trip, 2, 'morning', { title: 'B', notes: '', source: 'manual' });
  await expectAllSent(page);
  expect(arrived).toEqual(['First', 'B']);
});

for (const [fate, finish] of Object.entries({
  late: (route, response) => route.fulfill({ response }),
  lost: route => route.abort(),
})) {
  test(`an edit typed over one whose reply is ${fate} is no clash`, async ({ page, account }) => {
    const trip = await account.addTrip(THREE_DAYS);
    await openPlan(page, trip);
    let release;
    const released = new Promise(resolve => (release = resolve));
    const holdReply = async route => {
      const response = await route.fetch();
      await released;
      await finish(route, response);
    };
    await page.route('**/slots/*', holdReply, { times: 1 });

    await editSlot(page, 1, 'morning', { title: 'A' });
    await expectSaved(account, trip, 1, 'morning', { title: 'A' });
    await editSlot(page, 1, 'morning', { title: 'B' });
    release();

    await expectSaved(account, trip, 1, 'morning', { title: 'B' });
    await expect(slot(page, 1, 'morning')).toHaveText('MorningB');
  });
}

for (const [choice, kept] of [
  ['Keep mine', 'Zoo'],
  ['Keep this one', 'Aquarium'],
]) {
  test(`a clash shows both texts, and "${choice}" settles it`, async ({ page, account }) => {
    const trip = await offlineOnPlan(page, account);
    await editSlot(page, 2, 'morning', { title: 'Zoo' });
    await editSlot(page, 3, 'morning', { title: 'Market' });
    await editElsewhere(account, trip, 2, 'morning', { title: 'Aquarium' });
    await reconnect(page.context());

    await expectSaved(account, trip, 3, 'morning', { title: 'Market' });
    await page.reload();
    await expect(slot(page, 2, 'morning')).toContainText(/Your editZoo.*Now in the planAquarium/);
    await expect(page.getByText("An edit wasn't saved. See day 2 below.")).toBeVisible();
    expect((await savedSlot(account, trip, 2, 'morning')).title).toBe('Aquarium');

    await button(page, choice).click();
    await expect(slot(page, 2, 'morning')).toHaveText(`Morning${kept}`);
    await expectSaved(account, trip, 2, 'morning', { title: kept });
  });
}

test('an edit whose day has gone is shown until it is discarded', async ({ page, account }) => {
  const trip = await offlineOnPlan(page, account);
  await editSlot(page, 3, 'evening', { title: 'Fireworks', notes: 'By the river' });
  await account.call('PATCH', `/trips/${trip.id}`, { endDate: daysFromNow(61) });
  await reconnect(page.context());

  await expect(page.getByText('Its day is no longer part of the trip.')).toBeVisible();
  await expect(shown(page, 'By the river')).toBeVisible();

  await button(page, 'Discard').click();
  await button(page, 'Discard text').click();
  await expect(page.getByText('Fireworks')).toBeHidden();
});

test('an edit whose trip has gone is shown on the Trips list', async ({ page, account }) => {
  const trip = await offlineOnPlan(page, account);
  await editSlot(page, 1, 'evening', { title: 'Fireworks' });
  await account.call('DELETE', `/trips/${trip.id}`);
  await reconnect(page.context());

  await button(page, 'See your trips').click();
  await expect(page.getByText('“Tokyo adventure” was deleted.')).toBeVisible();
  await expect(shown(page, 'Fireworks')).toBeVisible();
});

test('queued and half-typed edits outlive a 401', async ({ page, account }) => {
  const trip = await offlineOnPlan(page, account);
  await editSlot(page, 1, 'morning', { title: 'Queued' });
  await typeInSlot(page, 2, 'morning', { title: 'Half typed' });
  await account.call('DELETE', '/auth/session');
  await reconnect(page.context());

  await page.getByLabel('E-mail', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign in')).toBeHidden();

  await openPlan(page, trip);
  await expect(slot(page, 1, 'morning')).toHaveText('MorningQueued');
  await expect(slot(page, 2, 'morning')).toHaveText('MorningHalf typed');
});

test('two browser tabs share the queue, and neither overwrites the other', async ({
  page,
  context,
  account,
}) => {
  const trip = await offlineOnPlan(page, account);
  const other = await context.newPage();
  await openPlan(other, trip);

  await typeInSlot(other, 2, 'morning', { title: 'Aquarium' });
  await editSlot(page, 2, 'morning', { title: 'Zoo' });
  await editSlot(page, 1, 'morning', { title: 'Airport' });
  await button(other, 'Save').click();
  await expect(slot(other, 1, 'morning')).toContainText('Airport');
  await reconnect(context);

  await expectSaved(account, trip, 1, 'morning', { title: 'Airport' });
  await expect(slot(other, 2, 'morning')).toContainText(/Your editAquarium.*Now in the planZoo/);
  await button(other, 'Keep mine').click();
  for (const tab of [page, other]) {
    await expect(slot(tab, 2, 'morning')).toHaveText('MorningAquarium');
    await expect(slot(tab, 1, 'morning')).toHaveText('MorningAirport');
  }
});
