import { type ReminderKind, REMINDERS_OFF, type Trip } from '@countdown/core';
import type { ReactNode } from 'react';
import { useTripSwitches } from '../api/reminders';
import AppText from '../components/AppText';
import Awaiting from '../components/Awaiting';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import WithTrip from '../components/WithTrip';
import { notifications } from '../device/notifications';
import type { ScreenProps } from '../navigation/routes';
import PermissionBanner from '../reminders/PermissionBanner';
import ReminderSwitch from '../reminders/ReminderSwitch';

const SWITCHES: [ReminderKind, string][] = [
  ['d30', '30 days before'],
  ['d7', '7 days before'],
  ['d1', '1 day before'],
  ['departMorning', 'Departure morning'],
  ['dailyNudge', 'Daily plan nudges'],
];

function TripReminders({ trip }: { trip: Trip }): ReactNode {
  const query = useTripSwitches();
  if (!query.data) {
    return <Awaiting query={query} what="your reminders" />;
  }
  const switches = query.data.find(({ tripId }) => tripId === trip.id) ?? REMINDERS_OFF;
  return (
    <>
      <AppText quiet>{trip.name}</AppText>
      {SWITCHES.some(([kind]) => switches[kind]) && <PermissionBanner />}
      {SWITCHES.map(([kind, label]) => (
        <ReminderSwitch key={kind} {...{ trip, kind, label }} on={switches[kind]} />
      ))}
      {notifications.capacity === 0 && (
        <Notice message="A browser shows reminders only while this page is open. The phone app shows them at any time." />
      )}
    </>
  );
}

export default function RemindersScreen({ route }: ScreenProps<'Reminders'>): ReactNode {
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip => (
        <Screen title="Reminders">
          <TripReminders trip={trip} />
        </Screen>
      )}
    </WithTrip>
  );
}
