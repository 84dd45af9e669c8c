import { MINUTE_MS, type RemindedTrip, type ReminderKind } from '@countdown/core';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { messageOf } from '../api/http';
import { useChangeReminders } from '../api/reminders';
import Card from '../components/Card';
import Notice from '../components/Notice';
import Row from '../components/Row';
import { colors, space } from '../lib/theme';
import { useClock, useNow } from '../stores/clock';
import { askPermission } from './permission';
import { whenItComes } from './whenItComes';

interface ReminderSwitchProps {
  trip: RemindedTrip;
  kind: ReminderKind;
  label: string;
  on: boolean;
}

const TRACK = { false: colors.hairline, true: colors.warm };
// The second name is react-native-web's.
const THUMB = { thumbColor: colors.text, activeThumbColor: colors.text };

export default function ReminderSwitch({ trip, kind, label, on }: ReminderSwitchProps): ReactNode {
  const change = useChangeReminders(trip.id);
  const minuteMs = useNow(nowMs => nowMs - (nowMs % MINUTE_MS));
  const deviceZone = useClock(clock => clock.deviceZone);
  const toggle = (wanted: boolean): void => {
    change.mutate({ [kind]: wanted });
    if (wanted) {
      void askPermission();
    }
  };
  return (
    <Card>
      <Row
        title={label}
        detail={whenItComes(trip, kind, minuteMs, deviceZone)}
        end={
          <Switch
            aria-label={label}
            value={change.isPending ? change.variables[kind] : on}
            onValueChange={toggle}
            hitSlop={space.m}
            trackColor={TRACK}
            {...THUMB}
          />
        }
      />
      <Notice tone="error" message={change.error && `Not saved. ${messageOf(change.error)}`} />
    </Card>
  );
}
