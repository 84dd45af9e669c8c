import { ageLabel, isChildAge, isTripDate, isUnborn, type Companion } from '@countdown/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CompanionSheet from '../companions/CompanionSheet';
import AppText from '../components/AppText';
import Awaiting from '../components/Awaiting';
import Button from '../components/Button';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Notice from '../components/Notice';
import { space } from '../lib/theme';
import TravellerRow from './TravellerRow';
import type { Travellers } from './useTravellers';

interface TravellersSectionProps {
  travellers: Travellers;
  startDate: string;
}

export default function TravellersSection({
  travellers: { query, candidates, ticked, kept, fault, tick },
  startDate,
}: TravellersSectionProps): ReactNode {
  const [editing, setEditing] = useState<Companion | 'new' | null>(null);
  const dated = isTripDate(startDate);
  const noAdult = [...ticked, ...kept].every(({ ageAtDeparture }) => isChildAge(ageAtDeparture));

  return (
    <>
      <View>
        <AppText variant="heading" role="heading">
          Who is going?
        </AppText>
        {candidates.length > 0 && (
          <AppText variant="small" quiet>
            {dated ? 'Ages are as of the day you leave.' : "Today's ages, until you choose a date."}
          </AppText>
        )}
      </View>
      {!query.data && <Awaiting query={query} what="your companions" />}
      {candidates.length + kept.length > 0 && (
        <Card style={styles.list}>
          {candidates.map(person => (
            <TravellerRow
              key={person.id}
              name={person.name}
              age={isUnborn(person) ? 'not yet born' : ageLabel(person.ageAtDeparture)}
              ticked={ticked.includes(person)}
              onTick={on => tick(person.id, on)}>
              {dated && isUnborn(person) && (
                <IconButton
                  icon="pencil-outline"
                  label={`Edit ${person.name}`}
                  onPress={() => setEditing(query.data?.find(({ id }) => id === person.id) ?? null)}
                />
              )}
            </TravellerRow>
          ))}
          {kept.map(({ name, ageAtDeparture }, index) => (
            <TravellerRow key={index} name={name} age={ageLabel(ageAtDeparture)} ticked />
          ))}
        </Card>
      )}
      <Notice tone="error" message={dated ? fault : null} />
      {query.data && noAdult && (
        <AppText variant="small" quiet>
          No adult is ticked. Add yourself, so that plans and bookings count you.
        </AppText>
      )}
      <Button
        kind="outline"
        small
        icon="account-plus"
        label="Add person"
        onPress={() => setEditing('new')}
      />
      {editing && (
        <CompanionSheet
          companion={editing === 'new' ? undefined : editing}
          onSaved={({ id }) => editing === 'new' && tick(id, true)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: 0, paddingVertical: space.xs } });
