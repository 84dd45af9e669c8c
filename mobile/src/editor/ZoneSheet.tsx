import { type DateRange, describeZone, searchZones } from '@countdown/core';
import { type ReactNode, useMemo, useState } from 'react';
import { usePlaceSearch } from '../api/places';
import AppText from '../components/AppText';
import Sheet from '../components/Sheet';
import { rangeInWords } from '../lib/formats';
import SearchList from './SearchList';
import ZoneRow from './ZoneRow';

interface ZoneSheetProps {
  title: string;
  chosen: string | null;
  /** Zones to list before the rest. */
  first: string[];
  dates: DateRange;
  onChoose: (zone: string) => void;
  onClose: () => void;
}

export default function ZoneSheet({
  title,
  chosen,
  first,
  dates,
  onChoose,
  onClose,
}: ZoneSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const listed = useMemo(() => searchZones(query, dates, first), [query, dates, first]);
  // The zone list names only the largest cities. The destination search knows the rest.
  const { places, searching } = usePlaceSearch(listed.length === 0 ? query : '');
  const towns = places
    .filter((place, index) => places.findIndex(each => each.timeZone === place.timeZone) === index)
    .map(place => ({ ...describeZone(place.timeZone), city: place.name }));
  const choices = listed.length > 0 ? listed : towns;

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchList
        label="Search time zones"
        placeholder="City, country or offset"
        query={query}
        onQuery={setQuery}
        onSubmit={() => query && !searching && choices[0] && onChoose(choices[0].zone)}
        items={choices}
        keyOf={choice => choice.zone}
        row={choice => <ZoneRow {...{ choice, dates, onChoose }} chosen={choice.zone === chosen} />}
        header={
          <AppText variant="small" quiet aria-live="polite">
            {choices.length > 0 || searching
              ? `Offsets for ${rangeInWords(dates)}`
              : 'No time zone matches. Try a large city nearby, the country, or an offset such as +2.'}
          </AppText>
        }
      />
    </Sheet>
  );
}
