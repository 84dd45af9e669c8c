import { button, expect } from './fixtures';

/** `day` counts from 1, and `part` is `morning`, `afternoon` or `evening`. */
export const slot = (page, day, part) => page.getByTestId(`day-${day}-${part}`);

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function openPlan(page, trip) {
  await page.goto(`/app/trips/${trip.id}`);
  await expect(page.getByTestId('day-1')).toBeVisible();
}

export async function openQuestions(page, trip) {
  await page.goto(`/app/trips/${trip.id}/questions`);
  await expect(field(page, 'Your question')).toBeVisible();
}

export async function typeInSlot(page, day, part, { title, notes }: Record<string, string>) {
  await slot(page, day, part).getByRole('button').click();
  for (const [name, text] of Object.entries({ Title: title, Notes: notes })) {
    if (text !== undefined) {
      await slot(page, day, part).getByRole('textbox', { name }).fill(text);
    }
  }
}

export async function editSlot(page, day, part, text) {
  await typeInSlot(page, day, part, text);
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toBeHidden();
}

export async function ask(page, text) {
  await field(page, 'Your question').fill(text);
  await button(page, 'Send').click();
}

export const savedDays = async (account, trip) =>
  (await account.call('GET', `/trips/${trip.id}/plan`)).days;

export const savedSlot = async (account, trip, day, part) =>
  (await savedDays(account, trip))[day - 1].slots.find(held => held.part === part);

export const expectSaved = (account, trip, day, part, fields) =>
  expect.poll(() => savedSlot(account, trip, day, part)).toMatchObject(fields);

/** An edit from another device. */
export async function editElsewhere(account, trip, day, part, text) {
  const { id } = await savedSlot(account, trip, day, part);
  await account.call('PATCH', `/trips/${trip.id}/slots/${id}`, text);
}

export const generate = (account, trip) =>
  account.call('POST', `/trips/${trip.id}/plan/generate`, { scope: 'all' });

/** The POST requests that the page makes to a path, gathered from now on. */
export function postsTo(page, pathEnd) {
  const posts = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith(pathEnd)) {
      posts.push(request);
    }
  });
  return posts;
}

const isApi = url => !url.pathname.startsWith('/app');

/** Cuts off the API but not the app's own files, as on a phone, so the page can be restarted. */
export const flightMode = context => context.route(isApi, route => route.abort());

/** The app finds out by its own probe, or at once from the system's event. */
export async function reconnect(context) {
  await context.unroute(isApi);
  await context.setOffline(true);
  await context.setOffline(false);
}

export const expectPaywall = page => expect(page).toHaveURL(/\/upgrade/);
