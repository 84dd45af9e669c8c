import type { PaidAction } from '@countdown/core';
import { createNavigationContainerRef, type LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import type { TabName } from '../components/TabPill';

export type TripTabs = Record<TabName, undefined>;

export type Routes = {
  SignIn: undefined;
  Trips: undefined;
  NewTrip: undefined;
  EditTrip: { tripId: string };
  TripHome: { tripId: string; screen?: TabName };
  Reminders: { tripId: string };
  /** `wanted` is the locked action that led here. */
  Paywall: { tripId: string; wanted?: PaidAction };
  Booking: { url: string; title: string };
  Companions: undefined;
  Widget: undefined;
  Settings: undefined;
  SharedTrip: { token: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

export const navigationRef = createNavigationContainerRef<Routes>();

const tripHomePaths = {
  path: 'trips/:tripId',
  screens: { Plan: '', Questions: 'questions', Book: 'book' },
};

export const linking: LinkingOptions<Routes> = {
  // The system hands over only links of the host that the app was built for.
  prefixes: ['vacationcountdown://', 'https://*'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Trips',
    screens: {
      SignIn: 'sign-in',
      Trips: 'trips',
      NewTrip: 'new-trip',
      TripHome: tripHomePaths,
      EditTrip: 'trips/:tripId/edit',
      Reminders: 'trips/:tripId/reminders',
      Paywall: 'trips/:tripId/upgrade',
      Companions: 'companions',
      Widget: 'widget',
      Settings: 'settings',
      SharedTrip: 's/:token',
    },
  },
};
