import type { Destination } from '../../guide/destination-schema';
import { plainWords } from '../../guide/destinations';
import { isEnglishWord } from './spelling';

const namesByDestination = new WeakMap<Destination, [name: string, index: number][]>();

/** Each sight's full name, the halves of "A and B", and any proper name that only it has. */
function shortNames(destination: Destination): [string, number][] {
  const place = plainWords([destination.name, ...destination.aliases].join(' ')).split(' ');
  const fullNames = destination.sights.map(sight => plainWords(sight.name).replace(/^the /, ''));
  const isProper = (word: string): boolean =>
    word.length > 4 && !isEnglishWord(word) && !place.includes(word);
  return fullNames
    .flatMap((full, index) => {
      const halves = full.split(/ and (?:the )?/).filter(half => half.includes(' '));
      const ownWords = full
        .split(' ')
        .filter(
          word => isProper(word) && fullNames.filter(name => name.includes(word)).length === 1,
        );
      return [full, ...halves, ...ownWords].map((name): [string, number] => [name, index]);
    })
    .sort(([a], [b]) => b.length - a.length);
}

/** Turns each of the guide's sights that a question names into "thesight" and its index. */
export function markSights(text: string, destination: Destination | null): string {
  if (!destination) {
    return text;
  }
  const names = namesByDestination.get(destination) ?? shortNames(destination);
  namesByDestination.set(destination, names);
  return names.reduce(
    (rest, [name, index]) => rest.replaceAll(` ${name} `, ` thesight ${index} `),
    ` ${text} `,
  );
}
