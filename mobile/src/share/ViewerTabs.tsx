import { partyInWords, partyOf, type SharedView, withMoments } from '@countdown/core';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../components/Card';
import TripFacts from '../components/Countdown/TripFacts';
import Row from '../components/Row';
import TabPill, { type TabName } from '../components/TabPill';
import { InViewContext } from '../components/TripFrame/frameContext';
import TripFrame from '../components/TripFrame/TripFrame';
import TripTabPage from '../components/TripFrame/TripTabPage';
import DayList from '../plan/DayList';
import ViewerQuestions from './ViewerQuestions';

const TABS: readonly TabName[] = ['Plan', 'Questions'];

interface ViewerTabsProps {
  token: string;
  view: SharedView;
  onBack?: () => void;
}

export default function ViewerTabs({ token, view, onBack }: ViewerTabsProps): ReactNode {
  const trip = useMemo(() => withMoments(view.trip), [view.trip]);
  const [chosen, setChosen] = useState<TabName>('Plan');
  const party = partyInWords(partyOf(trip.travellers));
  return (
    <TripFrame trip={trip} onBack={onBack}>
      <Tab inView={chosen === 'Plan'}>
        <TripTabPage>
          <TripFacts trip={trip} days={view.days} />
          {!!party && (
            <Card>
              <Row icon="account-multiple" title={party} />
            </Card>
          )}
          <DayList trip={trip} days={view.days} />
        </TripTabPage>
      </Tab>
      <Tab inView={chosen === 'Questions'}>
        <ViewerQuestions token={token} trip={trip} questions={view.questions} />
      </Tab>
      <TabPill tabs={TABS} chosen={chosen} onChoose={setChosen} />
    </TripFrame>
  );
}

/** Mounts when first chosen and then stays, so that a typed question survives a change of tab. */
function Tab({ inView, children }: { inView: boolean; children: ReactNode }): ReactNode {
  const [opened, setOpened] = useState(inView);
  if (inView && !opened) {
    setOpened(true);
  }
  return (
    <View style={inView ? styles.shown : styles.hidden}>
      <InViewContext value={inView}>{opened && children}</InViewContext>
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
