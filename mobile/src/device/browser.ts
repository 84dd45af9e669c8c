import { navigationRef } from '../navigation/routes';

export { WebView } from 'react-native-webview';

export function openSite(url: string, title: string): void {
  navigationRef.navigate('Booking', { url, title });
}
