import type { TripFacts } from '../trip-facts';
import { type Clause, clausesOf } from './clauses';
import { EVERYDAY_WORDS } from './everyday-words';
import { phrases } from './phrases';
import { REFUSALS } from './refusals';
import { isEnglishWord } from './spelling';
import type { Topic } from './topic';
import { TOPICS } from './topics';

/** One thing that a message asks. */
export type Ask =
  | { kind: 'topic'; topic: Topic; asked: string }
  | { kind: 'refused'; subject: string }
  | { kind: 'unknown'; official?: boolean };

const POINTS_AT_A_PLACE = /^(in|at|near|from|around)$/;
const IS_A_STATEMENT = /\b(we|i|my|our|it|is|are|have|if|when|with|for)\b/;
const NICE_THE_CITY = /(^is|\b(in|at|near|to|around|visit)) nice\b(?! (weather|area|place))/;
/** An aside with one of these asks for something more particular than a general answer. */
const PARTICULAR_NEED =
  phrases(`love, loves, likes, obsessed, into, mad, keen, fan, interested, hate, hates, wants,
  wheelchair, mobility, disabled, autistic, autism, vegan, vegetarian, gluten, coeliac, celiac, halal, kosher,
  allergy, allergic, dog, budget, skiing, camping, hiking, wedding, day trip`).pattern;

/** A name, or a word after "in" or "at", may be another place, which no leeway excuses. */
function foreignWords(text: string, topic: Topic): { count: number; anotherPlace: boolean } {
  const words = text.split(' ').filter(word => word !== 'the');
  const foreign = words
    .map((word, index) => ({ word, after: words[index - 1] ?? '' }))
    .filter(
      ({ word }) => !/^\d+$/.test(word) && !EVERYDAY_WORDS.has(word) && !topic.vocabulary.has(word),
    );
  return {
    count: foreign.length,
    anotherPlace: foreign.some(
      ({ word, after }) =>
        word === 'thesight' ||
        (!isEnglishWord(word) && (!topic.official || /^(for|to|is)$/.test(after))) ||
        POINTS_AT_A_PLACE.test(after),
    ),
  };
}

function accountsFor(topic: Topic, text: string): boolean {
  const cued = topic.cues.test(text);
  if (!(cued || topic.hints?.test(text)) || topic.unless?.test(text)) {
    return false;
  }
  if (NICE_THE_CITY.test(text)) {
    return false;
  }
  const { count, anotherPlace } = foreignWords(text, topic);
  return count === 0 || (cued && !anotherPlace && count <= topic.leeway);
}

function topicAsk(asked: string): Ask | null {
  const topic = TOPICS.find(candidate => accountsFor(candidate, asked));
  return topic ? { kind: 'topic', topic, asked } : null;
}

function refusal(text: string): Ask | null {
  const refused = REFUSALS.find(({ pattern }) => pattern.test(text));
  return refused ? { kind: 'refused', subject: refused.subject } : null;
}

/** "currency and plugs": a list in which each item is a topic of its own. */
function listedAsks(text: string): Ask[] | null {
  const asks = text.split(/ (?:and|also|plus) /).map(topicAsk);
  const topics = new Set(asks.map(ask => (ask?.kind === 'topic' ? ask.topic : null)));
  return topics.size > 1 && !topics.has(null) ? (asks as Ask[]) : null;
}

function asksIn({ text, aside }: Clause): Ask[] {
  const refused = refusal(text);
  const settled = refused ? [refused] : listedAsks(text);
  if (settled) {
    return settled;
  }
  const alone = topicAsk(text);
  const unknown: Ask = {
    kind: 'unknown',
    official: TOPICS.some(topic => topic.official && topic.cues.test(text)),
  };
  // "weather and what to pack": a bare topic beside a question is a question too.
  const beside = aside && !IS_A_STATEMENT.test(aside) ? topicAsk(aside) : null;
  if (beside && alone) {
    return [beside, alone];
  }
  if (!aside || (alone?.kind === 'topic' && alone.topic.leeway > 0)) {
    return [alone ?? unknown];
  }
  const together = topicAsk(`${aside} ${text}`);
  return [together ?? (PARTICULAR_NEED.test(aside) ? null : alone) ?? unknown];
}

/** Small talk such as "any ideas?" or "thanks!" beside a real question asks nothing more. */
const isSmallTalk = ({ text }: Clause): boolean =>
  /^((and|so|any|anyone|please|thanks|thank|you|hi|hello|hey|ok|idea|tip|advice|suggestion|thought|recommendation|know|help|can|what|do|think|recommend|suggest)( |$))+$/.test(
    text,
  );

/**
 * What a message asks, in order. A topic is chosen only when it accounts for the question's words,
 * because declining is better than answering a different question.
 */
export function understand(message: string, trip: TripFacts): Ask[] {
  const clauses = clausesOf(message, trip);
  const questions = clauses.filter(clause => !isSmallTalk(clause));
  return questions.length > 0
    ? questions.flatMap(asksIn)
    : clauses.flatMap(({ text, aside }) => asksIn({ text: `${aside} ${text}`.trim(), aside: '' }));
}
