import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTrips } from '../api/trips';
import Button from '../components/Button';
import Notice from '../components/Notice';
import { space } from '../lib/theme';
import { useEditQueue } from './editQueue';
import StrandedEdit from './StrandedEdit';

/** For the Trips list: edits that were turned down while their plan was out of sight. */
export default function EditsNeedingAttention(): ReactNode {
  const { navigate } = useNavigation();
  const { data: trips } = useTrips();
  const { edits, obstacles } = useEditQueue();
  const held = edits.filter(({ id }) => obstacles[id]);
  if (!trips || held.length === 0) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {trips
        .filter(trip => held.some(edit => edit.tripId === trip.id))
        .map(({ id, name }) => (
          <Notice key={id} tone="warning" message={`An edit to “${name}” wasn't saved.`}>
            <Button
              small
              kind="outline"
              label="Review"
              spokenLabel={`Review the edit to ${name}`}
              onPress={() => navigate('TripHome', { tripId: id })}
            />
          </Notice>
        ))}
      {held
        .filter(edit => !trips.some(trip => trip.id === edit.tripId))
        .map(edit => (
          <StrandedEdit
            key={edit.id}
            edit={edit}
            reason={`“${edit.place.tripName}” was deleted.`}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.m, paddingTop: space.m } });
