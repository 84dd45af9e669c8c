import type { PaidAction, Trip } from '@countdown/core';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useFeatures } from '../api/features';
import AppText from '../components/AppText';
import Awaiting from '../components/Awaiting';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import WithTrip from '../components/WithTrip';
import { nativeStore } from '../device/billing';
import type { ScreenProps } from '../navigation/routes';
import { localBilling } from '../purchases/localBilling';
import Offers from '../purchases/Offers';
import { storeBilling } from '../purchases/storeBilling';
import { WHY_LOCKED } from '../purchases/wording';
import { useUserId } from '../stores/session';

function Shop({ trip }: { trip: Trip }): ReactNode {
  const features = useFeatures();
  const userId = useUserId();
  if (!features.data || !userId) {
    return <Awaiting query={features} what="prices" />;
  }
  if (features.data.billing === 'local') {
    return (
      <>
        <Notice
          tone="warning"
          message="Test billing: the prices are samples and nothing is charged."
        />
        <Offers billing={localBilling} trip={trip} />
      </>
    );
  }
  return nativeStore ? (
    <Offers billing={storeBilling(nativeStore, userId)} trip={trip} />
  ) : (
    <Notice message="Upgrades are sold in the phone app. Sign in there with this account, and what you buy works here too." />
  );
}

function Paywall({ trip, wanted }: { trip: Trip; wanted?: PaidAction }): ReactNode {
  const navigation = useNavigation();
  const [openedLocked] = useState(!trip.premium);
  // Watching the trip also catches a late approval, or a purchase on another device.
  const done = useIsFocused() && openedLocked && trip.premium;
  useEffect(() => {
    if (done && navigation.canGoBack()) {
      navigation.goBack();
    } else if (done) {
      navigation.dispatch(StackActions.replace('TripHome', { tripId: trip.id }));
    }
  }, [done, navigation, trip.id]);

  return (
    <Screen title="Upgrade">
      {!trip.premium && wanted && <AppText variant="strong">{WHY_LOCKED[wanted]}</AppText>}
      <AppText>
        An upgrade gives unlimited questions (fair use: 100 a day for each trip), plan rebuilds and
        PDF export.
      </AppText>
      {trip.premium ? (
        <Notice icon="check" message="This trip is upgraded." />
      ) : (
        <Shop trip={trip} />
      )}
    </Screen>
  );
}

export default function PaywallScreen({ route: { params } }: ScreenProps<'Paywall'>): ReactNode {
  return (
    <WithTrip tripId={params.tripId}>
      {trip => <Paywall trip={trip} wanted={params.wanted} />}
    </WithTrip>
  );
}
