import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startTestServer } from '../../scripts/start-test-server.cjs';
import config from '../playwright.config';
import { daysFromNow, expect, shown, test as base } from './support/fixtures';

// Advisories are the same for every account, so this file has its own server.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
});
// No real site can load, even if a request slips past the stand-in.
test.use({
  launchOptions: {
    ...config.use.launchOptions,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  },
});

function loadAdvisory(server, cli) {
  const now = { timestamp: Math.floor(Date.now() / 1000) };
  const JP = {
    'advisory-state': 1,
    'date-published': now,
    eng: { 'advisory-text': 'Exercise a high degree of caution' },
  };
  const file = join(server.folder, 'index.json');
  writeFileSync(file, JSON.stringify({ metadata: { generated: now }, data: { JP } }));
  execFileSync(process.execPath, [cli, 'load-advisories', file], {
    cwd: server.folder,
    env: { DATA_DIR: server.folder },
  });
}

test('each search opens prefilled in a new tab, and a loaded advisory shows', async ({
  page,
  context,
  account,
  server,
}, { file }) => {
  await context.route(/^https:/, route => route.fulfill({ body: 'Stand-in' }));
  const child = await account.addCompanion('Ada', daysFromNow(-8 * 366));
  const trip = await account.addTrip({ companionIds: [child.id] });
  const absent = page.waitForResponse('**/advisories/JP');
  await page.goto(`/app/trips/${trip.id}/book`);
  expect((await absent).status()).toBe(404);
  await expect(shown(page, 'Booking.com · 1 adult, 1 child (age 8)')).toBeVisible();
  await expect(page.getByText('Travel advice')).toHaveCount(0);

  for (const [title, ending] of [
    ['Stays', `checkout=${trip.endDate}&group_adults=1&no_rooms=1&group_children=1&age=8`],
    ['Cars', `/cars/Tokyo%2C%20Japan/${trip.startDate}/${trip.endDate}`],
    ['Tours', `date_from=${trip.startDate}&date_to=${trip.endDate}`],
  ]) {
    const [tab] = await Promise.all([context.waitForEvent('page'), shown(page, title).click()]);
    await expect(tab.getByText('Stand-in')).toBeVisible();
    expect(tab.url()).toContain(ending);
    await tab.close();
  }

  loadAdvisory(server, join(file, '../../../backend/dist/cli/main.js'));
  await page.reload();
  await expect(shown(page, 'Exercise a high degree of caution')).toBeVisible();
  await expect(
    page.getByText(/Japan from the Government of Canada, updated .*\d{4}/),
  ).toBeVisible();
});
