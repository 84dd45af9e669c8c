import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { colors } from '../lib/theme';
import BookingScreen from '../screens/BookingScreen';
import CompanionsScreen from '../screens/CompanionsScreen';
import PaywallScreen from '../screens/PaywallScreen';
import RemindersScreen from '../screens/RemindersScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SharedTripScreen from '../screens/SharedTripScreen';
import SignInScreen from '../screens/SignInScreen';
import TripEditorScreen from '../screens/TripEditorScreen';
import TripHomeScreen from '../screens/TripHomeScreen';
import TripsScreen from '../screens/TripsScreen';
import WidgetScreen from '../screens/WidgetScreen';
import { useSession, useUserId } from '../stores/session';
import { linking, navigationRef, type Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card, primary: colors.text },
};
const documentTitle = { formatter: () => 'Vacation Countdown' };
const rising = { animation: 'slide_from_bottom' } as const;

export default function Navigation(): ReactNode {
  const restoring = useSession(state => state.restoring);
  const signedIn = useUserId() !== null;
  if (restoring) {
    return null;
  }
  return (
    <NavigationContainer ref={navigationRef} {...{ theme, linking, documentTitle }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // A link opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
        {signedIn ? (
          <>
            <Stack.Screen name="Trips" component={TripsScreen} />
            <Stack.Screen name="TripHome" component={TripHomeScreen} />
            <Stack.Screen name="NewTrip" component={TripEditorScreen} options={rising} />
            <Stack.Screen name="EditTrip" component={TripEditorScreen} options={rising} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} options={rising} />
            <Stack.Screen name="Booking" component={BookingScreen} options={rising} />
            <Stack.Screen name="Companions" component={CompanionsScreen} />
            <Stack.Screen name="Widget" component={WidgetScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        <Stack.Screen name="SharedTrip" component={SharedTripScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
