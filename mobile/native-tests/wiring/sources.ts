import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const MOBILE = join(__dirname, '../..');
export const ANDROID = 'android/app/src/main';
/** Filled by run.sh. */
export const WORK = 'build/native-tests';

export const read = (path: string): string => readFileSync(join(MOBILE, path), 'utf8');

/** Paths from mobile/, sorted. */
export const filesUnder = (folder: string, pattern: RegExp): string[] =>
  readdirSync(join(MOBILE, folder), { recursive: true, encoding: 'utf8' })
    .map(name => `${folder}/${name}`)
    .filter(path => pattern.test(path))
    .sort();

export const readAll = (folder: string, pattern: RegExp): string =>
  filesUnder(folder, pattern).map(read).join('\n');

/** Each distinct first group, sorted. It throws on none, so that a check can't pass by finding nothing. */
export function found(text: string, pattern: RegExp): string[] {
  const groups = [...text.matchAll(pattern)].map(match => match[1] ?? '');
  if (groups.length === 0) {
    throw new Error(`Nothing matches ${pattern}`);
  }
  return [...new Set(groups)].sort();
}

export const lacking = (wanted: string[], present: string[]): string[] =>
  wanted.filter(name => !present.includes(name));
