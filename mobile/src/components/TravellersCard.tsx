import {
  ageLabel,
  dateAt,
  partyInWords,
  partyOf,
  type Timed,
  type TravellerNote,
  travellerNotes,
  type Trip,
} from '@countdown/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompanions } from '../api/companions';
import { formats } from '../lib/formats';
import { colors, phaseColors, radius, space } from '../lib/theme';
import { useNow } from '../stores/clock';
import AppText from './AppText';
import Card from './Card';
import { usePhase } from './Countdown/useCountdown';
import type { IconName } from './iconSet';
import Row from './Row';

const ICONS: Record<TravellerNote['kind'], IconName> = {
  birthday: 'cake-variant',
  ownSeat: 'airplane',
  comingOfAge: 'party-popper',
};

/** For the owner only: viewers are never given names or birth dates. */
export default function TravellersCard({ trip }: { trip: Timed<Trip> }): ReactNode {
  const { navigate } = useNavigation();
  const phase = usePhase(trip);
  const today = useNow(nowMs => dateAt(nowMs, trip.timeZone));
  const { data: companions = [] } = useCompanions();
  const { travellers } = trip;
  const color = phaseColors[phase];
  const people = companions.filter(({ id }) => travellers.some(each => each.companionId === id));
  const notes = phase === 'after' ? [] : travellerNotes(people, trip, today, formats);

  if (travellers.length === 0) {
    return (
      phase !== 'after' && (
        <Card>
          <Row
            icon="account-plus"
            iconColor={color}
            title="Who is going?"
            detail="Add travellers, and the plan suits their ages."
            onPress={() => navigate('EditTrip', { tripId: trip.id })}
          />
        </Card>
      )
    );
  }
  return (
    <Card>
      <Row icon="account-multiple" iconColor={color} title={partyInWords(partyOf(travellers))} />
      <View role="list" aria-label="Travellers" style={styles.people}>
        {travellers.map(({ name, ageAtDeparture }, index) => (
          <View key={index} role="listitem" style={styles.person}>
            <AppText variant="small">
              {name}
              <AppText variant="small" quiet>
                {` · ${ageLabel(ageAtDeparture)}`}
              </AppText>
            </AppText>
          </View>
        ))}
      </View>
      {notes.map(({ kind, title, detail }, index) => (
        <Row key={index} icon={ICONS[kind]} iconColor={color} title={title} detail={detail} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  person: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.page,
  },
});
