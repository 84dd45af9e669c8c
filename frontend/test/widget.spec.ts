import { button, doubleTextSize, expect, shown, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York', locale: 'en-GB' });

const preview = (page, size) => page.getByRole('img', { name: `${size} widget` });

const tokyo = {
  startDate: '2099-06-11',
  endDate: '2099-06-20',
  departTime: '00:00',
  homeTimeZone: 'America/New_York',
};

test('the preview changes at midnight at home, and shows each later stage', async ({
  page,
  account,
}) => {
  await account.addTrip(tokyo);
  await account.addTrip({ name: 'Ski week', startDate: '2100-02-12', endDate: '2100-02-18' });
  await page.clock.setFixedTime('2099-06-08T23:59:59-04:00');
  await page.goto('/app/');
  await button(page, 'Widget').click();

  await expect(preview(page, 'Small')).toContainText('2 days');
  await expect(preview(page, 'Medium')).toContainText('Tokyo, Japan');
  await expect(preview(page, 'Medium')).toContainText('Then Ski week, 12 Feb 2100');
  await page.clock.setFixedTime('2099-06-09T00:00:00-04:00');
  await expect(preview(page, 'Lock screen')).toContainText('1 dayTokyo adventure');

  await page.getByRole('radio', { name: 'Departure' }).click();
  await expect(preview(page, 'Small')).toContainText('You leave at 11:00');
  await expect(preview(page, 'Small')).toContainText('11:00 New York 00:00 Tokyo');
  await page.getByRole('radio', { name: 'Return' }).click();
  await expect(preview(page, 'Small')).toContainText('You head home at 18:00');
});

test('with no trip it invites one, and explains both phones', async ({ page, account: _ }) => {
  await page.goto('/app/widget');
  await expect(preview(page, 'Small')).toContainText('Plan your next trip.');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(shown(page, 'Add it on an iPhone')).toBeVisible();
  await expect(shown(page, 'Add it on Android')).toBeVisible();
});

test('a long name stays inside the previews at 320 points and 200% text', async ({
  page,
  account,
}) => {
  await account.addTrip({ ...tokyo, name: 'W'.repeat(60) });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.setFixedTime('2099-06-10T09:00:00-04:00');
  await page.goto('/app/widget');
  await doubleTextSize(page);
  for (const size of ['Small', 'Medium', 'Lock screen']) {
    const overflow = await preview(page, size).evaluate(widget => ({
      right: widget.getBoundingClientRect().right > innerWidth,
      across: widget.scrollWidth > widget.clientWidth,
      down: widget.scrollHeight > widget.clientHeight,
    }));
    expect(overflow).toEqual({ right: false, across: false, down: false });
  }
});
