import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSharedView } from '../api/viewer';
import Awaiting from '../components/Awaiting';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import TopBar from '../components/TopBar';
import { column, space } from '../lib/theme';
import ViewerTabs from './ViewerTabs';

interface ViewerProps {
  token: string;
  onBack?: () => void;
}

/** What a share link opens, in the app and on the share page alike. */
export default function Viewer({ token, onBack }: ViewerProps): ReactNode {
  const view = useSharedView(token);
  if (view.data) {
    return <ViewerTabs key={token} token={token} view={view.data} onBack={onBack} />;
  }
  return (
    <Page>
      <TopBar onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        {view.data === null ? (
          <EmptyState
            icon="link-variant-off"
            title="This link is no longer shared."
            detail="Ask the person who sent it for a new one."
          />
        ) : (
          <Awaiting query={view} what="the trip" />
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { ...column, flexGrow: 1, padding: space.gutter } });
