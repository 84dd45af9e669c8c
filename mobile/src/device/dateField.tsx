import { dateAt, isCalendarDate, wallMs } from '@countdown/core';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import AppText from '../components/AppText';
import FieldFrame from '../components/FieldFrame';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Tappable from '../components/Tappable';
import { formats } from '../lib/formats';
import { colors, space } from '../lib/theme';
import { useClock } from '../stores/clock';
import type { DateFieldProps } from './dateFieldProps';

/**
 * The picker deals in instants, and shows them in the device's zone unless told otherwise. Run in
 * UTC, it has no skipped hours and no rules to disagree about, so the text goes in and out unchanged.
 */
const PICKER_ZONE = 'UTC';

export default function DateField({
  kind,
  value,
  onChange,
  opensAt = '',
  ...labels
}: DateFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const today = useClock(clock => dateAt(clock.nowMs, clock.deviceZone));
  const isTime = kind === 'time';
  const startMs = isTime
    ? wallMs(today, value)
    : wallMs([value, opensAt].find(isCalendarDate) ?? today, '12:00');
  const words = value && (isTime ? formats.time(value) : formats.date(value));
  const look = Platform.select({
    ios: { display: kind === 'date' ? 'inline' : 'spinner', themeVariant: 'dark' } as const,
    android: { startOnYearSelection: kind === 'birthday' },
  });

  return (
    <>
      <FieldFrame {...labels} focused={open}>
        <Tappable
          aria-label={labels.label}
          aria-valuetext={words || 'Not chosen'}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          style={styles.control}>
          <AppText quiet={!words} style={styles.words}>
            {words || 'Choose'}
          </AppText>
          <Icon name={isTime ? 'clock-outline' : 'calendar'} size={20} color={colors.quiet} />
        </Tappable>
        {kind === 'birthday' && !!value && (
          <IconButton icon="close" label="Clear the birth date" onPress={() => onChange('')} />
        )}
      </FieldFrame>
      <DateTimePicker
        {...look}
        isVisible={open}
        isDarkModeEnabled
        mode={isTime ? 'time' : 'date'}
        timeZoneName={PICKER_ZONE}
        date={new Date(startMs)}
        onCancel={() => setOpen(false)}
        onConfirm={picked => {
          setOpen(false);
          const iso = picked.toISOString();
          onChange(isTime ? iso.slice(11, 16) : iso.slice(0, 10));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  words: { flex: 1 },
});
