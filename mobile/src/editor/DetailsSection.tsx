import { describeZone, draftName, offsetsInWords, zonesOfCountry } from '@countdown/core';
import { type ReactNode, useMemo, useState } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import FormTextField from '../components/FormTextField';
import Notice from '../components/Notice';
import { useClock } from '../stores/clock';
import PickerField from './PickerField';
import type { TripForm } from './useTripForm';
import ZoneSheet from './ZoneSheet';

const ZONE_LABELS = { timeZone: 'Time zone', homeTimeZone: 'Home time zone' };
type ZoneName = keyof typeof ZONE_LABELS;

/** What already has a good default: the name and the two zones. */
export default function DetailsSection({ tripForm }: { tripForm: TripForm }): ReactNode {
  const { form, draft, errors, dates, change } = tripForm;
  const { destinationCity, countryCode, timeZone, homeTimeZone, placeZone } = draft;
  const deviceZone = useClock(clock => clock.deviceZone);
  const [picking, setPicking] = useState<ZoneName | null>(null);
  const first = useMemo(() => {
    const zones =
      picking === 'timeZone'
        ? [placeZone, ...zonesOfCountry(countryCode), timeZone]
        : [homeTimeZone, deviceZone];
    return zones.flatMap(zone => zone || []);
  }, [picking, placeZone, countryCode, timeZone, homeTimeZone, deviceZone]);

  const zoneField = (field: ZoneName) => {
    const zone = draft[field];
    const { clock, city } = zone ? describeZone(zone) : {};
    return {
      label: ZONE_LABELS[field],
      value: clock || city || '',
      detail: zone ? `${zone} · ${offsetsInWords(zone, dates)}` : undefined,
      // With no destination yet, that is the one error worth showing.
      error: destinationCity ? errors[field]?.message : undefined,
      onPress: () => setPicking(field),
    };
  };

  return (
    <>
      <AppText variant="heading" role="heading">
        Details
      </AppText>
      <FormTextField
        control={form.control}
        name="name"
        label="Trip name"
        placeholder={draftName(draft) || 'Optional'}
        enterKeyHint="done"
        error={draftName(draft) ? errors.name?.message : undefined}
      />
      <PickerField icon="earth" placeholder="From the destination" {...zoneField('timeZone')} />
      {!!placeZone && placeZone !== timeZone && (
        <Notice message={`You chose this zone yourself. ${destinationCity} uses ${placeZone}.`}>
          <Button
            kind="outline"
            small
            label="Use the destination's zone"
            onPress={() => change({ timeZone: placeZone, zoneByHand: false })}
          />
        </Notice>
      )}
      <PickerField
        icon="home-outline"
        placeholder="Not set"
        hint="Where you set off from, and count the sleeps."
        {...zoneField('homeTimeZone')}
      />
      {picking && (
        <ZoneSheet
          title={ZONE_LABELS[picking]}
          chosen={draft[picking]}
          {...{ first, dates }}
          onClose={() => setPicking(null)}
          onChoose={zone => {
            setPicking(null);
            change(
              picking === 'timeZone'
                ? { timeZone: zone, zoneByHand: true }
                : { homeTimeZone: zone },
            );
          }}
        />
      )}
    </>
  );
}
