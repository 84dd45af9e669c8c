import {
  ageLabel,
  bookingLinks,
  bookingParty,
  countOf,
  type Timed,
  type Trip,
} from '@countdown/core';
import type { ReactNode } from 'react';
import { useAdvisory } from '../../api/advisories';
import AdvisoryBadge from '../../booking/AdvisoryBadge';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import TripTabPage from '../../components/TripFrame/TripTabPage';
import { openSite } from '../../device/browser';
import { rangeInWords } from '../../lib/formats';

const LOOKS = {
  stays: { title: 'Stays', icon: 'bed' },
  cars: { title: 'Cars', icon: 'car' },
  tours: { title: 'Tours', icon: 'ticket-outline' },
} as const;

function partyInWords(trip: Trip): string {
  const { adults, childAges } = bookingParty(trip.travellers);
  const children = childAges.length === 1 ? '1 child' : `${childAges.length} children`;
  return childAges.length === 0
    ? countOf(adults, 'adult')
    : `${countOf(adults, 'adult')}, ${children} (${childAges.map(ageLabel).join(', ')})`;
}

export default function BookTab({ trip }: { trip: Timed<Trip> }): ReactNode {
  const advisory = useAdvisory(trip.countryCode);
  return (
    <TripTabPage>
      {advisory && <AdvisoryBadge advisory={advisory} />}
      <Card>
        {bookingLinks(trip).map(({ kind, site, url }) => (
          <Row
            key={kind}
            {...LOOKS[kind]}
            detail={kind === 'stays' ? `${site} · ${partyInWords(trip)}` : site}
            onPress={() => openSite(url, site)}
          />
        ))}
      </Card>
      <AppText variant="small" quiet>
        Each search opens with {trip.destinationCity} and {rangeInWords(trip)} filled in. You book
        and pay on that site.
      </AppText>
    </TripTabPage>
  );
}
