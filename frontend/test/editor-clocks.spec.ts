import {
  chooseDestination,
  field,
  fillInEditor,
  openNewTrip,
  saveTrip,
  sheet,
  traveller,
} from './support/editor';
import { button, expect, expectCountdown, shown, test } from './support/fixtures';

const onDeviceIn = (timezoneId, title, body) =>
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test(title, body);
  });

for (const zone of ['Asia/Kolkata', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  onDeviceIn(zone, 'a picked date is the date saved', async ({ page, account }) => {
    await openNewTrip(page);
    await fillInEditor(page, {
      destination: 'Rome',
      startDate: '2027-10-30',
      endDate: '2027-10-30',
    });
    const request = page.waitForRequest(sent => sent.method() === 'POST');
    expect((await saveTrip(page, account)).startDate).toBe('2027-10-30');
    expect((await request).postDataJSON().startDate).toBe('2027-10-30');
    await expect(shown(page, '30 Oct 2027').first()).toBeVisible();
    await button(page, 'Edit trip').click();
    await expect(field(page, 'Start date')).toHaveValue('2027-10-30');
  });
}

onDeviceIn('America/Chicago', 'leaving later today is not past', async ({ page, account }) => {
  await page.clock.setFixedTime('2027-06-15T19:30:00-05:00');
  await openNewTrip(page);
  await fillInEditor(page, {
    destination: 'Chicago',
    startDate: '2027-06-15',
    endDate: '2027-06-17',
    departTime: '21:00',
  });
  await expect(shown(page, '3-day trip · leaving today')).toBeVisible();
  await expect(button(page, 'Enter it in home time')).toBeHidden();
  await saveTrip(page, account);
  await expectCountdown(page, [0, 1, 30], 'until you leave');
});

test('a London flight to Orlando is converted without a question', async ({ page, account }) => {
  await openNewTrip(page);
  await fillInEditor(page, {
    destination: 'Orlando',
    startDate: '2027-07-20',
    endDate: '2027-07-30',
    departTime: '11:00',
  });
  await expect(page.getByText('at 11:00 Orlando time, which is 16:00 at home.')).toBeVisible();
  await button(page, 'Enter it in home time').click();
  await button(page, 'Use this time').click();
  await expect(page.getByText('at 06:00 Orlando time, which is 11:00 at home.')).toBeVisible();

  await chooseDestination(page, 'Chicago');
  await expect(page.getByText('You entered 11:00 in home time, and a time zone')).toBeVisible();
  await button(page, 'Convert it again').click();
  await button(page, 'Use this time').click();
  expect(await saveTrip(page, account)).toMatchObject({
    departTime: '05:00',
    departureAt: '2027-07-20T10:00:00.000Z',
  });
});

onDeviceIn('America/Los_Angeles', 'a later date needs a yes', async ({ page, account }) => {
  await openNewTrip(page);
  await fillInEditor(page, {
    destination: 'Sydney',
    startDate: '2027-12-18',
    endDate: '2027-12-30',
  });
  await button(page, 'Enter it in home time').click();
  await field(page, 'Time at home').fill('22:30');
  await button(page, 'Use this time').click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Start date')).toHaveValue('2027-12-18');
  await button(page, 'Use this time').click();
  await button(page, 'Change the date').click();
  expect(await saveTrip(page, account)).toMatchObject({
    startDate: '2027-12-19',
    departTime: '17:30',
    timeZone: 'Australia/Sydney',
  });
});

onDeviceIn('Australia/Sydney', 'an earlier date says what moves', async ({ page, account }) => {
  await account.addCompanion('Mia', '2015-06-10');
  await openNewTrip(page);
  await fillInEditor(page, {
    destination: 'Los Angeles',
    startDate: '2027-06-10',
    endDate: '2027-06-20',
    departTime: '10:00',
  });
  await expect(traveller(page, 'Mia')).toContainText('age 12');
  await button(page, 'Enter it in home time').click();
  await button(page, 'Use this time').click();
  const question = sheet(page, 'Start the trip on 9 Jun?');
  await expect(question).toContainText('Day 1 of the plan and the booking dates move to 9 Jun.');
  await expect(question).toContainText("Mia's age at departure becomes 11.");
  await button(page, 'Change the date').click();
  expect(await saveTrip(page, account)).toMatchObject({
    startDate: '2027-06-09',
    departTime: '17:00',
    travellers: [{ ageAtDeparture: 11 }],
  });
});

test('skipped and repeated times are explained', async ({ page, account }) => {
  await openNewTrip(page);
  await fillInEditor(page, {
    destination: 'Boston',
    startDate: '2027-03-14',
    endDate: '2027-03-20',
    departTime: '02:30',
  });
  await expect(page.getByText('02:30 is skipped. Your departure counts as 03:30.')).toBeVisible();
  await fillInEditor(page, { startDate: '2027-11-05', endDate: '2027-11-07', returnTime: '01:30' });
  await expect(page.getByText('01:30 comes twice. Your return counts as the first.')).toBeVisible();
  expect((await saveTrip(page, account)).returnAt).toBe('2027-11-07T05:30:00.000Z');
});
