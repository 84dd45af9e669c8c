import {
  bothClocks,
  clockChangeNotes,
  clocksDiffer,
  departureAtHome,
  type Person,
  type WallClock,
} from '@countdown/core';
import { type ReactNode, useState } from 'react';
import Button from '../components/Button';
import Notice from '../components/Notice';
import { formats } from '../lib/formats';
import HomeTimeSheet from './HomeTimeSheet';
import type { TripForm } from './useTripForm';

interface BothClocksProps {
  tripForm: TripForm;
  people: Person[];
}

/** A departure entered in home time, with what it became and the zones that it was converted by. */
interface Entry {
  home: WallClock;
  startDate: string;
  departTime: string;
  zones: string;
}

/** Says when the departure is at home, and takes it in home time. */
export default function BothClocks({ tripForm, people }: BothClocksProps): ReactNode {
  const { journey, opened, change } = tripForm;
  const [entering, setEntering] = useState(false);
  const [lastEntry, setLastEntry] = useState<Entry | null>(null);
  if (!journey) {
    return null;
  }

  const { startDate, departTime } = journey;
  const zones = `${journey.homeTimeZone} ${journey.timeZone}`;
  const entry =
    lastEntry?.startDate === startDate && lastEntry.departTime === departTime ? lastEntry : null;
  const outdated = entry && entry.zones !== zones;
  // Someone who has just typed a time, and then asks for home time, meant it as that.
  const settledTime = lastEntry?.departTime ?? (opened.startDate && opened.departTime);
  const suggestion =
    entry?.home ??
    (departTime === settledTime ? departureAtHome(journey) : { date: startDate, time: departTime });

  const enter = (label: string): ReactNode => (
    <Button
      kind="outline"
      small
      icon="home-outline"
      label={label}
      onPress={() => setEntering(true)}
    />
  );
  return (
    <>
      <Notice icon="clock-outline" message={bothClocks(journey, formats)}>
        {clocksDiffer(journey) && !outdated && enter('Enter it in home time')}
      </Notice>
      {outdated && (
        <Notice
          tone="warning"
          message={`You entered ${formats.time(entry.home.time)} in home time, and a time zone has changed since.`}>
          {enter('Convert it again')}
        </Notice>
      )}
      {clockChangeNotes(journey, formats).map(note => (
        <Notice key={note} tone="warning" icon="clock-alert-outline" message={note} />
      ))}
      {entering && (
        <HomeTimeSheet
          {...{ journey, people, suggestion }}
          onClose={() => setEntering(false)}
          onConverted={(home, schedule) => {
            setEntering(false);
            setLastEntry({ home, zones, ...schedule });
            change(schedule);
          }}
        />
      )}
    </>
  );
}
