import type { WidgetEntry } from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, View } from 'react-native';
import Dial from '../components/Countdown/Dial';
import Icon from '../components/Icon';
import { colors, space } from '../lib/theme';

export type PreviewSize = 'Small' | 'Medium' | 'Lock screen';

interface WidgetPreviewProps {
  size: PreviewSize;
  entry: WidgetEntry;
}

const SIDE = 152;
const DIAL_WIDTH = 104;

/** A likeness of the native widget. Like a picture, it keeps its size when text is enlarged. */
export default function WidgetPreview({ size, entry }: WidgetPreviewProps): ReactNode {
  const accent = entry.phase === 'during' ? colors.cool : colors.warm;
  const dial = (
    <Dial width={DIAL_WIDTH} progress={entry.progress} color={accent}>
      <Icon name="airplane" size={36} color={colors.text} />
    </Dial>
  );

  function content(): ReactNode {
    if (entry.phase === 'none') {
      return (
        <View style={styles.centre}>
          {size !== 'Lock screen' && dial}
          <Line numberOfLines={2} style={[styles.bold, styles.centred]}>
            {entry.label}
          </Line>
        </View>
      );
    }
    if (size === 'Lock screen') {
      return (
        <View style={styles.column}>
          <Line style={styles.unit}>{entry.figure}</Line>
          <Line>{entry.name}</Line>
          <Line style={styles.small}>{entry.date}</Line>
        </View>
      );
    }
    return (
      <>
        <View style={styles.column}>
          <Line style={styles.bold}>{entry.name}</Line>
          <View style={styles.figure}>
            <Line style={[styles.unit, { color: accent }]}>
              <Text style={[styles.count, entry.count.length > 2 && styles.longCount]}>
                {entry.count}
              </Text>
              {entry.unit && ` ${entry.unit}`}
            </Line>
          </View>
          <Line numberOfLines={2}>{entry.label}</Line>
          <Line style={styles.small}>{entry.date}</Line>
          {!!entry.note && (
            <Line numberOfLines={2} style={styles.small}>
              {entry.note}
            </Line>
          )}
        </View>
        {size === 'Medium' && (
          <View style={styles.centre}>
            {dial}
            <Line>{entry.destination}</Line>
            <Line numberOfLines={2} style={[styles.small, styles.centred]}>
              {entry.following}
            </Line>
          </View>
        )}
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${size} widget. ${entry.spoken}`}
      style={[styles.widget, frames[size]]}>
      {content()}
    </View>
  );
}

function Line({ style, ...props }: TextProps): ReactNode {
  return (
    <Text allowFontScaling={false} numberOfLines={1} {...props} style={[styles.line, style]} />
  );
}

const frames = StyleSheet.create({
  Small: { width: SIDE, height: SIDE },
  Medium: { width: '100%', maxWidth: 350, height: SIDE },
  'Lock screen': {
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.hairline,
    paddingHorizontal: space.m,
  },
});

const styles = StyleSheet.create({
  widget: {
    flexDirection: 'row',
    gap: space.m,
    padding: 14,
    borderRadius: 22,
    backgroundColor: colors.card,
  },
  column: { flex: 1 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  figure: { flex: 1, justifyContent: 'center' },
  line: { maxWidth: '100%', color: colors.text, fontSize: 13 },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
  small: { color: colors.quiet, fontSize: 11 },
  unit: { fontSize: 20, fontWeight: '700' },
  count: { fontSize: 52, fontWeight: '800', fontVariant: ['tabular-nums'] },
  longCount: { fontSize: 30 },
});
