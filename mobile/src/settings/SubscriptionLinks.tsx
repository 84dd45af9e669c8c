import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import LinkRow from './LinkRow';

const STORES = [
  { os: 'ios', title: 'App Store', url: 'https://apps.apple.com/account/subscriptions' },
  {
    os: 'android',
    title: 'Google Play',
    url: 'https://play.google.com/store/account/subscriptions',
  },
];

/** A phone names only its own store, as the stores' review rules ask. */
export default function SubscriptionLinks(): ReactNode {
  const stores = STORES.filter(({ os }) => Platform.OS === 'web' || Platform.OS === os);
  return (
    <>
      <AppText variant="heading" role="heading">
        Manage subscription
      </AppText>
      <Card>
        {stores.map(({ title, url }) => (
          <LinkRow key={url} title={title} detail="Change or cancel Premium" url={url} />
        ))}
      </Card>
    </>
  );
}
