// Writes a folder for each widget file, and vectors.json: what must be shown at which instant.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { DAY_MS, widgetEntryAt, widgetTimeline, type WidgetTimeline } from '../../core/src';
import { anyTrips, AWKWARD_ZONES, widgetTrip } from '../../core/test/widget-trips';

interface Check {
  now: number;
  /** The face's texts, joined. */
  shown: string;
  /** When the face next changes. */
  next: number | null;
  /** The end of the live timer, if there is one. */
  timer: number | null;
}

const out = process.argv[2] ?? '';
const NOW = Date.parse('2027-02-25T12:00Z');
const REFRESH = 'Open the app to refresh.|';
const vectors: { folder: string; checks: Check[] }[] = [];

function checkAt(timeline: WidgetTimeline, now: number): Check {
  const entry = widgetEntryAt(timeline, now);
  const changes = [...timeline.entries.map(({ at }) => at), timeline.validUntil ?? -1];
  const next = changes.find(at => at > now) ?? null;
  if (!entry || entry.phase === 'none') {
    return { now, shown: entry ? `${entry.label}|${entry.link}` : REFRESH, next, timer: null };
  }
  const { phase, figure, count, label, name, date, note, destination, following } = entry;
  const texts = [phase, figure, count, label, name, date, note, destination, following];
  const shown = [...texts, Math.round(entry.progress * 1000), entry.link, entry.spoken].join('|');
  return { now, shown, next, timer: entry.days === 0 ? entry.targetAt : null };
}

function add(folder: string, contents: string | Buffer | null, checks: Check[]): void {
  mkdirSync(join(out, folder), { recursive: true });
  if (contents !== null) {
    writeFileSync(join(out, folder, 'widget-timeline.json'), contents);
  }
  vectors.push({ folder, checks });
}

/** Checks each side of every boundary, and long after the last. */
function addTimeline(
  folder: string,
  timeline: WidgetTimeline,
  text = JSON.stringify(timeline),
): void {
  const boundaries = [...timeline.entries.map(({ at }) => at), timeline.validUntil ?? NOW];
  const instants = [...boundaries.flatMap(at => [at - 1, at, at + 1]), NOW + 9000 * DAY_MS];
  add(
    folder,
    text,
    instants.filter(now => now >= 0).map(now => checkAt(timeline, now)),
  );
}

const lasting = (shown: string): Check[] => [{ now: NOW, shown, next: null, timer: null }];

fc.sample(anyTrips(60), { seed: 5, numRuns: 30 }).forEach((trips, index) =>
  addTimeline(`overlapping-${index}`, widgetTimeline(trips, NOW)),
);
for (const timeZone of AWKWARD_ZONES) {
  const trip = widgetTrip({ startDate: '2027-11-12', timeZone, name: '東京 "Fish & <chips>" 👨‍👩‍👧' });
  addTimeline(timeZone.replace('/', '-'), widgetTimeline([trip], NOW));
}
addTimeline('far-off', widgetTimeline([widgetTrip({ startDate: '2035-06-10' })], NOW));

// The file as version 1.0 wrote it. A later app must still open it, so never regenerate it.
const released = readFileSync(join(__dirname, 'fixtures/widget-timeline-1.0.json'), 'utf8');
addTimeline('released-1.0', JSON.parse(released), released);

const good = widgetTimeline([widgetTrip({ startDate: '2027-03-10' })], NOW);
const text = JSON.stringify(good);
addTimeline('with-unknown-fields', good, text.replaceAll('"label"', '"added":[1],"label"'));

const unusable = {
  newer: JSON.stringify({ ...good, version: good.version + 1 }),
  empty: '',
  'cut-short': text.slice(0, text.length / 2),
  binary: Buffer.from([0xff, 0xfe, 0x00, 0x7b, 0x80]),
  'not-an-object': '[1, 2]',
  'no-entries': JSON.stringify({ ...good, entries: [] }),
  'field-missing': text.replace('"figure"', '"fig"'),
  'field-null': text.replace(/"name":"[^"]*"/, '"name":null'),
  'unknown-phase': text.replace('"before"', '"soon"'),
};
for (const [folder, contents] of Object.entries(unusable)) {
  add(folder, contents, lasting(REFRESH));
}

add('missing', null, lasting(checkAt(widgetTimeline([], NOW), NOW).shown));

// A folder in the file's place, since permissions don't stop root from reading.
add('unreadable', null, [{ now: NOW, shown: REFRESH, next: NOW + 15 * 60_000, timer: null }]);
mkdirSync(join(out, 'unreadable/widget-timeline.json'));

writeFileSync(join(out, 'vectors.json'), JSON.stringify(vectors));
