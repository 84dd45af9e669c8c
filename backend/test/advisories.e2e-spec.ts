import { DAY_MS } from '@countdown/core';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadAdvisories } from '../src/cli/load-advisories';
import { START_OF_TESTS, useApi } from './support/api';
import { temporaryFolder } from './support/database';

const api = useApi();
const folder = temporaryFolder();
afterAll(() => rmSync(folder, { recursive: true }));

const NOW = Date.parse(START_OF_TESTS) / 1000;
const entry = (level: unknown) => ({
  'advisory-state': level,
  'date-published': { timestamp: Date.parse('2026-03-01T10:00:00Z') / 1000 },
  eng: { 'advisory-text': 'Take care', 'url-slug': 'japan' },
});
const index = (data: object, timestamp = NOW) =>
  JSON.stringify({ metadata: { generated: { timestamp } }, data });

function load(text: string) {
  writeFileSync(join(folder, 'index.json'), text);
  return loadAdvisories.run(api.app, join(folder, 'index.json'));
}

test('a file replaces the advisories, which show until it is 30 days old', async () => {
  await load(index({ MX: entry(2) }));
  expect(await load(`\uFEFF${index({ JP: entry(1), 'PT-20': entry(0) })}`)).toContain('PT-20');
  api.clock.advance(30 * DAY_MS);
  const owner = await api.signUp();
  await owner.get('/advisories/MX').expect(404);
  expect(await owner.read('/advisories/jp')).toEqual({
    countryCode: 'JP',
    level: 1,
    text: 'Take care',
    source: 'Government of Canada',
    url: 'https://travel.gc.ca/destinations/japan',
    publishedAt: '2026-03-01T10:00:00.000Z',
  });
  api.clock.advance(1);
  await owner.get('/advisories/JP').expect(404);
});

test.each([
  ['not valid JSON', '{"data":'],
  ['metadata', '{}'],
  ['no countries', index({})],
  ['data.MX.advisory-state', index({ JP: entry(0), MX: entry(4) })],
  ['in the future', index({ JP: entry(0) }, NOW * 1000)],
])('a bad file is refused with "%s", and the old data stays', async (cause, text) => {
  await load(index({ JP: entry(3) }));
  await expect(load(text)).rejects.toThrow(cause);
  expect(await api.db.advisory.findMany()).toMatchObject([{ countryCode: 'JP', level: 3 }]);
});
