import { ageLabel, ageOn, type Companion, dateAt } from '@countdown/core';
import { type ReactNode, useState } from 'react';
import { useCompanions } from '../api/companions';
import CompanionSheet from '../companions/CompanionSheet';
import AppText from '../components/AppText';
import Awaiting from '../components/Awaiting';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import Row from '../components/Row';
import Screen from '../components/Screen';
import { formats } from '../lib/formats';
import { useClock } from '../stores/clock';

function birthInWords(birthDate: string | null, today: string): string {
  if (birthDate === null) {
    return 'No birth date · adult';
  }
  return birthDate > today
    ? `Due ${formats.date(birthDate)}`
    : `Born ${formats.date(birthDate)} · ${ageLabel(ageOn(birthDate, today))}`;
}

export default function CompanionsScreen(): ReactNode {
  const query = useCompanions();
  const today = useClock(clock => dateAt(clock.nowMs, clock.deviceZone));
  const [editing, setEditing] = useState<Companion | 'new' | null>(null);
  const companions = query.data;

  return (
    <Screen
      title="Companions"
      footer={<Button icon="account-plus" label="Add person" onPress={() => setEditing('new')} />}>
      {!companions && <Awaiting query={query} what="your companions" />}
      {companions?.length === 0 && (
        <EmptyState
          icon="account-multiple"
          title="No companions yet"
          detail="Save the people you travel with, yourself included. They come ticked on every new trip."
        />
      )}
      {!!companions?.length && (
        <>
          <AppText quiet>They come ticked on every new trip.</AppText>
          <Card>
            {companions.map(companion => (
              <Row
                key={companion.id}
                icon="account"
                title={companion.name}
                detail={birthInWords(companion.birthDate, today)}
                onPress={() => setEditing(companion)}
              />
            ))}
          </Card>
        </>
      )}
      {editing && (
        <CompanionSheet
          companion={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
