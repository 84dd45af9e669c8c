import axe from 'axe-core';
import { choice, field, fillInEditor, openNewTrip, picker, saveTrip } from './support/editor';
import { button, doubleTextSize, expect, test } from './support/fixtures';

test.use({ timezoneId: 'Australia/Sydney' });

async function expectSound(page, name) {
  await page.evaluate(axe.source);
  const faults = await page.evaluate(async () => ({
    axe: (
      await window.axe.run(document.querySelector('[role=dialog]') ?? document, {
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'],
      })
    ).violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    tooWide: [...document.querySelectorAll('[dir=auto], input')]
      .filter(node => node.getBoundingClientRect().right > innerWidth)
      .map(node => node.textContent),
  }));
  expect.soft(faults, name).toEqual({ axe: [], tooWide: [] });
}

for (const width of [390, 320]) {
  const large = width === 320;

  test(`screens and sheets hold at ${width}${large ? ' with doubled text' : ''}`, async ({
    page,
    account,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.setViewportSize({ width, height: 844 });
    await page.clock.setFixedTime('2031-05-01T12:00:00Z');
    await account.addCompanion('Sam');
    await account.addCompanion('Maximiliana Featherstonehaugh-Whitby', '2013-06-10');
    await account.addCompanion('Leo', '2029-06-12');
    await openNewTrip(page);
    if (large) {
      await doubleTextSize(page);
    }
    await expectSound(page, 'empty');
    await button(page, 'Save').click();
    await expectSound(page, 'errors');

    await picker(page, 'Destination').click();
    await field(page, 'Search for a destination').fill('san');
    await expect(choice(page, 'San')).toBeVisible();
    await expectSound(page, 'search');
    await field(page, 'Search for a destination').fill('Zzyzxq ranch');
    await choice(page, 'Use “Zzyzxq').click();
    await expectSound(page, 'countries');
    await field(page, 'Search countries').fill('usa');
    await choice(page, 'United States').click();
    await expectSound(page, 'country-zones');
    await button(page, 'Close').click();

    await fillInEditor(page, {
      destination: 'Los Angeles',
      startDate: '2031-06-10',
      endDate: '2031-06-20',
    });
    await expectSound(page, 'filled');
    await button(page, 'Enter it in home time').click();
    await expectSound(page, 'home-time');
    await button(page, 'Use this time').click();
    await expectSound(page, 'date-question');
    await button(page, 'Change the date').click();
    await button(page, 'Add person').scrollIntoViewIfNeeded();
    await expectSound(page, 'travellers');
    await picker(page, 'Time zone').click();
    await expectSound(page, 'zones');
    await button(page, 'Close').click();
    await picker(page, 'Home time zone').scrollIntoViewIfNeeded();
    await expectSound(page, 'details');

    await saveTrip(page, account);
    await page
      .getByText('Check the seat home')
      .evaluate(note => note.scrollIntoView({ block: 'center' }));
    await expectSound(page, 'trip-home');
    await button(page, 'Edit trip').click();
    await button(page, 'Delete trip').click();
    await expectSound(page, 'delete-question');
    await button(page, 'Cancel').click();
    await expectSound(page, 'edit');
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await button(page, 'Companions').click();
    await expectSound(page, 'companions');
    await page.getByRole('button', { name: /^Leo/ }).click();
    await expectSound(page, 'person');
  });
}
