import type { Timed, Trip } from '@countdown/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTrips } from '../api/trips';
import Awaiting from './Awaiting';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

interface WithTripProps {
  tripId: string;
  children: (trip: Timed<Trip>) => ReactNode;
}

/** For screens about one trip. An old link, widget or reminder can name one that has gone. */
export default function WithTrip({ tripId, children }: WithTripProps): ReactNode {
  const navigation = useNavigation();
  const trips = useTrips();
  const trip = trips.data?.find(({ id }) => id === tripId);
  if (trip) {
    return children(trip);
  }
  return (
    <Screen>
      {trips.isSuccess && !trips.isFetching ? (
        <EmptyState icon="map-marker" title="Trip not found" detail="It may have been deleted.">
          <Button
            label="See your trips"
            onPress={() => navigation.dispatch(StackActions.popTo('Trips'))}
          />
        </EmptyState>
      ) : (
        <Awaiting query={trips} what="this trip" />
      )}
    </Screen>
  );
}
