/** Lower case, without accents or punctuation: "São_Paulo" gives "sao paulo". */
const plain = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[\s_/,()·-]+/g, ' ')
    .trim();

/** Something to find, with the names it goes by. Earlier groups of names count for more. */
export interface Findable<T> {
  item: T;
  groups: string[][];
  words: string;
}

export function findable<T>(item: T, ...names: (string | undefined)[][]): Findable<T> {
  const groups = names.map(group => group.flatMap(name => (name ? plain(name) : [])));
  return { item, groups, words: ` ${groups.flat().join(' ')}` };
}

/** More than anything has groups of names. */
const RANK_STEP = 10;

/** Those in which every typed word starts a word: whole names first, then names so begun. */
export function bestMatches<T>(candidates: readonly Findable<T>[], query: string): T[] {
  const typed = plain(query);
  const typedWords = typed.split(' ');
  const rank = ({ groups }: Findable<T>): number => {
    const whole = groups.findIndex(group => group.includes(typed));
    const begun = groups.findIndex(group => group.some(name => name.startsWith(typed)));
    if (whole >= 0) {
      return whole;
    }
    return begun >= 0 ? RANK_STEP + begun : 2 * RANK_STEP;
  };
  return candidates
    .filter(({ words }) => typedWords.every(word => words.includes(` ${word}`)))
    .map(candidate => ({ item: candidate.item, rank: typed ? rank(candidate) : 0 }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
