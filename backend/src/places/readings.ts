import type { Gazetteer } from './gazetteer';
import { PENALTY } from './penalties';
import { type Qualifier, QualifierReader } from './qualifiers';

/** One way to split the typed words into a name and where it is. */
export interface Reading {
  name: readonly string[];
  where?: Qualifier;
  penalty: number;
}

const LINK_WORDS = new Set(['in', 'near', 'on']);

/** The whole text as a name, then every split whose other part names somewhere. */
export function readingsOf(gazetteer: Gazetteer, words: readonly string[]): Reading[] {
  const qualifiers = new QualifierReader(gazetteer);
  const readings: Reading[] = [{ name: words, penalty: 0 }];
  for (let cut = 1; cut < words.length; cut++) {
    const head = words.slice(0, cut);
    const tail = words.slice(cut);
    const isLinked = tail.length > 1 && LINK_WORDS.has(tail[0]!);
    const after = qualifiers.read(isLinked ? tail.slice(1) : tail, true);
    if (after) {
      readings.push({ name: head, where: after, penalty: 0 });
    }
    const before = qualifiers.read(head, false);
    if (before) {
      readings.push({ name: tail, where: before, penalty: PENALTY.qualifierFirst });
    }
  }
  return readings;
}
