import { countryName } from '../countries';
import { DAY_PART_NAMES } from '../plan/parts';
import type { PlanDay, PlanSlot } from '../schemas/plan';
import type { Trip } from '../schemas/trip';
import type { DateFormats } from '../time/formats';
import { ageInWords } from '../trip/ages';
import { type Markup, markup } from './markup';

export interface PlanDocument {
  /** Safe as a file name, and without an extension. */
  name: string;
  html: string;
}

/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const FILE_NAME_CHARACTERS = 50;

// Plain blocks only: print engines split flex boxes and table rows badly across pages.
const styles = (): Markup => markup`
@page { margin: 16mm }
body { margin: 0; color: #111; background: #fff; overflow-wrap: break-word;
  font: 10.5pt/1.4 system-ui, -apple-system, Roboto, sans-serif }
h1 { margin: 0; font-size: 22pt; line-height: 1.2 }
h2 { margin: 0; padding-bottom: 3pt; border-bottom: 1pt solid; font-size: 13pt; page-break-after: avoid }
h3, p { margin: 0; font-size: inherit }
h3 { page-break-after: avoid }
section { margin-top: 16pt; page-break-inside: avoid }
.place { margin: 2pt 0 8pt; font-size: 13pt }
.line { padding: 5pt 0 0 78pt; min-height: 15pt }
.label { float: left; margin-left: -78pt; color: #555 }
.notes { white-space: pre-wrap }
`;

const line = (label: string, content: Markup): Markup =>
  markup`<div class="line"><span class="label">${label}</span>${content}</div>`;

function summary(trip: Trip, formats: DateFormats): Markup[] {
  const moment = (date: string, time: string): Markup =>
    markup`${formats.date(date)}, ${formats.time(time)} (${trip.destinationCity} time)`;
  const people = trip.travellers.map(
    ({ name, ageAtDeparture }, index) =>
      markup`${index > 0 ? ', ' : ''}<bdi>${name}</bdi> (${ageInWords(ageAtDeparture)})`,
  );
  return [
    line('Leaving', moment(trip.startDate, trip.departTime)),
    line('Going home', moment(trip.endDate, trip.returnTime)),
    ...(people.length > 0 ? [line('Travellers', markup`${people}`)] : []),
  ];
}

const slotLine = ({ part, title, notes }: PlanSlot): Markup =>
  line(
    DAY_PART_NAMES[part],
    markup`<h3 dir="auto">${title}</h3><p class="notes" dir="auto">${notes}</p>`,
  );

const daySection = ({ index, date, slots }: PlanDay, formats: DateFormats): Markup =>
  markup`<section><h2>Day ${index + 1} · ${formats.day(date)}</h2>${slots.map(slotLine)}</section>`;

function fileName(tripName: string): string {
  const words = tripName.replace(/[\p{Cc}\s/\\:*?"<>|#%.]+/gu, ' ').trim();
  return `${[...words].slice(0, FILE_NAME_CHARACTERS).join('').trim() || 'Trip'} plan`;
}

/** The page that is printed or saved as a PDF. It loads nothing and runs nothing. */
export function planDocument(
  trip: Trip,
  days: readonly PlanDay[],
  formats: DateFormats,
): PlanDocument {
  const name = fileName(trip.name);
  const page = markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${name}</title>
<style>${styles()}</style>
</head>
<body>
<h1 dir="auto">${trip.name}</h1>
<p class="place"><bdi>${trip.destinationCity}</bdi>, ${countryName(trip.countryCode)}</p>
${summary(trip, formats)}
${days.map(day => daySection(day, formats))}
</body>
</html>`;
  return { name, html: page.source };
}
