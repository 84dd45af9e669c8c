import { type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import { WebView } from '../device/browser';
import { colors, space } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';

export default function BookingScreen({ route, navigation }: ScreenProps<'Booking'>): ReactNode {
  const { url, title } = route.params;
  const site = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!canGoBack) {
      return;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      site.current?.goBack();
      return true;
    });
    return () => listener.remove();
  }, [canGoBack]);

  return (
    <Page>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={() => (canGoBack ? site.current?.goBack() : navigation.goBack())}
        />
        <AppText variant="strong" role="heading" centred numberOfLines={1} style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      </View>
      <View style={[styles.fill, { paddingBottom: bottom }]}>
        <WebView
          ref={site}
          testID="site"
          source={{ uri: url }}
          startInLoadingState
          allowsBackForwardNavigationGestures
          onNavigationStateChange={state => setCanGoBack(state.canGoBack)}
          renderError={() => (
            <View style={[StyleSheet.absoluteFill, styles.failure]}>
              <EmptyState
                icon="cloud-off-outline"
                title={`${title} did not load`}
                detail="Check your connection, then try again.">
                <Button label="Try again" onPress={() => site.current?.reload()} />
              </EmptyState>
            </View>
          )}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.s },
  fill: { flex: 1 },
  failure: { backgroundColor: colors.page, justifyContent: 'center', padding: space.gutter },
});
