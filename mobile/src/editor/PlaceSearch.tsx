import { countryName, MINUTE_MS, type Place, placeQuerySchema, wallClockAt } from '@countdown/core';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { isUnreachable, messageOf } from '../api/http';
import { usePlaceSearch } from '../api/places';
import AppText from '../components/AppText';
import Notice from '../components/Notice';
import { formats } from '../lib/formats';
import { colors } from '../lib/theme';
import { useNow } from '../stores/clock';
import ChoiceRow from './ChoiceRow';
import SearchList from './SearchList';

interface PlaceSearchProps {
  query: string;
  onQuery: (query: string) => void;
  onChoose: (place: Place) => void;
  /** The person keeps what they typed, and will choose its country. */
  onUnlisted: () => void;
}

const whereabouts = ({ name, region, countryCode }: Place): string =>
  [...new Set([region === name ? '' : region, countryName(countryCode)])]
    .filter(Boolean)
    .join(', ');

export default function PlaceSearch({
  query,
  onQuery,
  onChoose,
  onUnlisted,
}: PlaceSearchProps): ReactNode {
  const { data, error: fault } = placeQuerySchema.safeParse({ q: query });
  const typed = data?.q ?? '';
  const { places, searching, error } = usePlaceSearch(typed);
  const minuteMs = useNow(nowMs => nowMs - (nowMs % MINUTE_MS));

  // The search key takes the best match for all that was typed, so it waits for that answer.
  const [submitted, setSubmitted] = useState(false);
  const best = submitted && !searching ? places[0] : undefined;
  useEffect(() => {
    if (best) {
      onChoose(best);
    }
  }, [best, onChoose]);

  let status: ReactNode = null;
  if (!typed) {
    status = <AppText quiet>Try a city, an island, a park or a resort.</AppText>;
  } else if (searching) {
    status = places.length === 0 && (
      <ActivityIndicator aria-label="Searching" color={colors.text} />
    );
  } else if (error) {
    const cause = isUnreachable(error) ? 'Search needs a connection.' : messageOf(error);
    status = <Notice message={`${cause} You can still type the place and choose its country.`} />;
  } else if (places.length === 0) {
    status = <Notice message="No place has that name here. You can still use it." />;
  }

  return (
    <SearchList
      label="Search for a destination"
      placeholder="Where to?"
      query={query}
      onQuery={text => {
        setSubmitted(false);
        onQuery(text);
      }}
      error={fault?.issues[0]?.message}
      onSubmit={() => setSubmitted(true)}
      items={places}
      keyOf={place => `${place.name} ${place.latitude} ${place.longitude}`}
      row={place => (
        <ChoiceRow
          icon="map-marker"
          title={place.name}
          details={[whereabouts(place)]}
          aside={`${formats.time(wallClockAt(minuteMs, place.timeZone).time)} now`}
          onPress={() => onChoose(place)}
        />
      )}
      header={status}
      footer={
        !!typed && (
          <ChoiceRow
            icon="pencil-outline"
            title={`Use “${typed}”`}
            details={['Choose its country yourself']}
            onPress={onUnlisted}
          />
        )
      }
    />
  );
}
