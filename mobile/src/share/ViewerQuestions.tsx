import { LIMITS, type Question, type SharedTrip } from '@countdown/core';
import { type ReactNode, useState } from 'react';
import { askAsViewer } from '../api/viewer';
import Notice from '../components/Notice';
import TextField from '../components/TextField';
import QuestionsPage from '../questions/QuestionsPage';

interface ViewerQuestionsProps {
  token: string;
  trip: SharedTrip;
  questions: readonly Question[];
}

export default function ViewerQuestions({
  token,
  trip,
  questions,
}: ViewerQuestionsProps): ReactNode {
  const [name, setName] = useState('');
  const [refused, setRefused] = useState(false);
  const locked = trip.questionsLeft === 0;
  return (
    <QuestionsPage
      trip={trip}
      reader="viewer"
      questions={questions}
      ask={(text, key) => askAsViewer(token, { text, viewerLabel: name.trim() || undefined }, key)}
      locked={locked}
      onLocked={() => setRefused(true)}
      aboveComposer={
        locked ? (
          <Notice
            tone={refused ? 'error' : 'info'}
            icon="lock-outline"
            message="This trip has no questions left. For more, ask the trip's owner."
          />
        ) : (
          <TextField
            label="Your name (optional)"
            labelHidden
            placeholder="Your name (optional)"
            icon="account"
            autoComplete="given-name"
            maxLength={LIMITS.personName}
            value={name}
            onChangeText={setName}
          />
        )
      }
    />
  );
}
