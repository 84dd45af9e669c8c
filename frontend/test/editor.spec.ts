import {
  choice,
  chooseDestination,
  chooseZone,
  field,
  fillInEditor,
  openEditTrip,
  openNewTrip,
  picker,
  saveTrip,
  sheet,
} from './support/editor';
import { button, daysFromNow, expect, shown, test } from './support/fixtures';

const dates = () => ({ startDate: daysFromNow(40), endDate: daysFromNow(47) });

test('a usual trip takes a destination, two dates and Save', async ({ page, account }) => {
  await openNewTrip(page);
  await picker(page, 'Destination').click();
  await expect(field(page, 'Search for a destination')).toBeFocused();
  await page.keyboard.type('portland, maine');
  await expect(choice(page, 'Portland')).toHaveAccessibleName(
    /^Portland, Maine, United States, \d\d:\d\d now$/,
  );
  await page.keyboard.press('Enter');
  await fillInEditor(page, dates());
  expect(await saveTrip(page, account)).toMatchObject({
    ...dates(),
    name: 'Portland',
    destinationCity: 'Portland',
    countryCode: 'US',
    timeZone: 'America/New_York',
    homeTimeZone: 'Europe/London',
    departTime: '08:00',
    returnTime: '18:00',
    latitude: expect.closeTo(43.7, 0),
  });

  // Trip home has taken the editor's place.
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

test('errors stand beside their fields, and go once mended', async ({ page, account }) => {
  await openNewTrip(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a destination.',
    'Choose the day you leave.',
    'Choose the day you head home.',
  ]);

  await expect(shown(page, 'Choose a destination.')).toBeInViewport();

  const alert = page.getByRole('alert');
  await fillInEditor(page, {
    destination: 'Paris',
    startDate: '2031-06-10',
    endDate: '2031-06-09',
  });
  await expect(alert).toHaveText('The end date cannot be before the start date.');
  await fillInEditor(page, { endDate: '2031-07-10' });
  await expect(alert).toHaveText('A trip lasts at most 30 days; these dates make 31.');
  await fillInEditor(page, { endDate: '2031-06-10', returnTime: '08:00' });
  await expect(alert).toHaveText('The return must be after the departure.');
  await fillInEditor(page, { returnTime: '08:01', name: 'x'.repeat(61) });
  await expect(alert).toHaveText('Use at most 60 characters.');
  await fillInEditor(page, { name: '  Fish & <chips> 🐟 ' });
  expect((await saveTrip(page, account)).name).toBe('Fish & <chips> 🐟');
});

test('a zone chosen by hand outlasts a new destination', async ({ page, account }) => {
  await openNewTrip(page);
  await fillInEditor(page, {
    destination: 'Tokyo',
    startDate: '2027-11-05',
    endDate: '2027-11-09',
  });
  await chooseDestination(page, 'Orlando');
  await picker(page, 'Time zone').click();
  const rows = sheet(page, 'Time zone').getByRole('button', { name: /UTC/ });
  await expect(rows.first()).toHaveAccessibleName(/America\/New_York, UTC−4, then UTC−5, chosen/);
  await expect(rows.nth(1)).toHaveAccessibleName(/^Chicago/);
  await field(page, 'Search time zones').fill('Marbella');
  await expect(rows.first()).toHaveAccessibleName(/^Marbella.*Europe\/Madrid/);
  await field(page, 'Search time zones').fill('+5:45');
  await choice(page, 'Kathmandu').click();

  await chooseDestination(page, 'Paris');
  await expect(shown(page, 'You chose this zone yourself. Paris uses Europe/Paris.')).toBeVisible();
  await chooseZone(page, 'Home time zone', 'Dublin');
  expect(await saveTrip(page, account)).toMatchObject({
    name: 'Paris',
    timeZone: 'Asia/Kathmandu',
    homeTimeZone: 'Europe/Dublin',
  });
});

test('offline, a typed place gets its zone and nothing is lost', async ({ page, account }) => {
  await openNewTrip(page);
  await expect(page.getByText('No adult is ticked')).toBeVisible();
  await page.context().setOffline(true);
  await picker(page, 'Destination').click();
  await field(page, 'Search for a destination').fill(" Gran's cabin ");
  await expect(page.getByText('Search needs a connection.')).toBeVisible();
  await choice(page, 'Use “Gran').click();
  await field(page, 'Search countries').fill('usa');
  await choice(page, 'United States').click();
  await choice(page, 'Denver').click();
  await fillInEditor(page, dates());
  await button(page, 'Save').click();
  await expect(page.getByText('Saving needs a connection.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, 'The server did not answer. Try again.')).toBeVisible();
  expect(await saveTrip(page, account)).toMatchObject({
    ...dates(),
    destinationCity: "Gran's cabin",
    countryCode: 'US',
    timeZone: 'America/Denver',
    latitude: null,
  });
});

test('every way out asks before losing changes', async ({ page, account }) => {
  await openNewTrip(page);
  await button(page, 'Back').click();
  await button(page, 'Create a trip').click();
  await field(page, 'Trip name').click();
  await fillInEditor(page, { name: 'Half typed' });

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/new-trip$/);

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(field(page, 'Trip name')).toHaveValue('Half typed');

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(shown(page, 'No trips yet')).toBeVisible();
  await expect(page).toHaveURL(/trips$/);
  expect(await account.call('GET', '/trips')).toEqual([]);
});

test('an edit leaves alone what another device changed', async ({ page, account }) => {
  const trip = await account.addTrip({ latitude: 35.7, longitude: 139.7 });
  await openEditTrip(page, trip);
  await account.call('PATCH', `/trips/${trip.id}`, { returnTime: '21:15' });
  await chooseDestination(page, 'Seoul');
  expect(await saveTrip(page, account)).toMatchObject({
    name: 'Tokyo adventure',
    timeZone: 'Asia/Seoul',
    latitude: expect.closeTo(37.6, 0),
    homeTimeZone: null,
    returnTime: '21:15',
  });
});

test('moved dates carry the plan, and dropping written days asks', async ({ page, account }) => {
  const trip = await account.addTrip({ startDate: '2027-06-10', endDate: '2027-06-14' });
  const days = async () => (await account.call('GET', `/trips/${trip.id}/plan`)).days;
  const slot = (await days())[1].slots[0];
  await account.call('PATCH', `/trips/${trip.id}/slots/${slot.id}`, { title: 'Zoo' });

  await openEditTrip(page, trip);
  await fillInEditor(page, { startDate: '2027-07-01', endDate: '2027-07-05' });
  await saveTrip(page, account);
  expect((await days())[1]).toMatchObject({
    date: '2027-07-02',
    slots: [{ title: 'Zoo', source: 'manual' }, {}, {}],
  });

  await button(page, 'Edit trip').click();
  await fillInEditor(page, { startDate: '2027-07-03' });
  await button(page, 'Save').click();
  await expect(sheet(page, 'Remove part of the plan?')).toContainText(/leave out Fri,? 2 Jul\./);
  await button(page, 'Keep editing').click();
  expect(await days()).toHaveLength(5);
  await button(page, 'Save').click();
  await button(page, 'Remove and save').click();
  await expect.poll(days).toHaveLength(3);
});

test('deleting asks, then leads to Trips', async ({ page, account }) => {
  await openEditTrip(page, await account.addTrip());
  await fillInEditor(page, { name: 'Never saved' });
  await button(page, 'Delete trip').click();
  await expect(sheet(page, 'Delete “Tokyo adventure”?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No trips yet')).toBeVisible();
  expect(await account.call('GET', '/trips')).toEqual([]);
});
