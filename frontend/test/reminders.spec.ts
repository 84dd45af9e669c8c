import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York', locale: 'en-GB' });

test('check 11: with notifications denied, switching a reminder on shows the settings banner', async ({
  page,
  account,
}) => {
  const trip = await account.addTrip({ startDate: '2099-06-10', endDate: '2099-06-19' });
  await page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { value: 'denied' });
    Notification.requestPermission = async () => 'denied';
  });
  await page.goto(`/app/trips/${trip.id}/reminders`);
  const banner = page.getByText('Notifications are turned off.');
  const week = page.getByRole('switch', { name: '7 days before' });

  await expect(page.getByRole('switch')).toHaveCount(5);
  await expect(page.getByText(/3 Jun 2099, 0?9:00 Tokyo time\s+.*2 Jun 2099, 20:00/)).toBeVisible();
  await expect(banner).toBeHidden();
  await week.click();
  await expect(banner).toBeVisible();

  await page.reload();
  await expect(week).toBeChecked();
});
