import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import { space } from '../lib/theme';
import ExchangeBubbles from './ExchangeBubbles';
import type { Exchange, Reader } from './exchanges';

const PAGE = 20;

interface QuestionThreadProps {
  /** Oldest first. */
  exchanges: readonly Exchange[];
  reader: Reader;
  retryDisabled: boolean;
  onRetry: (text: string) => void;
  /** Where the last exchange begins, each time it is new or gets its answer. */
  onLatest: (y: number) => void;
}

/** It has no wrapper, so that each exchange's position is its place in the scrolling page. */
export default function QuestionThread({
  exchanges,
  reader,
  retryDisabled,
  onRetry,
  onLatest,
}: QuestionThreadProps): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE);
  const reported = useRef('');
  const shown = exchanges.slice(-shownCount);
  const lastAsking = new Map(shown.map(exchange => [exchange.text, exchange]));

  const mayRetry = (exchange: Exchange): boolean =>
    exchange.status === 'failed' &&
    exchange.askedBy === reader &&
    lastAsking.get(exchange.text) === exchange;

  const report = (exchange: Exchange, { nativeEvent }: LayoutChangeEvent): void => {
    const state = exchange.id + exchange.status;
    if (exchange === shown.at(-1) && state !== reported.current) {
      reported.current = state;
      onLatest(nativeEvent.layout.y);
    }
  };

  return (
    <>
      {shown.length < exchanges.length && (
        <Button
          kind="outline"
          small
          label="Show earlier"
          onPress={() => setShownCount(shownCount + PAGE)}
        />
      )}
      {shown.map(exchange => (
        <View
          key={exchange.id}
          testID="exchange"
          onLayout={event => report(exchange, event)}
          style={styles.exchange}>
          <ExchangeBubbles
            exchange={exchange}
            reader={reader}
            retry={
              mayRetry(exchange) && (
                <Button
                  kind="outline"
                  small
                  icon="refresh"
                  label="Try again"
                  disabled={retryDisabled}
                  onPress={() => onRetry(exchange.text)}
                  style={styles.retry}
                />
              )
            }
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: space.s, paddingBottom: space.xs },
  retry: { alignSelf: 'flex-start', maxWidth: '100%' },
});
