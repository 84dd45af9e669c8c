import { plainWords } from '../../guide/destinations';
import type { Answerer } from '../trip-facts';

/** Something a question can single out, and the words that show a note speaks of it. */
type Detail = [asked: RegExp, noted: RegExp];

/** Answers with one of the guide's notes, unless the question singles out what the note omits. */
const fromNote =
  (field: 'gettingAround' | 'whereToStay' | 'food', lead: string, details: Detail[]): Answerer =>
  ({ destination }, asked) => {
    if (!destination) {
      return null;
    }
    const note = plainWords(destination[field]);
    const covered = details.every(([detail, noted]) => !detail.test(asked) || noted.test(note));
    return covered ? `${lead} ${destination.name}: ${destination[field]}` : null;
  };

export const gettingAround = fromNote('gettingAround', 'Getting around', [
  [/\b(pushchair|stroller|buggy|pram)\b/, /pushchair/],
  [/\bairport\b/, /airport/],
  [/\b(uber|ride hailing)\b/, /uber|ride hail/],
  [/\b(bike|cycle|cycling)\b/, /bike|cycl/],
  [/\b(ferry|ferries)\b/, /ferr|boat/],
  [/^(?!.*\b(or|around|transport)\b).*\b(taxi|cab)\b/, /taxi|cab\b|ride/],
  [/^(?!.*\b(or|around|transport)\b).*\b(walk|walkable|walking|foot)\b/, /walk|foot/],
  [
    /^(?!.*\b(or|around|transport)\b).*\b(metro|subway|underground|tube)\b/,
    /metro|subway|underground|tube|bahn|mrt|mtr/,
  ],
]);

export const whereToStay = fromNote('whereToStay', 'Where to stay in', [
  [/\bbeach\b/, /beach|sand|sea/],
  [/\b(quiet|quieter)\b/, /quiet|calm/],
]);

export const food = fromNote('food', 'Food in', [
  [/\b(what time|when|late|early)\b(?! (we|in|there|you|visiting))/, /\b(late|early)\b/],
  [/\b(spicy)\b/, /spic|mild|chilli/],
  [/\bbreakfast\b/, /breakfast/],
  [/\bstreet\b/, /street|stall|hawker|market/],
  [/\b(picky|fussy)\b/, /child|plain|mild|simple|pizza|pasta|chips/],
]);
