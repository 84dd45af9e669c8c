import { isLocked, type Timed, type Trip } from '@countdown/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { askQuestion, useQuestions } from '../../api/questions';
import Awaiting from '../../components/Awaiting';
import QuestionsPage from '../../questions/QuestionsPage';

export default function QuestionsTab({ trip }: { trip: Timed<Trip> }): ReactNode {
  const { navigate } = useNavigation();
  const thread = useQuestions(trip.id, useIsFocused());
  return (
    <QuestionsPage
      trip={trip}
      reader="owner"
      questions={thread.data}
      awaiting={<Awaiting query={thread} what="the questions" />}
      ask={(text, key) => askQuestion(trip.id, text, key)}
      locked={isLocked('ask', trip)}
      onLocked={() => navigate('Paywall', { tripId: trip.id, wanted: 'ask' })}
    />
  );
}
