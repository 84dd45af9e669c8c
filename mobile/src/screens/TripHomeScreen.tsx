import type { Timed, Trip } from '@countdown/core';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import ShareSheet from '../components/ShareSheet';
import TabPill, { type TabName } from '../components/TabPill';
import { InViewContext } from '../components/TripFrame/frameContext';
import TripFrame from '../components/TripFrame/TripFrame';
import WithTrip from '../components/WithTrip';
import type { ScreenProps, TripTabs } from '../navigation/routes';
import BookTab from './trip/BookTab';
import PlanTab from './trip/PlanTab';
import QuestionsTab from './trip/QuestionsTab';

const Tabs = createBottomTabNavigator<TripTabs>();

export default function TripHomeScreen({ route }: ScreenProps<'TripHome'>): ReactNode {
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip => <TripHome key={trip.id} trip={trip} />}
    </WithTrip>
  );
}

function TripHome({ trip }: { trip: Timed<Trip> }): ReactNode {
  const { navigate, goBack } = useNavigation();
  const [sharing, setSharing] = useState(false);
  const params = { tripId: trip.id };
  return (
    <TripFrame
      trip={trip}
      onBack={goBack}
      afterwards={
        <Button
          kind="outline"
          icon="plus"
          label="Plan your next trip"
          onPress={() => navigate('NewTrip')}
        />
      }
      actions={
        <>
          {!trip.premium && (
            <IconButton
              icon="star-outline"
              label="Upgrade"
              onPress={() => navigate('Paywall', params)}
            />
          )}
          <IconButton
            icon="bell-outline"
            label="Reminders"
            onPress={() => navigate('Reminders', params)}
          />
          <IconButton icon="share-variant" label="Share" onPress={() => setSharing(true)} />
          <IconButton
            icon="pencil-outline"
            label="Edit trip"
            onPress={() => navigate('EditTrip', params)}
          />
        </>
      }>
      <Tabs.Navigator
        tabBar={tabBar}
        screenLayout={tabLayout}
        screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Plan">{() => <PlanTab trip={trip} />}</Tabs.Screen>
        <Tabs.Screen name="Questions">{() => <QuestionsTab trip={trip} />}</Tabs.Screen>
        <Tabs.Screen name="Book">{() => <BookTab trip={trip} />}</Tabs.Screen>
      </Tabs.Navigator>
      {sharing && <ShareSheet trip={trip} onClose={() => setSharing(false)} />}
    </TripFrame>
  );
}

function tabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const tabs = state.routeNames as TabName[];
  return <TabPill tabs={tabs} chosen={tabs[state.index]!} onChoose={navigation.navigate} />;
}

const tabLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <WhileChosen>{children}</WhileChosen>
);

function WhileChosen({ children }: { children: ReactNode }): ReactNode {
  return <InViewContext value={useIsFocused()}>{children}</InViewContext>;
}
