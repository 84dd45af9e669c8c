import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '../limits';
import { dateField, timeField } from '../schemas/fields';
import type { Trip, TripChange, TripInput } from '../schemas/trip';
import { DEFAULT_DEPART_TIME, DEFAULT_RETURN_TIME, type TripSchedule } from '../time/moments';
import { zoneCity } from '../time/zones';
import { countryUsesZone } from './country-choices';
import type { Journey } from './departure';

/** A trip as it stands in the editor. Whatever is not filled in yet is empty text. */
export interface TripDraft extends TripSchedule {
  name: string;
  destinationCity: string;
  countryCode: string;
  latitude: number | null;
  longitude: number | null;
  homeTimeZone: string | null;
  /** The destination's own zone, where that is known. */
  placeZone: string;
  zoneByHand: boolean;
}

export interface Destination {
  name: string;
  countryCode: string;
  timeZone: string;
  latitude?: number;
  longitude?: number;
}

export const blankDraft = (deviceZone: string): TripDraft => ({
  name: '',
  destinationCity: '',
  countryCode: '',
  latitude: null,
  longitude: null,
  startDate: '',
  endDate: '',
  departTime: DEFAULT_DEPART_TIME,
  returnTime: DEFAULT_RETURN_TIME,
  timeZone: '',
  homeTimeZone: deviceZone,
  placeZone: '',
  zoneByHand: false,
});

const STORED_FIELDS = [
  'name',
  'destinationCity',
  'countryCode',
  'latitude',
  'longitude',
  'startDate',
  'endDate',
  'departTime',
  'returnTime',
  'timeZone',
  'homeTimeZone',
] as const;
type StoredFields = Pick<Trip, (typeof STORED_FIELDS)[number]>;

/** A saved trip does not say who chose its zone, but one from another country was chosen by hand. */
export function draftOf(trip: StoredFields): TripDraft {
  const stored = Object.fromEntries(STORED_FIELDS.map(field => [field, trip[field]]));
  const zoneByHand = !countryUsesZone(trip.countryCode, trip.timeZone);
  return { ...(stored as StoredFields), placeZone: zoneByHand ? '' : trip.timeZone, zoneByHand };
}

const nameAfter = (city: string): string =>
  [...splitGraphemes(city)].slice(0, LIMITS.tripName).join('').trim();

/** The typed name, or else the destination's. */
export const draftName = (draft: TripDraft): string =>
  draft.name.trim() || nameAfter(draft.destinationCity);

/** The name and the zone follow the destination, unless they were chosen by hand. */
export function withDestination(draft: TripDraft, place: Destination): TripDraft {
  const namedByHand = draftName(draft) !== nameAfter(draft.destinationCity);
  return {
    ...draft,
    name: namedByHand ? draft.name : nameAfter(place.name),
    destinationCity: place.name,
    countryCode: place.countryCode,
    latitude: place.latitude ?? null,
    longitude: place.longitude ?? null,
    timeZone: draft.zoneByHand ? draft.timeZone : place.timeZone,
    placeZone: place.timeZone,
  };
}

let tripDateField: ReturnType<typeof dateField> | undefined;

/** False for a date that is empty, half typed or outside the years allowed. */
export const isTripDate = (text: string): boolean =>
  (tripDateField ??= dateField('')).safeParse(text).success;

export const hasTimes = (draft: TripDraft): boolean =>
  [draft.startDate, draft.endDate].every(isTripDate) &&
  [draft.departTime, draft.returnTime].every(time => timeField.safeParse(time).success);

/** Null until the draft has a zone, both dates and both times. */
export function journeyOf(draft: TripDraft, deviceZone: string): Journey | null {
  if (!draft.timeZone || !hasTimes(draft)) {
    return null;
  }
  const place =
    draft.timeZone === draft.placeZone ? draft.destinationCity : zoneCity(draft.timeZone);
  return { ...draft, homeTimeZone: draft.homeTimeZone ?? deviceZone, place };
}

/** Only what was edited, so that a change made meanwhile on another device survives. */
export function tripChanges(opened: TripDraft, edited: TripInput): TripChange {
  const changed = new Set(STORED_FIELDS.filter(field => edited[field] !== opened[field]));
  // The server forgets the coordinates of a place that changes, unless they come with it.
  if (changed.has('destinationCity') || changed.has('countryCode')) {
    changed.add('latitude').add('longitude');
  }
  return Object.fromEntries([...changed].map(field => [field, edited[field]]));
}
