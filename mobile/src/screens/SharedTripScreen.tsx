import type { ReactNode } from 'react';
import type { ScreenProps } from '../navigation/routes';
import Viewer from '../share/Viewer';
import { useUserId } from '../stores/session';

export default function SharedTripScreen({
  route,
  navigation,
}: ScreenProps<'SharedTrip'>): ReactNode {
  const home = useUserId() === null ? 'SignIn' : 'Trips';
  // A link that starts the app may leave nothing under this screen.
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace(home);
  return <Viewer token={route.params.token} onBack={leave} />;
}
