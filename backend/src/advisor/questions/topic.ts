import type { Answerer } from '../trip-facts';
import { phrases, wordsOf } from './phrases';

interface TopicSpec {
  /** Completes "I don't have … for Rome". */
  subject: string;
  answer: Answerer;
  /** Wordings that name the topic outright. */
  cues: string;
  /** Wordings that mean the topic only when the question holds no word foreign to it. */
  hints?: string;
  /** Wordings that share its words but ask something else. */
  unless?: string;
  /** Other words that its answer accounts for. */
  words?: string;
  /**
   * How many foreign words a question with a cue may hold. It is 0 where any detail changes the
   * right answer ("things to do" against "things to do on horseback").
   */
  leeway: number;
  /** Only an official source may answer, so a model is never asked. */
  official?: boolean;
}

export interface Topic extends Pick<TopicSpec, 'subject' | 'answer' | 'leeway' | 'official'> {
  cues: RegExp;
  hints?: RegExp;
  unless?: RegExp;
  vocabulary: ReadonlySet<string>;
  /** The words of `unless`, which spelling correction needs too. */
  otherWords: string[];
}

export function topic({ cues, hints, unless, words = '', ...rest }: TopicSpec): Topic {
  const [cued, hinted, excluded] = [cues, hints, unless].map(text =>
    text ? phrases(text) : undefined,
  );
  return {
    ...rest,
    cues: cued!.pattern,
    hints: hinted?.pattern,
    unless: excluded?.pattern,
    vocabulary: new Set([...cued!.words, ...(hinted?.words ?? []), ...wordsOf(words)]),
    otherWords: [...(excluded?.words ?? [])],
  };
}
