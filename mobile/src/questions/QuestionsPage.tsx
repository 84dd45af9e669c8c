import { LIMITS, type SharedTrip } from '@countdown/core';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import Notice from '../components/Notice';
import TripTabPage from '../components/TripFrame/TripTabPage';
import { useOffline } from '../stores/connection';
import QuestionComposer from './QuestionComposer';
import QuestionThread from './QuestionThread';
import SampleQuestions from './SampleQuestions';
import { type AskingOptions, useAsking } from './useAsking';

/** Room for the compact countdown, which lies over the top of the page. */
const HEADROOM = 72;

interface QuestionsPageProps extends AskingOptions {
  trip: SharedTrip;
  /** Stands in for the thread until there are `questions`. */
  awaiting?: ReactNode;
  aboveComposer?: ReactNode;
}

/** The whole Questions tab, for owner and viewer alike. */
export default function QuestionsPage({
  trip,
  awaiting,
  aboveComposer,
  ...options
}: QuestionsPageProps): ReactNode {
  const { questions, reader } = options;
  const asking = useAsking(options);
  const offline = useOffline();
  const scroll = useRef<ScrollView>(null);
  const opened = useRef(false);
  const exchanges = [...(questions ?? []), ...asking.attempts];
  const paused = offline || asking.waiting;

  const showLatest = (y: number): void => {
    // Someone else's question must not move the page under a person who is reading.
    if (!opened.current || exchanges.at(-1)?.askedBy === reader) {
      scroll.current?.scrollTo({ y: y - HEADROOM, animated: false });
    }
    opened.current = true;
  };

  return (
    <TripTabPage
      scrollRef={scroll}
      footer={
        <>
          {offline && (
            <Notice icon="cloud-off-outline" message="Offline. Ask when you reconnect." />
          )}
          {aboveComposer}
          <QuestionComposer
            draft={asking.draft}
            onChange={asking.setDraft}
            onSend={asking.sendDraft}
            fault={asking.fault}
            waiting={asking.waiting}
            disabled={offline}
            counter={
              trip.questionsLeft === null
                ? undefined
                : `${trip.questionsLeft} of ${LIMITS.freeQuestions} left`
            }
          />
        </>
      }>
      {!questions && awaiting}
      {questions && exchanges.length === 0 && (
        <SampleQuestions trip={trip} disabled={paused} onAsk={asking.send} onPlaced={showLatest} />
      )}
      <QuestionThread
        exchanges={exchanges}
        reader={reader}
        retryDisabled={paused}
        onRetry={asking.send}
        onLatest={showLatest}
      />
    </TripTabPage>
  );
}
