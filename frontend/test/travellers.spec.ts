import {
  field,
  fillInEditor,
  fillInPerson,
  openEditTrip,
  openNewTrip,
  saveTrip,
  sheet,
  traveller,
} from './support/editor';
import { button, daysFromNow, expect, shown, test } from './support/fixtures';

const onTripHome = page => page.getByRole('list', { name: 'Travellers' }).getByRole('listitem');

test.describe('on a device in Bogotá', () => {
  test.use({ timezoneId: 'America/Bogota' });

  test('check 4: born 2015-06-10 is 11 on a trip from 2026-06-10', async ({ page, account }) => {
    await openNewTrip(page);
    await fillInEditor(page, {
      destination: 'Lima',
      startDate: '2026-06-09',
      endDate: '2026-06-17',
    });
    await button(page, 'Add person').click();
    await fillInPerson(page, 'Mia', '2015-06-10');
    await expect(traveller(page, 'Mia')).toContainText('age 10');
    await fillInEditor(page, { startDate: '2026-06-10' });
    await expect(traveller(page, 'Mia')).toContainText('age 11');
    await saveTrip(page, account);
    await expect(onTripHome(page)).toHaveText(['Mia · age 11']);
  });
});

test('check 5: a saved companion is pre-ticked on a new trip', async ({ page, account }) => {
  await account.addCompanion('Gran');
  await page.goto('/app/companions');
  await button(page, 'Add person').click();
  await fillInPerson(page, 'Sam', '');
  await expect(sheet(page, 'Add person')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Create a trip').click();
  await expect(traveller(page, 'Sam')).toBeChecked();
  await expect(traveller(page, 'Gran')).toBeChecked();

  await traveller(page, 'Gran').press('Space');
  await expect(page.getByText('No adult is ticked')).toBeHidden();
  await traveller(page, 'Sam').click();
  await expect(page.getByText('No adult is ticked. Add yourself')).toBeVisible();
  await traveller(page, 'Sam').click();
  await fillInEditor(page, { destination: 'Oslo', startDate: '2031-01-01', endDate: '2031-01-02' });
  expect((await saveTrip(page, account)).travellers).toMatchObject([{ name: 'Sam' }]);
});

test('a leap-day birthday falls on 1 March; a false one is refused', async ({ page, account }) => {
  await openNewTrip(page);
  await button(page, 'Add person').click();
  await field(page, 'Name').fill('Leap');
  // The machine's language decides whether the day or the month is typed first.
  const birthDate = field(page, 'Birth date');
  await birthDate.pressSequentially('01022021');
  const monthFirst = (await birthDate.inputValue()) === '2021-01-02';
  await birthDate.fill('');
  await field(page, 'Name').focus();
  await birthDate.pressSequentially(monthFirst ? '02292021' : '29022021');
  await button(page, 'Save person').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole date that exists.');
  expect(await account.call('GET', '/companions')).toEqual([]);

  await fillInPerson(page, 'Leap', '2016-02-29');
  await fillInEditor(page, { startDate: '2027-02-28' });
  await expect(traveller(page, 'Leap')).toContainText('age 10');
  await fillInEditor(page, { startDate: '2027-03-01' });
  await expect(traveller(page, 'Leap')).toContainText('age 11');
});

test('someone born after the start date is named', async ({ page, account }) => {
  await account.addCompanion('Bump', '2031-06-11');
  await openNewTrip(page);
  await fillInEditor(page, { destination: 'Oslo', startDate: '2031-06-10', endDate: '2031-06-12' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Bump's birth date is after the start date.");
  await button(page, 'Edit Bump').click();
  await fillInPerson(page, 'Bump', '2031-01-11');
  await expect(traveller(page, 'Bump')).toContainText('under 1');
  await saveTrip(page, account);
  expect(await account.call('GET', '/trips')).toHaveLength(1);
});

test('Trip home sums up the party, with its birthdays', async ({ page, account }) => {
  await page.clock.setFixedTime('2031-05-01T12:00:00Z');
  const people = { Sam: null, Jo: '1990-01-01', Mia: '2023-06-15', Leo: '2029-06-12' };
  const companionIds = [];
  for (const [name, birthDate] of Object.entries(people)) {
    companionIds.push((await account.addCompanion(name, birthDate)).id);
  }
  await account.addCompanion('Not coming', '2000-06-13');
  const trip = await account.addTrip({
    startDate: '2031-06-10',
    endDate: '2031-06-17',
    companionIds,
  });
  await page.goto(`/app/trips/${trip.id}`);
  await expect(shown(page, '2 adults, children 7 and 1')).toBeVisible();
  await expect(onTripHome(page)).toHaveText([
    'Sam · adult',
    'Jo · age 41',
    'Mia · age 7',
    'Leo · age 1',
  ]);
  await expect(page.getByText(/ turns /)).toHaveText([/^Leo turns 2 on/, /^Mia turns 8 on/]);
  await expect(page.getByText('Check the seat home')).toBeVisible();
});

test('a deleted companion stays only on trips that have departed', async ({ page, account }) => {
  const mia = await account.addCompanion('Mia', '2015-06-10');
  await account.addCompanion('Sam');
  const companionIds = [mia.id];
  const past = { name: 'Rome', startDate: '2024-06-10', endDate: '2024-06-12', companionIds };
  const departed = await account.addTrip(past);
  const ahead = await account.addTrip({ name: 'Paris', endDate: daysFromNow(62), companionIds });

  await page.goto('/app/companions');
  await page.getByRole('button', { name: /^Mia/ }).click();
  await field(page, 'Name').fill('Amelia');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save person').click();
  await page.getByRole('button', { name: /^Amelia/ }).click();
  await button(page, 'Delete person').click();
  await expect(sheet(page, 'Delete Amelia?')).toContainText(
    'Amelia will be removed from “Paris”. Their name and age stay on “Rome”',
  );
  await button(page, 'Delete').click();
  await expect(page.getByRole('button', { name: /^Amelia/, includeHidden: true })).toHaveCount(0);
  expect((await account.call('GET', `/trips/${ahead.id}`)).travellers).toEqual([]);

  await openEditTrip(page, departed);
  await expect(traveller(page, 'Sam')).not.toBeChecked();
  await traveller(page, 'Sam').click();
  await saveTrip(page, account);
  await expect(onTripHome(page)).toHaveText(['Sam · adult', 'Amelia · age 9']);
});
