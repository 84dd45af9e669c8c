// Canada's published index of travel advisories.
import { advisorySchema, DAY_MS, isCountryCode, SECOND_MS, textField } from '@countdown/core';
import * as z from 'zod';
import type { Advisory } from '../generated/client';

const MAX_TEXT = 300;

function indexSchema(nowMs: number) {
  const moment = z.object({
    timestamp: z
      .number()
      .positive()
      .max((nowMs + DAY_MS) / SECOND_MS, 'This date is in the future.')
      .transform(seconds => new Date(seconds * SECOND_MS)),
  });
  const entry = z.object({
    'advisory-state': advisorySchema.shape.level,
    'date-published': moment,
    eng: z.object({
      'advisory-text': textField(MAX_TEXT, 'The text is missing.'),
      'url-slug': textField(MAX_TEXT).nullish(),
    }),
  });
  return z.object({ metadata: z.object({ generated: moment }), data: z.record(z.string(), entry) });
}

interface AdvisoryIndex {
  generatedAt: Date;
  rows: Advisory[];
  /** Keys of regions, such as PT-20 for the Azores, which no trip can name. */
  skipped: string[];
}

/** Throws an error that names the first fault. */
export function parseIndex(json: string, nowMs: number): AdvisoryIndex {
  const { data: index, error } = indexSchema(nowMs).safeParse(JSON.parse(json));
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new Error(`${path.join('.') || 'the file'}: ${message}`);
  }
  const generatedAt = index.metadata.generated.timestamp;
  const rows = Object.entries(index.data)
    .filter(([key]) => isCountryCode(key))
    .map(([countryCode, { eng, ...entry }]) => ({
      countryCode,
      level: entry['advisory-state'],
      text: eng['advisory-text'],
      url: eng['url-slug']
        ? `https://travel.gc.ca/destinations/${encodeURIComponent(eng['url-slug'])}`
        : null,
      publishedAt: entry['date-published'].timestamp,
      generatedAt,
    }));
  if (rows.length === 0) {
    throw new Error('the file lists no countries.');
  }
  return { generatedAt, rows, skipped: Object.keys(index.data).filter(key => !isCountryCode(key)) };
}
