import axe from 'axe-core';
import { button, daysFromNow, doubleTextSize, expect, test } from './support/fixtures';
import {
  ask,
  editElsewhere,
  editSlot,
  flightMode,
  openPlan,
  openQuestions,
  reconnect,
  slot,
  typeInSlot,
} from './support/plan';

test.use({ reducedMotion: 'reduce' });

async function expectSound(page, name, subject) {
  await subject.evaluate(node => node.scrollIntoView({ block: 'center' }));
  await page.evaluate(axe.source);
  const faults = await page.evaluate(async () => ({
    axe: (await window['axe'].run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] })).violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html}`,
    ),
    tooWide: [...document.querySelectorAll('[dir=auto], input')]
      .filter(node => node.getBoundingClientRect().right > innerWidth)
      .map(node => node.textContent),
  }));
  expect.soft(faults, name).toEqual({ axe: [], tooWide: [] });
}

for (const [width, sized] of [
  [390, async () => {}],
  [320, doubleTextSize],
] as const) {
  test.describe(width === 320 ? 'at 320 with doubled text' : 'at 390', () => {
    test.use({ viewport: { width, height: 844 } });

    test('the Plan tab holds in each state', async ({ page, context, account }) => {
      const trip = await account.addTrip({ startDate: daysFromNow(-2), endDate: daysFromNow(3) });
      await openPlan(page, trip);
      await sized(page);
      await expectSound(page, 'empty', button(page, 'Generate'));
      await button(page, 'Generate').click();
      await expectSound(page, 'generated', button(page, 'Rebuild all'));
      await expectSound(
        page,
        'today',
        page.getByTestId(/^day-\d$/).getByText('Today', { exact: true }),
      );

      await typeInSlot(page, 2, 'morning', { title: 'Zoo '.repeat(30), notes: 'Pandas first' });
      await button(page, 'Save').click();
      await expectSound(page, 'editor', slot(page, 2, 'morning'));
      await flightMode(context);
      await page.getByRole('textbox', { name: 'Title' }).fill('Zoo');
      await editSlot(page, 6, 'evening', { title: 'Fireworks', notes: 'x'.repeat(60) });
      await expectSound(page, 'offline', page.getByText(/^Offline\. You/));
      await expectSound(page, 'waiting', slot(page, 6, 'evening'));

      await editElsewhere(account, trip, 2, 'morning', { title: 'Aquarium', notes: '' });
      await account.call('PATCH', `/trips/${trip.id}`, { endDate: daysFromNow(2) });
      await reconnect(context);
      await expectSound(page, 'clash', button(page, 'Keep mine'));
      await expectSound(page, 'stranded', button(page, 'Discard'));
    });

    test('the Questions tab holds in each state', async ({ page, context, account }) => {
      await openQuestions(page, await account.addTrip());
      await sized(page);
      await expectSound(page, 'samples', button(page, 'What should we pack?'));
      await button(page, 'What should we pack?').click();
      await expectSound(page, 'answer', page.getByText('4 of 5 left'));
      await ask(page, 'Who won the football in 1966?');
      await expectSound(page, 'failed', button(page, 'Try again'));

      await flightMode(context);
      await ask(page, 'Will it rain?');
      await expectSound(page, 'offline', page.getByText(/^Offline\. Ask/));
      await reconnect(context);
      await page.route('**/questions', () => {});
      await button(page, 'Try again').last().click();
      await expectSound(page, 'pending', page.getByLabel('Waiting for the answer'));
    });
  });
}
