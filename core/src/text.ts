import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts what a reader sees, so a flag or a family emoji is one. */
export const characterCount = (text: string): number => countGraphemes(text);

export const unitFor = (count: number, one: string, many = `${one}s`): string =>
  count === 1 ? one : many;

/** "1 day", "12 days". */
export const countOf = (count: number, one: string, many?: string): string =>
  `${count} ${unitFor(count, one, many)}`;

/** "a", "a and b", "a, b and c". */
export const listInWords = (items: readonly string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
