import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isUnreachable, messageOf } from '../api/http';
import { colors, space } from '../lib/theme';
import Button from './Button';
import EmptyState from './EmptyState';

interface AwaitingProps {
  query: { error: Error | null; refetch: () => unknown };
  /** "your trips" */
  what: string;
}

/** Stands in for a query that has no data yet: a spinner, or the failure and a way to retry. */
export default function Awaiting({ query: { error, refetch }, what }: AwaitingProps): ReactNode {
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={`Loading ${what}`}
        color={colors.text}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={`Couldn't load ${what}`}
      detail={messageOf(error)}>
      <Button kind="outline" label="Try again" onPress={refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
