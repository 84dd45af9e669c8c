import { button, expect } from './fixtures';

export const field = (page, label) => page.getByLabel(label, { exact: true });

/** A field that opens a sheet. Its name goes on to give its value. */
export const picker = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}:`) });

export const sheet = (page, title) => page.getByRole('dialog', { name: title, exact: true });

export const choice = (page, start) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${start}`) })
    .first();

export const traveller = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name},`) });

/** Through the Trips list, so that the browser's history has somewhere to go back to. */
export async function openNewTrip(page) {
  await page.goto('/app/trips');
  await button(page, 'Create a trip').click();
  await expect(page.getByRole('heading', { name: 'New trip' })).toBeVisible();
}

export async function openEditTrip(page, trip) {
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Edit trip').click();
  await expect(page.getByRole('heading', { name: 'Edit trip' })).toBeVisible();
}

export async function chooseDestination(page, name) {
  await picker(page, 'Destination').click();
  await field(page, 'Search for a destination').fill(name);
  await choice(page, `${name.split(',')[0]},`).click();
}

export async function chooseZone(page, label, query, city = query) {
  await picker(page, label).click();
  await field(page, 'Search time zones').fill(query);
  await choice(page, city).click();
}

const LABELS = {
  startDate: 'Start date',
  endDate: 'End date',
  departTime: 'Departure time',
  returnTime: 'Return time',
  name: 'Trip name',
};

/** Takes a `destination` to search for, and any of the fields above. */
export async function fillInEditor(page, { destination = '', ...values }) {
  if (destination) {
    await chooseDestination(page, destination);
  }
  for (const [name, value] of Object.entries(values)) {
    await field(page, LABELS[name]).fill(value);
  }
}

/** Saves, waits for Trip home, and returns the trip as the server has it. */
export async function saveTrip(page, account) {
  await button(page, 'Save').click();
  return savedTrip(page, account);
}

export async function savedTrip(page, account) {
  await expect(page).toHaveURL(/\/app\/trips\/[\w-]{36}\/?$/);
  return account.call('GET', `/trips/${/[\w-]{36}/.exec(page.url())[0]}`);
}

export async function fillInPerson(page, name, birthDate) {
  await field(page, 'Name').fill(name);
  await field(page, 'Birth date').fill(birthDate);
  await button(page, 'Save person').click();
}
