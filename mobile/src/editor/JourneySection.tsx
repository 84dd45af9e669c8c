import { countryName, journeyInBrief, type Person, withDestination } from '@countdown/core';
import { type ReactNode, useState } from 'react';
import AppText from '../components/AppText';
import DateField from '../device/dateField';
import { useNow } from '../stores/clock';
import BothClocks from './BothClocks';
import DateAndTime from './DateAndTime';
import DestinationSheet from './DestinationSheet';
import PickerField from './PickerField';
import type { TripForm } from './useTripForm';

interface JourneySectionProps {
  tripForm: TripForm;
  people: Person[];
}

/** Where and when: all that a usual trip needs. */
export default function JourneySection({ tripForm, people }: JourneySectionProps): ReactNode {
  const { draft, errors, journey, dates, change } = tripForm;
  const [searching, setSearching] = useState(false);
  const sound = journey && !errors.endDate && !errors.returnTime;
  const brief = useNow(nowMs => sound && journeyInBrief(journey, nowMs));
  const bound = (field: 'startDate' | 'endDate' | 'departTime' | 'returnTime') => ({
    value: draft[field],
    error: errors[field]?.message,
    onChange: (value: string) => change({ [field]: value }),
  });

  return (
    <>
      <PickerField
        label="Destination"
        icon="map-marker"
        placeholder="Where to?"
        value={draft.destinationCity}
        detail={draft.countryCode && countryName(draft.countryCode)}
        error={(errors.destinationCity ?? errors.countryCode)?.message}
        onPress={() => setSearching(true)}
      />
      <DateAndTime>
        <DateField kind="date" label="Start date" {...bound('startDate')} />
        <DateField kind="time" label="Departure time" {...bound('departTime')} />
      </DateAndTime>
      <DateAndTime>
        <DateField kind="date" label="End date" opensAt={draft.startDate} {...bound('endDate')} />
        <DateField kind="time" label="Return time" {...bound('returnTime')} />
      </DateAndTime>
      {!!brief && <AppText variant="strong">{brief}</AppText>}
      <BothClocks tripForm={tripForm} people={people} />
      {searching && (
        <DestinationSheet
          dates={dates}
          onClose={() => setSearching(false)}
          onChoose={place => {
            setSearching(false);
            change(withDestination(draft, place));
          }}
        />
      )}
    </>
  );
}
