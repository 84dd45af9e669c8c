import {
  type PlanDay,
  type SharedTrip,
  type Timed,
  type TripFact,
  tripFacts,
} from '@countdown/core';
import type { ReactNode } from 'react';
import { formats } from '../../lib/formats';
import { phaseColors } from '../../lib/theme';
import Card from '../Card';
import type { IconName } from '../iconSet';
import Row from '../Row';
import { useMinute, usePhase } from './useCountdown';

const ICONS: Record<TripFact['kind'], IconName> = {
  departure: 'airplane-takeoff',
  return: 'airplane-landing',
  clock: 'clock-outline',
  milestone: 'flag-checkered',
  clockChange: 'clock-alert-outline',
  plan: 'map-marker',
  lastFullDay: 'weather-sunset',
};

interface TripFactsProps {
  trip: Timed<SharedTrip>;
  days: readonly PlanDay[];
}

export default function TripFacts({ trip, days }: TripFactsProps): ReactNode {
  const color = phaseColors[usePhase(trip)];
  const facts = tripFacts({ trip, days, nowMs: useMinute(), formats });
  return (
    facts.length > 0 && (
      <Card>
        {facts.map(({ kind, title, detail }) => (
          <Row key={title} icon={ICONS[kind]} iconColor={color} title={title} detail={detail} />
        ))}
      </Card>
    )
  );
}
