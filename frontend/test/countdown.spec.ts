import { button, doubleTextSize, expect, expectCountdown, shown, test } from './support/fixtures';

const TOKYO = { startDate: '2027-06-10', endDate: '2027-06-17' };
const DEPARTURE = Date.parse('2027-06-09T23:00:00Z');
const RETURN = Date.parse('2027-06-17T09:00:00Z');
const LONDON = { destinationCity: 'London', countryCode: 'GB', timeZone: 'Europe/London' };

/** Opens a trip with the device's clock held at `time`. Timers still run. */
async function openAt(page, trip, time) {
  await page.clock.setFixedTime(time);
  await page.goto(`/app/trips/${trip.id}`);
}

for (const timezoneId of ['America/New_York', 'Pacific/Kiritimati', 'Asia/Kolkata']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('crosses both boundaries at the very second, offline', async ({
      page,
      context,
      account,
    }) => {
      const trip = await account.addTrip(TOKYO);
      await page.clock.install({ time: DEPARTURE - 7_200_000 });
      await page.goto(`/app/trips/${trip.id}`);
      await expect(shown(page, 'until you leave')).toBeVisible();
      await context.setOffline(true);

      await page.clock.pauseAt(DEPARTURE - 3_600_000);
      await expectCountdown(page, [0, 1, 0], 'until you leave');
      await page.clock.pauseAt(DEPARTURE - 1000);
      await page.clock.runFor(999);
      await expect(page.getByTestId('countdown-seconds')).toHaveText('1');
      await expectCountdown(page, [0, 0, 0], 'until you leave');
      await expect(page.getByTestId('countdown-days')).toHaveCSS('color', 'rgb(245, 158, 11)');
      await page.clock.runFor(1);
      await expectCountdown(page, [7, 10, 0], 'until you head home');
      await expect(page.getByTestId('countdown-days')).toHaveCSS('color', 'rgb(59, 130, 246)');
      await expect(shown(page, 'Day 1 of 8 · 7 sleeps left')).toBeVisible();

      await page.clock.pauseAt(RETURN - 1000);
      await expectCountdown(page, [0, 0, 0], 'until you head home');
      await page.clock.runFor(1000);
      await expect(shown(page, 'Trip finished')).toBeVisible();
      await expect(shown(page, '8 days in Tokyo')).toBeVisible();
      await expect(button(page, 'Plan your next trip')).toBeVisible();
    });
  });
}

for (const [fault, startDate, now, figures, sleeps] of [
  ['two days before', '2027-12-25', '2027-12-23T12:00Z', [1, 20, 0], '2 sleeps to go'],
  [
    'across the spring clock change',
    '2027-03-28',
    '2027-03-27T08:00Z',
    [0, 23, 0],
    '1 sleep to go',
  ],
  ['across the autumn clock change', '2027-10-31', '2027-10-30T07:00Z', [1, 1, 0], '1 sleep to go'],
]) {
  test(`counts real time ${fault}`, async ({ page, account }) => {
    await openAt(page, await account.addTrip({ ...LONDON, startDate, endDate: startDate }), now);
    await expectCountdown(page, figures, 'until you leave');
    await expect(shown(page, sleeps)).toBeVisible();
    await expect(shown(page, figures[0] === 1 ? 'day' : 'days')).toBeVisible();
  });
}

test('follows the clock when it jumps either way', async ({ page, account }) => {
  await openAt(page, await account.addTrip(TOKYO), RETURN + 1000);
  await expect(shown(page, 'Trip finished')).toBeVisible();
  await page.clock.setFixedTime(DEPARTURE - 90 * 60_000);
  await expectCountdown(page, [0, 1, 30], 'until you leave');
  await page.clock.setFixedTime(RETURN - 25 * 3_600_000);
  await expectCountdown(page, [1, 1, 0], 'until you head home');
});

test('celebrates departure once', async ({ page, account }) => {
  await openAt(page, await account.addTrip(TOKYO), DEPARTURE - 1000);
  await expect(shown(page, 'until you leave')).toBeVisible();
  await page.clock.setFixedTime(DEPARTURE);
  await expect(shown(page, 'Off you go!')).toBeVisible();
  await expect(shown(page, 'Off you go!')).toBeHidden();

  await page.reload();
  await expectCountdown(page, [7, 10, 0], 'until you head home');
  await page.clock.setFixedTime(DEPARTURE + 60_000);
  await expectCountdown(page, [7, 9, 59], 'until you head home');
  expect(await shown(page, 'Off you go!').count()).toBe(0);
});

test('the Trips list flips and re-sorts as moments pass', async ({ page, account }) => {
  await account.addTrip({ name: 'Later', startDate: '2027-08-01', endDate: '2027-08-02' });
  await account.addTrip({ name: 'Sooner', ...TOKYO });
  await page.clock.setFixedTime(DEPARTURE - 60_000);
  await page.goto('/app/');
  const cards = page.getByRole('button', { name: /^(Sooner|Later),/ });
  await expect(cards).toHaveText([/^Sooner.*Free0\sd 0\sh 1\smuntil you leave/, /^Later/]);
  await page.clock.setFixedTime(DEPARTURE);
  await expect(cards).toHaveText([/^Sooner.*7\sd 10\sh 0\smuntil you head home/, /^Later/]);
  await page.clock.setFixedTime(RETURN);
  await expect(cards).toHaveText([/^Later/]);
  await page.getByRole('button', { name: /^Past/ }).click();
  await expect(cards).toHaveText([/^Later/, /^Sooner.*Trip finished/]);
});

test('shrinks to a line as the tab scrolls, and grows back', async ({ page, account }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await openAt(page, await account.addTrip(TOKYO), DEPARTURE - 86_400_000 * 200);
  const compact = page.getByTestId('countdown-compact');
  await expectCountdown(page, [200, 0, 0], 'until you leave');
  await expect(compact).toBeHidden();
  await page.mouse.move(195, 200);
  await page.mouse.wheel(0, 900);
  await expect(compact).toHaveText(/200\sd 0\sh 0\smuntil you leave/);
  await page.mouse.wheel(0, -900);
  await expect(compact).toBeHidden();
});

test('a screen reader gets one sentence, which is not live', async ({ page, account }) => {
  await openAt(page, await account.addTrip(TOKYO), DEPARTURE - 90_060_000);
  const face = page.getByRole('img', { name: '1 day, 1 hour and 1 minute until you leave' });
  await expect(face).toBeVisible();
  expect(
    await face.evaluate(node => node.closest('[aria-live]') ?? node.querySelector('[aria-live]')),
  ).toBeNull();
});

test('four-digit days and a 60-character name fit at 320 wide with 200% text', async ({
  page,
  account,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const name = 'Grandma and Grandad’s golden wedding anniversary celebration';
  await openAt(page, await account.addTrip({ ...TOKYO, name }), DEPARTURE - 86_400_000 * 8888);
  await doubleTextSize(page);
  await expectCountdown(page, [8888, 0, 0], 'until you leave');
  const spilling = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('[dir=auto]')]
        .filter(
          text =>
            text.getBoundingClientRect().right > innerWidth ||
            text.scrollWidth > text.clientWidth + 1,
        )
        .map(text => text.textContent),
    );
  expect(await spilling()).toEqual([]);
  await button(page, 'Back').click();
  await expect(shown(page, 'Trips')).toBeVisible();
  expect(await spilling()).toEqual([]);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`figures ${moves ? 'roll in place' : 'stay still'} with reduced motion: ${reducedMotion}`, async ({
    page,
    account,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openAt(page, await account.addTrip(TOKYO), DEPARTURE - 10 * 3_600_000);
    await expectCountdown(page, [0, 10, 0], 'until you leave');
    const places = () =>
      Promise.all(
        ['hours', 'minutes', 'until you leave'].map(text => shown(page, text).boundingBox()),
      );
    const before = await places();
    await page.evaluate(() => {
      const { animate } = Element.prototype;
      Element.prototype.animate = function (...motion) {
        window.moved = true;
        return animate.apply(this, motion);
      };
    });
    await page.clock.setFixedTime(DEPARTURE - 10 * 3_600_000 + 1000);
    await expectCountdown(page, [0, 9, 59], 'until you leave');
    expect(await page.evaluate(() => window.moved === true)).toBe(moves);
    expect(await places()).toEqual(before);
  });
}

test.describe('on a US device', () => {
  test.use({ locale: 'en-US' });

  test('dates and times follow its conventions', async ({ page, account }) => {
    const trip = await account.addTrip({ ...TOKYO, homeTimeZone: 'America/New_York' });
    await openAt(page, trip, DEPARTURE - 86_400_000);
    await expect(page.getByText(/^Leaving Thu, Jun 10, 8:00\sAM Tokyo time$/)).toBeVisible();
    await expect(page.getByText(/^Wed, Jun 9, 7:00\sPM at home$/)).toBeVisible();
  });
});
