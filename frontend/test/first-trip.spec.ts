import { randomUUID } from 'node:crypto';
import { fillInEditor } from './support/editor';
import { button, expect, expectCountdown, shown, signIn, test } from './support/fixtures';

test.describe('on a device in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('check 1: a fresh account has no trips, and goes on to save a week in Tokyo', async ({
    page,
  }, testInfo) => {
    await page.clock.setFixedTime('2027-06-09T18:00:00-04:00');
    await page.goto('/');
    await button(page, 'New here? Create an account').click();
    await signIn(
      page,
      { email: `${randomUUID()}@example.com`, password: 'bucket and spade' },
      'Create account',
    );
    await expect(shown(page, 'No trips yet')).toBeVisible();
    await page.screenshot({ path: testInfo.outputPath('empty.png') });

    await button(page, 'Create a trip').click();
    await fillInEditor(page, {
      destination: 'Tokyo',
      startDate: '2027-06-10',
      endDate: '2027-06-17',
    });
    await page.screenshot({ path: testInfo.outputPath('editor.png') });
    await button(page, 'Save').click();
    await expectCountdown(page, [0, 1, 0], 'until you leave');
    await page.screenshot({ path: testInfo.outputPath('home.png') });
    await page.reload();
    await expectCountdown(page, [0, 1, 0], 'until you leave');
  });
});

test.describe('on a device in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });
  const NEW_YORK = {
    destinationCity: 'New York',
    countryCode: 'US',
    timeZone: 'America/New_York',
    startDate: '2027-06-10',
    endDate: '2027-06-17',
  };

  for (const [check, now, figures, label] of [
    [
      "check 2: the countdown is in the trip's zone, three hours ahead",
      '2027-06-09T12:00:00-07:00',
      [0, 17, 0],
      'until you leave',
    ],
    [
      'check 3: a trip underway counts down to going home',
      '2027-06-12T12:00:00-07:00',
      [5, 3, 0],
      'until you head home',
    ],
  ]) {
    test(check, async ({ page, account }) => {
      const trip = await account.addTrip(NEW_YORK);
      await page.clock.setFixedTime(now);
      await page.goto(`/app/trips/${trip.id}`);
      await expectCountdown(page, figures, label);
    });
  }
});
