import type { Sight } from '../../guide/destination-schema';
import { plainWords } from '../../guide/destinations';

/** Padded with spaces, so that `includes` matches whole words. */
const padded = (text: string): string => ` ${plainWords(text).replace(/^(the|a) /, '')} `;

const namesBySight = new WeakMap<Sight, string[]>();

/** "Big Ben and Westminster Abbey" is known by either half. */
function namesOf(sight: Sight): string[] {
  const names = namesBySight.get(sight) ?? sight.name.split(' and ').map(padded);
  namesBySight.set(sight, names);
  return names;
}

/** The sights that the slots name, however they were typed: "louvre with Gran", "Disneyland!". */
export function mentionedSights(
  sights: readonly Sight[],
  slots: readonly { title: string }[],
): Sight[] {
  const typed = slots.map(slot => padded(slot.title));
  const isTyped = (name: string): boolean =>
    typed.some(title => title.includes(name) || name.startsWith(title));
  return typed.length === 0 ? [] : sights.filter(sight => namesOf(sight).some(isTyped));
}
