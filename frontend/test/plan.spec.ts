import { button, daysFromNow, expect, shown, test } from './support/fixtures';
import {
  editElsewhere,
  editSlot,
  expectPaywall,
  expectSaved,
  field,
  generate,
  openPlan,
  postsTo,
  savedDays,
  savedSlot,
  slot,
  typeInSlot,
} from './support/plan';

const EMPTY = 'No plan yet — generate one or add items by hand.';
const THREE_DAYS = { startDate: daysFromNow(60), endDate: daysFromNow(62) };

test('Generate fills an empty plan around what was written by hand', async ({ page, account }) => {
  const trip = await account.addTrip(THREE_DAYS);
  await openPlan(page, trip);
  await expect(shown(page, EMPTY)).toBeVisible();

  await typeInSlot(page, 2, 'morning', { title: 'Zoo' });
  await button(page, 'Generate').click();

  await expect(button(page, 'Rebuild all')).toBeVisible();
  await expect(shown(page, EMPTY)).toBeHidden();
  const { title } = await savedSlot(account, trip, 2, 'afternoon');
  await expect(slot(page, 2, 'afternoon').getByText(title, { exact: true })).toBeVisible();
  await expectSaved(account, trip, 2, 'morning', { title: 'Zoo', source: 'manual' });
});

test('check 7: on a free trip Rebuild all opens the Paywall, and hand edits save', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip(THREE_DAYS);
  await generate(account, trip);
  await openPlan(page, trip);
  const posts = postsTo(page, '/generate');

  for (const action of ['Rebuild all', 'Regenerate day 1']) {
    await button(page, action).click();
    await expectPaywall(page);
    await page.goBack();
  }
  await editSlot(page, 1, 'evening', { title: '  Fish & <chips> ', notes: '東京タワー' });

  await expect(slot(page, 1, 'evening')).toContainText('Fish & <chips>');
  const saved = { title: 'Fish & <chips>', notes: '東京タワー', source: 'manual' };
  await expectSaved(account, trip, 1, 'evening', saved);
  expect(posts).toEqual([]);
});

test('check 8: Regenerate day changes only that day, after a warning', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip(THREE_DAYS);
  await account.unlock(trip);
  await generate(account, trip);
  await editElsewhere(account, trip, 2, 'morning', { title: 'Visit Grandma' });
  const before = await savedDays(account, trip);
  await openPlan(page, trip);
  const posts = postsTo(page, '/generate');

  await button(page, 'Regenerate day 2').click();
  await expect(page.getByText('including what you wrote by hand for the morning')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Regenerate day 2').click();
  await button(page, 'Regenerate').click();

  await expect(slot(page, 2, 'morning')).not.toContainText('Visit Grandma');
  const after = await savedDays(account, trip);
  expect([after[0], after[2]]).toEqual([before[0], before[2]]);
  expect(after[1].slots.map(({ source }) => source)).toEqual(Array(3).fill('generated'));
  await expect(slot(page, 2, 'morning')).toContainText(after[1].slots[0].title);
  expect(posts).toHaveLength(1);
});

test('Rebuild all asks first, and spares hand-written slots', async ({ page, account }) => {
  const trip = await account.addTrip(THREE_DAYS);
  await account.unlock(trip);
  await generate(account, trip);
  await openPlan(page, trip);
  await editSlot(page, 2, 'morning', { title: 'Visit Grandma' });

  await button(page, 'Rebuild all').click();
  await button(page, 'Rebuild').click();

  await expect
    .poll(async () => (await account.call('GET', `/trips/${trip.id}`)).generationsUsed)
    .toBe(2);
  await expect(slot(page, 2, 'morning')).toContainText('Visit Grandma');
});

test('a 402 from the server opens the Paywall', async ({ page, account }) => {
  const trip = await account.addTrip(THREE_DAYS);
  await openPlan(page, trip);
  await generate(account, trip);
  await button(page, 'Generate').click();
  await expectPaywall(page);
});

test('a generation that got no answer is retried with the same key', async ({ page, account }) => {
  await openPlan(page, await account.addTrip(THREE_DAYS));
  const posts = postsTo(page, '/generate');
  await page.route('**/generate', route => route.abort(), { times: 1 });

  await button(page, 'Generate').click();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await button(page, 'Generate').click();

  await expect(button(page, 'Rebuild all')).toBeVisible();
  const [first, second] = posts.map(post => post.headers()['idempotency-key']);
  expect(first).toBeTruthy();
  expect(second).toBe(first);
});

test('typed text outlives opening another slot and leaving the screen', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip(THREE_DAYS);
  await openPlan(page, trip);
  await typeInSlot(page, 1, 'morning', { title: 'Airport' });
  await typeInSlot(page, 3, 'evening', { notes: 'Pack' });
  await button(page, 'Back').click();

  await expectSaved(account, trip, 1, 'morning', { title: 'Airport' });
  await expectSaved(account, trip, 3, 'evening', { notes: 'Pack' });
});

test('text past the limit stays to be mended, even after leaving', async ({ page, account }) => {
  const trip = await account.addTrip(THREE_DAYS);
  const long = 'word '.repeat(17).trim();
  await openPlan(page, trip);
  await typeInSlot(page, 1, 'morning', { title: long });
  await slot(page, 1, 'evening').getByRole('button').click();
  await expect(slot(page, 1, 'morning')).toContainText('Use at most 80 characters.');
  await expect(field(page, 'Title')).toHaveValue(long);

  await button(page, 'Back').click();
  await button(page, 'Review the edit to Tokyo adventure').click();
  await expect(slot(page, 1, 'morning')).toContainText(`${long}Not saved. Use at most 80`);

  await editSlot(page, 1, 'morning', { title: '👨‍👩‍👧'.repeat(80) });
  await expectSaved(account, trip, 1, 'morning', { title: '👨‍👩‍👧'.repeat(80) });
  await expect(page.getByText("An edit wasn't saved")).toBeHidden();
});

test('Cancel asks before it drops typed text', async ({ page, account }) => {
  await openPlan(page, await account.addTrip(THREE_DAYS));
  await typeInSlot(page, 1, 'morning', { title: 'Airport' });
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Airport');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await editSlot(page, 2, 'morning', { title: 'Zoo' });
  await expect(slot(page, 2, 'morning')).toContainText('Zoo');
  await expect(slot(page, 1, 'morning')).toHaveText('MorningTap to add');
});

test('moving the dates moves the plan', async ({ page, account }) => {
  const trip = await account.addTrip({ startDate: '2027-06-10', endDate: '2027-06-14' });
  await openPlan(page, trip);
  await editSlot(page, 2, 'morning', { title: 'Zoo' });
  await expectSaved(account, trip, 2, 'morning', { title: 'Zoo' });

  const july = { startDate: '2027-07-01', endDate: '2027-07-05' };
  await account.call('PATCH', `/trips/${trip.id}`, july);
  await page.reload();

  await expect(page.getByTestId('day-2')).toContainText(/Fri,? 2 Jul.*Zoo/);
  await expectSaved(account, trip, 2, 'morning', { title: 'Zoo', source: 'manual' });
});

test('each day shows once across a clock change, and today is marked at the destination', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip({
    destinationCity: 'New York',
    countryCode: 'US',
    timeZone: 'America/New_York',
    startDate: '2027-11-05',
    endDate: '2027-11-09',
  });
  // Already the 8th on the device, in London.
  await page.clock.install({ time: new Date('2027-11-08T04:58:00Z') });
  await openPlan(page, trip);

  const days = page.getByTestId(/^day-\d+$/);
  await expect(days).toContainText(['5 Nov', '6 Nov', '7 Nov', '8 Nov', '9 Nov']);
  await expect(page.getByTestId(/^day-\d+-/)).toHaveCount(15);
  await expect(days.filter({ hasText: 'Today' })).toContainText('7 Nov');
  await page.clock.fastForward('03:00');
  await expect(days.filter({ hasText: 'Today' })).toContainText('8 Nov');
});
