import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';

const FOLDER = join(__dirname, '../../data/places');

const names = z.array(z.string().trim().min(1));

const holidayPlaceSchema = z.strictObject({
  name: z.string().trim().min(1),
  country: z.string().regex(/^[A-Z]{2}$/),
  /** A state or county, by any name that search takes as a qualifier. */
  in: z.string().optional(),
  fame: z.literal([1, 2, 3]),
  /** Latitude and longitude. Without them, the entry ranks and renames a place from GeoNames. */
  at: z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]).optional(),
  /** Needed only where the nearest town keeps another time. */
  zone: z.string().optional(),
  also: names.optional(),
});
export type HolidayPlace = z.infer<typeof holidayPlaceSchema>;

const holidayFileSchema = z.strictObject({
  source: z.string(),
  places: z.array(holidayPlaceSchema),
});

const areasFileSchema = z.strictObject({
  source: z.string(),
  /** Names to show in place of GeoNames'. */
  shownAs: z.record(z.string(), z.string()),
  /** Other names and abbreviations, by country or GeoNames code. */
  also: z.record(z.string(), names),
  /** Qualifiers that cover several countries or states. */
  groups: z.record(z.string(), names),
});
export type WrittenAreas = z.infer<typeof areasFileSchema>;

function read<Content>(file: string, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(JSON.parse(readFileSync(join(FOLDER, file), 'utf8')));
  if (!result.success) {
    throw new Error(`data/places/${file}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export const readHolidayPlaces = (): HolidayPlace[] =>
  readdirSync(join(FOLDER, 'holiday'))
    .filter(file => file.endsWith('.json'))
    .sort()
    .flatMap(file => read(`holiday/${file}`, holidayFileSchema).places);

export const readWrittenAreas = (): WrittenAreas => read('areas.json', areasFileSchema);
