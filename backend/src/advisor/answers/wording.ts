import { ageInWords, countOf, dateFormats, listInWords, type Party } from '@countdown/core';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const monthName = (month: number): string => MONTH_NAMES[month - 1]!;

export const monthsInWords = (months: number[]): string => listInWords(months.map(monthName));

export const formats = dateFormats('en-GB');

export const degrees = (celsius: number): string =>
  `${celsius} °C (${Math.round(celsius * 1.8 + 32)} °F)`;

type Optional = string | false | null | undefined;

export const sentences = (...parts: Optional[]): string => parts.filter(Boolean).join(' ');

export const bullets = (lead: string, items: Optional[], ...closing: Optional[]): string =>
  [lead, ...items.filter(Boolean).map(item => `• ${item}`), ...closing.filter(Boolean)].join('\n');

/** "1 hour", "5 hours 30 minutes". */
export function duration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  return sentences(hours > 0 && countOf(hours, 'hour'), rest > 0 && countOf(rest, 'minute'));
}

/** "a child aged 4", "children aged 9 and under 1". */
export const childrenInWords = ({ childAges }: Party): string =>
  `${childAges.length === 1 ? 'a child' : 'children'} aged ${listInWords(childAges.map(ageInWords))}`;
