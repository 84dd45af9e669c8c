import { characterCount, LIMITS, type Question } from '@countdown/core';
import { useRef, useState } from 'react';
import { ApiError, hasStatus, messageOf } from '../api/http';
import { uniqueKey } from '../lib/uniqueKey';
import { type Attempt, type Reader, stillUnheard } from './exchanges';

export interface AskingOptions {
  reader: Reader;
  questions: readonly Question[] | undefined;
  /** Sends the question, and puts the reply into `questions` before it resolves. */
  ask: (text: string, idempotencyKey: string) => Promise<unknown>;
  /** The allowance is spent, so `onLocked` is called and nothing is sent. */
  locked: boolean;
  /** Also called on a 402. */
  onLocked: () => void;
}

interface Asking {
  draft: string;
  setDraft: (text: string) => void;
  /** Why the draft cannot go. */
  fault: string | undefined;
  waiting: boolean;
  attempts: Attempt[];
  sendDraft: () => void;
  /** For a sample or a retry. It leaves the draft alone. */
  send: (text: string) => void;
}

const isRefusal = (error: unknown): boolean =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

const tooLong = (text: string): string | undefined =>
  characterCount(text.trim()) > LIMITS.question
    ? `Use at most ${LIMITS.question} characters.`
    : undefined;

/** Sends one question at a time. One that fails stays on screen, in the field or in the thread. */
export function useAsking({
  reader,
  questions = [],
  ask,
  locked,
  onLocked,
}: AskingOptions): Asking {
  const [draft, showDraft] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const [sent, setSent] = useState<Attempt[]>([]);
  // Read after the reply, and by a second tap that comes before the next render.
  const latest = useRef({ draft, waiting: false }).current;
  const attempts = stillUnheard(sent, questions);

  const setDraft = (text: string): void => {
    latest.draft = text;
    showDraft(text);
    setRefusal(undefined);
  };

  const submit = async (text: string, onSent?: () => void): Promise<void> => {
    if (latest.waiting) {
      return;
    }
    // A call that got no answer may have been counted, and its key makes the repeat free.
    const earlier = attempts.find(attempt => attempt.text === text);
    if (locked && !earlier) {
      return onLocked();
    }
    const { id, after } = earlier ?? { id: uniqueKey(), after: questions.length };
    const attempt = { id, after, text, askedBy: reader, viewerLabel: null };
    const others = attempts.filter(other => other !== earlier);
    latest.waiting = true;
    onSent?.();
    setRefusal(undefined);
    setSent([...others, { ...attempt, status: 'pending', answer: null }]);
    try {
      await ask(text, id);
      setSent(others);
    } catch (error) {
      if (isRefusal(error) && !latest.draft.trim()) {
        setSent(others);
        setDraft(text);
        setRefusal(hasStatus(error, 402) ? undefined : messageOf(error));
      } else {
        setSent([...others, { ...attempt, status: 'failed', answer: messageOf(error) }]);
      }
      if (hasStatus(error, 402)) {
        onLocked();
      }
    } finally {
      latest.waiting = false;
    }
  };

  const lengthFault = tooLong(draft);
  return {
    draft,
    setDraft,
    fault: lengthFault ?? refusal,
    waiting: sent.some(({ status }) => status === 'pending'),
    attempts,
    send: text => void submit(text),
    sendDraft: () => {
      if (draft.trim() && !lengthFault) {
        void submit(draft.trim(), () => setDraft(''));
      }
    },
  };
}
