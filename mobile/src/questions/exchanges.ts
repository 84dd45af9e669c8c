import type { Question } from '@countdown/core';

export type Reader = Question['askedBy'];

/** A question with its answer, from the server or still only on this device. */
export type Exchange = Omit<Question, 'tripId' | 'createdAt'>;

/** A question sent from here that has had no reply. Its id is its Idempotency-Key. */
export interface Attempt extends Exchange {
  /** The thread's length when it was first sent. */
  after: number;
}

/** Leaves out those that the thread shows to have reached the server, whose copy says more. */
export const stillUnheard = (
  attempts: readonly Attempt[],
  questions: readonly Question[],
): Attempt[] =>
  attempts.filter(
    ({ after, text, askedBy }) =>
      !questions.slice(after).some(heard => heard.text === text && heard.askedBy === askedBy),
  );

export function askerName({ askedBy, viewerLabel }: Exchange, reader: Reader): string {
  if (askedBy === 'viewer') {
    return viewerLabel || 'Family';
  }
  return reader === 'owner' ? 'You' : 'Trip owner';
}

export const sampleQuestions = (withChildren: boolean): string[] => [
  'What will the weather be like?',
  'What should we pack?',
  withChildren ? 'What can we do with the children?' : 'What can we do on a rainy day?',
];

/** The thread with a reply in its place, or at the end when it is new. */
export const withQuestion = (thread: readonly Question[], asked: Question): Question[] =>
  thread.some(({ id }) => id === asked.id)
    ? thread.map(held => (held.id === asked.id ? asked : held))
    : [...thread, asked];
