import { dateFormats, type DateRange } from '@countdown/core';

/** Dates and times in the device's conventions. */
export const formats = dateFormats(undefined);

export const rangeInWords = ({ startDate, endDate }: DateRange): string =>
  startDate === endDate
    ? formats.date(startDate)
    : `${formats.monthDay(startDate)} – ${formats.date(endDate)}`;

/** "Tokyo · 10 Jun – 17 Jun 2027", without the place where the trip's name already says it. */
export const tripInBrief = (trip: DateRange & { name: string; destinationCity: string }): string =>
  trip.name.includes(trip.destinationCity)
    ? rangeInWords(trip)
    : `${trip.destinationCity} · ${rangeInWords(trip)}`;
