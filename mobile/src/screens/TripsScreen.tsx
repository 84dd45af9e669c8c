import { countOf, type Timed, type Trip } from '@countdown/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTrips } from '../api/trips';
import AppText from '../components/AppText';
import Awaiting from '../components/Awaiting';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import Tappable from '../components/Tappable';
import TopBar from '../components/TopBar';
import TripCard from '../components/TripCard';
import { colors, column, radius, space } from '../lib/theme';
import EditsNeedingAttention from '../plan/EditsNeedingAttention';
import { useNow } from '../stores/clock';

const FAB_SIZE = 60;

/** Trips to come by departure, and past ones newest first. They part again as each one ends. */
function useTripGroups(trips: Timed<Trip>[] = []): Record<'coming' | 'past', Timed<Trip>[]> {
  const lastReturn = useNow(nowMs =>
    trips.reduce(
      (last, { returnMs }) => (returnMs <= nowMs && returnMs > last ? returnMs : last),
      -Infinity,
    ),
  );
  return useMemo(() => {
    const sorted = [...trips].sort((a, b) => a.departureMs - b.departureMs);
    return {
      coming: sorted.filter(trip => trip.returnMs > lastReturn),
      past: sorted.filter(trip => trip.returnMs <= lastReturn).reverse(),
    };
  }, [trips, lastReturn]);
}

export default function TripsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const trips = useTrips();
  const { coming, past } = useTripGroups(trips.data);
  const [pastOpen, setPastOpen] = useState(false);
  const open = useCallback((tripId: string) => navigate('TripHome', { tripId }), [navigate]);
  const create = (): void => navigate('NewTrip');
  const rows = past.length > 0 ? [...coming, 'past' as const, ...(pastOpen ? past : [])] : coming;

  return (
    <Page>
      <TopBar
        actions={
          <>
            <IconButton
              icon="account-multiple"
              label="Companions"
              onPress={() => navigate('Companions')}
            />
            <IconButton icon="widgets-outline" label="Widget" onPress={() => navigate('Widget')} />
            <IconButton icon="cog-outline" label="Settings" onPress={() => navigate('Settings')} />
          </>
        }
      />
      <FlatList<Timed<Trip> | 'past'>
        data={rows}
        keyExtractor={row => (row === 'past' ? row : row.id)}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottom + FAB_SIZE + 2 * space.gutter },
        ]}
        ListHeaderComponent={
          <View>
            <AppText variant="title" role="heading">
              Trips
            </AppText>
            {coming.length === 0 && past.length > 0 && (
              <AppText quiet>Nothing to count down to. Where next?</AppText>
            )}
            <EditsNeedingAttention />
          </View>
        }
        ListEmptyComponent={
          trips.data ? (
            <EmptyState
              icon="airplane-takeoff"
              title="No trips yet"
              detail="Save a holiday and watch it come closer.">
              <Button label="Create a trip" onPress={create} />
            </EmptyState>
          ) : (
            <Awaiting query={trips} what="your trips" />
          )
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item === 'past' ? (
              <Tappable
                aria-expanded={pastOpen}
                onPress={() => setPastOpen(!pastOpen)}
                style={styles.past}>
                <AppText variant="heading">Past</AppText>
                <AppText quiet style={styles.pastCount}>
                  {countOf(past.length, 'trip')}
                </AppText>
                <Icon name={pastOpen ? 'chevron-up' : 'chevron-down'} color={colors.quiet} />
              </Tappable>
            ) : (
              <TripCard trip={item} onOpen={open} />
            )}
          </View>
        )}
      />
      {rows.length > 0 && (
        <View style={[styles.dock, { bottom: bottom + space.gutter }]}>
          <Tappable aria-label="Create a trip" onPress={create} style={styles.fab}>
            <Icon name="plus" size={30} color={colors.page} />
          </Tappable>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flexGrow: 1, paddingHorizontal: space.gutter },
  row: { paddingTop: space.m },
  past: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  pastCount: { flex: 1 },
  dock: {
    ...column,
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  fab: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.text,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.7)',
  },
});
