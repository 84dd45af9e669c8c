import NetInfo from '@react-native-community/netinfo';
import { followConnection, probe } from './reconnect';

// On iOS netinfo would otherwise poll a Google address. Only our own API's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Adds the system's word that the network changed, as a reason to ask the API at once. */
export function watchConnection(): () => void {
  const stopFollowing = followConnection();
  const stopListening = NetInfo.addEventListener(probe);
  return () => {
    stopListening();
    stopFollowing();
  };
}
