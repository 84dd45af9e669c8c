import { daysFromNow, expect, shown, test } from '../test/support/fixtures';

const HOUR_MS = 3_600_000;

test('the three phases', async ({ page, account }) => {
  const born = yearsAgo => daysFromNow(-365 * yearsAgo);
  const people = [['Mum'], ['Dad'], ['Mia', born(7)], ['Leo', born(3)]];
  const companions = await Promise.all(people.map(person => account.addCompanion(...person)));
  const trip = await account.addTrip({
    startDate: daysFromNow(90),
    endDate: daysFromNow(99),
    departTime: '19:00',
    homeTimeZone: 'Europe/London',
    companionIds: companions.map(({ id }) => id),
  });
  await account.call('POST', `/trips/${trip.id}/plan/generate`, { scope: 'all' });

  for (const [name, label, time] of [
    ['before', 'until you leave', Date.parse(trip.departureAt) - 594.71 * HOUR_MS],
    ['away', 'until you head home', Date.parse(trip.returnAt) - 151.41 * HOUR_MS],
    ['after', 'Trip finished', Date.parse(trip.returnAt) + HOUR_MS],
  ]) {
    await page.clock.setFixedTime(time);
    await page.goto(`/app/trips/${trip.id}`);
    await expect(shown(page, label)).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: `../docs/images/${name}.png` });
  }
});
