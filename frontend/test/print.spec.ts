import { extractText } from 'unpdf';
import { button, daysFromNow, expect, test } from './support/fixtures';
import { editElsewhere, editSlot, expectPaywall, openPlan, savedDays } from './support/plan';

/** Headless Chromium has no print dialog, so each frame records what it was asked to print. */
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.print = () => {
      window.top['printed'] = `<!doctype html>${document.documentElement.outerHTML}`;
    };
  }),
);

/** Presses the button, makes a real PDF of what was printed, and returns each page's text. */
async function printedPages(page, label) {
  await button(page, label).click();
  const printed = () => page.evaluate(() => window['printed']);
  await expect.poll(printed).toBeTruthy();
  const paper = await page.context().newPage();
  await paper.setContent(await printed());
  const pdf = await paper.pdf({ format: 'A4', path: test.info().outputPath('plan.pdf') });
  return (await extractText(new Uint8Array(pdf))).text;
}

test('a free trip prints as typed, and Save PDF opens the Paywall', async ({ page, account }) => {
  const script = '<script>alert(1)</script>';
  const companion = await account.addCompanion(`Zoë ${script}`, daysFromNow(-2700));
  const trip = await account.addTrip({
    name: `</title>${script}`,
    destinationCity: `Kyoto ${script}`,
    companionIds: [companion.id],
  });
  await editElsewhere(account, trip, 1, 'morning', { title: 'Świnoujście', notes: '東京タワー' });
  await editElsewhere(account, trip, 2, 'evening', { title: `A ${script}`, notes: `B ${script}` });
  await openPlan(page, trip);
  await editSlot(page, 1, 'evening', { title: 'Ακρόπολη', notes: 'Fish & <chips> &amp;' });

  const text = (await printedPages(page, 'Print')).join('\n');
  for (const typed of ['Świnoujście', '東京タワー', 'Ακρόπολη', 'Fish & <chips> &amp;', 'Day 8']) {
    expect(text).toContain(typed);
  }
  for (const before of ['</title>', 'Kyoto ', 'A ', 'B ']) {
    expect(text).toContain(before + script);
  }
  expect(text).toContain(`Zoë ${script} (7)`);

  await button(page, 'Save PDF').click();
  await expectPaywall(page);
});

test('an unlocked trip saves 30 days of long notes, nothing clipped', async ({ page, account }) => {
  const trip = await account.addTrip({ startDate: daysFromNow(60), endDate: daysFromNow(89) });
  await account.unlock(trip);
  const slots = (await savedDays(account, trip)).flatMap(day => day.slots);
  const notesOf = index =>
    ({
      4: Array.from({ length: 250 }, (_, line) => line).join('\n'),
      5: 'W'.repeat(1000),
    })[index] ?? `${'Walk by the sea. '.repeat(60).slice(0, 993)} end${index}.`;
  for (const [index, { id }] of slots.entries()) {
    const text = { title: `Stop ${index}.`, notes: notesOf(index) };
    await account.call('PATCH', `/trips/${trip.id}/slots/${id}`, text);
  }
  await openPlan(page, trip);

  const squeezed = text => text.replace(/\s/g, '');
  const pages = (await printedPages(page, 'Save PDF')).map(text =>
    squeezed(text.replace(/Morning|Afternoon|Evening/g, '')),
  );
  expect(slots).toHaveLength(90);
  for (const index of slots.keys()) {
    expect(pages.join('')).toContain(squeezed(`Stop ${index}.${notesOf(index)}`));
  }
  // Day 2 is longer than a page; every other day stays whole.
  for (let day = 1; day <= 30; day++) {
    const itsPage = pages.find(text => text.includes(`Day${day}·`));
    expect(itsPage).toContain(day === 2 ? 'Stop3.' : squeezed(notesOf(day * 3 - 1)));
  }
});
