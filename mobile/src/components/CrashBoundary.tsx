import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { reportCrash } from '../device/crashReports';
import { colors, space } from '../lib/theme';
import Button from './Button';
import EmptyState from './EmptyState';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        detail="Your saved trips are safe.">
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </View>
  );
}

export default function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.gutter, backgroundColor: colors.page },
});
