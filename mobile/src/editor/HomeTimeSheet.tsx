import {
  dateField,
  fromHomeTime,
  type HomeTimeConversion,
  type Journey,
  type Person,
  timeField,
  type WallClock,
  zoneCity,
} from '@countdown/core';
import { type ReactNode, useState } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Notice from '../components/Notice';
import Sheet from '../components/Sheet';
import { useConfirm } from '../components/useConfirm';
import DateField from '../device/dateField';
import { formats } from '../lib/formats';
import DateAndTime from './DateAndTime';

interface HomeTimeSheetProps {
  journey: Journey;
  people: Person[];
  suggestion: WallClock;
  onConverted: (home: WallClock, schedule: HomeTimeConversion['schedule']) => void;
  onClose: () => void;
}

const homeDateField = dateField('Choose the day you leave.');

export default function HomeTimeSheet({
  journey,
  people,
  suggestion,
  onConverted,
  onClose,
}: HomeTimeSheetProps): ReactNode {
  const { confirm, dialog } = useConfirm();
  const [date, setDate] = useState(suggestion.date);
  const [time, setTime] = useState(suggestion.time);
  const [tried, setTried] = useState(false);
  const dateFault = homeDateField.safeParse(date).error?.issues[0]?.message;
  const timeFault = timeField.safeParse(time).error?.issues[0]?.message;
  const conversion =
    dateFault || timeFault ? null : fromHomeTime({ date, time }, journey, people, formats);

  async function apply(): Promise<void> {
    setTried(true);
    if (!conversion) {
      return;
    }
    const { schedule, sentence, moves } = conversion;
    const agreed =
      moves.length === 0 ||
      (await confirm({
        title: `Start the trip on ${formats.monthDay(schedule.startDate)}?`,
        message: `${sentence}\n\n${moves.join(' ')}`,
        confirmLabel: 'Change the date',
      }));
    if (agreed) {
      onConverted({ date, time }, schedule);
    }
  }

  return (
    <Sheet title="Leaving in home time" onClose={onClose}>
      <AppText quiet>
        {`Enter your departure as the ticket shows it, in ${zoneCity(journey.homeTimeZone)} time.`}
      </AppText>
      <DateAndTime>
        <DateField
          kind="date"
          label="Date at home"
          value={date}
          onChange={setDate}
          error={tried ? dateFault : undefined}
        />
        <DateField
          kind="time"
          label="Time at home"
          value={time}
          onChange={setTime}
          error={tried ? timeFault : undefined}
        />
      </DateAndTime>
      <Notice icon="clock-outline" message={conversion?.sentence} />
      {conversion?.notes.map(note => (
        <Notice key={note} tone="warning" icon="clock-alert-outline" message={note} />
      ))}
      <Button label="Use this time" onPress={apply} />
      {dialog}
    </Sheet>
  );
}
