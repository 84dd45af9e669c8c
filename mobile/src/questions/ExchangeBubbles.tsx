import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Icon from '../components/Icon';
import { colors, radius, space } from '../lib/theme';
import { askerName, type Exchange, type Reader } from './exchanges';

interface ExchangeBubblesProps {
  exchange: Exchange;
  reader: Reader;
  /** The button under a failed question. */
  retry?: ReactNode;
}

function ExchangeBubbles({ exchange, reader, retry }: ExchangeBubblesProps): ReactNode {
  const { text, answer, status } = exchange;
  return (
    <>
      <View style={styles.asked}>
        <AppText variant="label" quiet>
          {askerName(exchange, reader)}
        </AppText>
        <View style={styles.question}>
          <AppText selectable>{text}</AppText>
        </View>
      </View>
      <Card aria-live="polite" style={styles.answer}>
        {status === 'pending' && (
          <ActivityIndicator aria-label="Waiting for the answer" color={colors.text} />
        )}
        {status === 'failed' && (
          <View style={styles.failure}>
            <Icon name="alert-circle-outline" size={16} color={colors.error} />
            <AppText variant="label" color={colors.error} style={styles.shrink}>
              Not answered
            </AppText>
          </View>
        )}
        {!!answer && <AppText selectable>{answer}</AppText>}
        {retry}
      </Card>
    </>
  );
}

export default memo(ExchangeBubbles);

const styles = StyleSheet.create({
  asked: { alignItems: 'flex-end', gap: space.xs, paddingLeft: space.xl },
  question: {
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.hairline,
  },
  answer: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    gap: space.s,
    borderTopLeftRadius: space.xs,
  },
  failure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
