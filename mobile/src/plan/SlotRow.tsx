import {
  DAY_PART_NAMES,
  type DayPart,
  hasText,
  type PlanSlot,
  type SlotText,
} from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import type { IconName } from '../components/iconSet';
import Tappable from '../components/Tappable';
import { colors, space } from '../lib/theme';

const PART_ICONS: Record<DayPart, IconName> = {
  morning: 'weather-sunset',
  afternoon: 'weather-sunny',
  evening: 'weather-night',
};

interface SlotRowProps {
  slot: PlanSlot;
  /** A word on an edit that the server doesn't have yet. */
  status?: string;
  /** Without it, the row is only read. */
  onPress?: () => void;
}

export default function SlotRow({ slot, status, onPress }: SlotRowProps): ReactNode {
  const content = (
    <>
      <PartLabel part={slot.part} status={status} />
      <SlotWords text={slot} whenEmpty={onPress ? 'Tap to add' : 'Nothing planned'} />
    </>
  );
  return onPress ? (
    <Tappable accessibilityHint="Opens the editor" onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function PartLabel({ part, status }: { part: DayPart; status?: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Icon name={PART_ICONS[part]} size={16} color={colors.quiet} />
      <AppText variant="label" quiet style={styles.part}>
        {DAY_PART_NAMES[part]}
      </AppText>
      {!!status && (
        <AppText variant="label" quiet>
          {status}
        </AppText>
      )}
    </View>
  );
}

interface SlotWordsProps {
  text: SlotText;
  whenEmpty: string;
  selectable?: boolean;
}

export function SlotWords({ text, whenEmpty, selectable }: SlotWordsProps): ReactNode {
  if (!hasText(text)) {
    return <AppText quiet>{whenEmpty}</AppText>;
  }
  return (
    <>
      {!!text.title && (
        <AppText variant="strong" selectable={selectable}>
          {text.title}
        </AppText>
      )}
      {!!text.notes && (
        <AppText variant="small" quiet={!!text.title} selectable={selectable}>
          {text.notes}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  part: { flexGrow: 1 },
});
