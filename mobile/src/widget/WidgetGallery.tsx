import type { WidgetTrip } from '@countdown/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Tappable from '../components/Tappable';
import { colors, radius, space } from '../lib/theme';
import { usePreviewMoments } from './usePreviewMoments';
import WidgetPreview, { type PreviewSize } from './WidgetPreview';

interface WidgetGalleryProps {
  trips: WidgetTrip[];
}

/** Each size of the widget, now or at a later stage of the trip. */
export default function WidgetGallery({ trips }: WidgetGalleryProps): ReactNode {
  const moments = usePreviewMoments(trips);
  const [title, setTitle] = useState<string>();
  const chosen = moments.find(moment => moment.title === title) ?? moments[0];
  if (!chosen) {
    return null;
  }
  const captioned = (name: PreviewSize, caption: string = name): ReactNode => (
    <View style={styles.size}>
      <WidgetPreview size={name} entry={chosen.entry} />
      <AppText variant="label" quiet>
        {caption}
      </AppText>
    </View>
  );
  return (
    <>
      {moments.length > 1 && (
        <View role="radiogroup" aria-label="When" style={styles.moments}>
          {moments.map(moment => (
            <Tappable
              key={moment.title}
              role="radio"
              aria-checked={moment === chosen}
              onPress={() => setTitle(moment.title)}
              style={[styles.moment, moment === chosen && styles.chosen]}>
              <AppText variant="label" color={moment === chosen ? colors.page : colors.text}>
                {moment.title}
              </AppText>
            </Tappable>
          ))}
        </View>
      )}
      {captioned('Medium')}
      <View style={styles.pair}>
        {captioned('Small')}
        <View style={styles.rest}>{captioned('Lock screen', 'iPhone lock screen')}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  moments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  moment: {
    flexGrow: 1,
    paddingHorizontal: space.m,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.text },
  size: { gap: space.s },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, maxWidth: 350 },
  rest: { flexGrow: 1, flexBasis: 112 },
});
