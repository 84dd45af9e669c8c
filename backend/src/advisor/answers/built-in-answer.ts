import { listInWords } from '@countdown/core';
import type { Ask } from '../questions/understand';
import type { Reply } from '../trip-brief';
import type { TripFacts } from '../trip-facts';
import { sentences } from './wording';

function whatCanBeAsked({ spot, destination }: TripFacts): string {
  const subjects = [
    ...(spot ? ['the weather', 'packing', 'daylight'] : []),
    'things to do',
    ...(destination ? ['getting around', 'where to stay', 'food'] : []),
    ...[
      'public holidays',
      'the time difference',
      'money',
      'language',
      'plugs',
      'emergency numbers',
    ],
  ];
  return `For this trip you can ask about ${listInWords(subjects)}.`;
}

/** Answers each thing asked, and names those that the data does not cover. */
export async function builtInAnswer(trip: TripFacts, asks: Ask[]): Promise<Reply> {
  const answers = new Set<string>();
  const missing = new Set<string>();
  let unknown = false;
  for (const ask of mergedByTopic(asks)) {
    if (ask.kind === 'unknown') {
      unknown = true;
    } else if (ask.kind === 'refused') {
      missing.add(ask.subject);
    } else {
      const text = await ask.topic.answer(trip, ask.asked);
      if (text) {
        answers.add(text);
      } else {
        missing.add(`${ask.topic.subject} for ${trip.place}`);
      }
    }
  }
  const lacking = missing.size > 0 && `I don't have ${[...missing].join(', or ')}.`;
  if (answers.size === 0) {
    const why = lacking || "I don't have the facts to answer that.";
    return { answered: false, text: sentences(why, whatCanBeAsked(trip)) };
  }
  const rest =
    (lacking || unknown) && sentences("I can't answer the rest of your question.", lacking);
  return { answered: true, text: [...answers, rest].filter(Boolean).join('\n\n') };
}

/** "What's the weather like? Will it snow?" gets one answer that covers both. */
function mergedByTopic(asks: Ask[]): Ask[] {
  const merged: Ask[] = [];
  for (const ask of asks) {
    const earlier = merged.find(
      other => ask.kind === 'topic' && other.kind === 'topic' && other.topic === ask.topic,
    );
    if (earlier?.kind === 'topic' && ask.kind === 'topic') {
      earlier.asked += ` ${ask.asked}`;
    } else {
      merged.push({ ...ask });
    }
  }
  return merged;
}
