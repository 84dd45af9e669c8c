import type { Timed, Trip } from '@countdown/core';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Screen from '../components/Screen';
import { useConfirm } from '../components/useConfirm';
import WithTrip from '../components/WithTrip';
import DetailsSection from '../editor/DetailsSection';
import JourneySection from '../editor/JourneySection';
import SaveNotice from '../editor/SaveNotice';
import TravellersSection from '../editor/TravellersSection';
import { useTravellers } from '../editor/useTravellers';
import { type Section, useTripActions } from '../editor/useTripActions';
import { useTripForm } from '../editor/useTripForm';
import { space } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';

export default function TripEditorScreen({
  route,
}: ScreenProps<'NewTrip' | 'EditTrip'>): ReactNode {
  return route.params?.tripId ? (
    <WithTrip tripId={route.params.tripId}>
      {trip => <TripEditor key={trip.id} trip={trip} />}
    </WithTrip>
  ) : (
    <TripEditor />
  );
}

function TripEditor({ trip }: { trip?: Timed<Trip> }): ReactNode {
  const { confirm, dialog } = useConfirm();
  const tripForm = useTripForm(trip);
  const travellers = useTravellers(trip, tripForm);

  const scroll = useRef<ScrollView>(null);
  const heights = useRef({ journey: 0, travellers: 0 }).current;
  const measure = (section: keyof typeof heights) => (event: LayoutChangeEvent) => {
    heights[section] = event.nativeEvent.layout.height;
  };
  const reveal = (section: Section): void => {
    const above = {
      journey: 0,
      travellers: heights.journey,
      details: heights.journey + heights.travellers,
    };
    scroll.current?.scrollTo({ y: above[section] });
  };
  const actions = useTripActions({ trip, tripForm, travellers, confirm, reveal });

  return (
    <Screen
      title={trip ? 'Edit trip' : 'New trip'}
      scrollRef={scroll}
      footer={
        <>
          <SaveNotice failure={tripForm.errors.root?.message} />
          <Button label="Save" busy={actions.saving} onPress={actions.save} />
        </>
      }>
      <View style={styles.section} onLayout={measure('journey')}>
        <JourneySection tripForm={tripForm} people={travellers.ticked} />
      </View>
      <View style={styles.section} onLayout={measure('travellers')}>
        <TravellersSection travellers={travellers} startDate={tripForm.draft.startDate} />
      </View>
      <View style={styles.section}>
        <DetailsSection tripForm={tripForm} />
      </View>
      {trip && (
        <Button
          kind="danger"
          icon="delete-outline"
          label="Delete trip"
          busy={actions.removing}
          onPress={actions.remove}
        />
      )}
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.m, paddingBottom: space.s } });
