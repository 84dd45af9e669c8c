import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../device/keyboard';
import { colors, column, space } from '../lib/theme';
import AppText from './AppText';
import Page from './Page';
import TopBar from './TopBar';

interface ScreenProps {
  title?: string;
  actions?: ReactNode;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling screen with a title, and a back button unless it is the first. */
export default function Screen({
  title,
  actions,
  footer,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const first = useNavigationState(state => state.routes[0]?.key === key);
  const insets = useSafeAreaInsets();
  const clearance = { paddingBottom: space.l + (useKeyboardOpen() ? 0 : insets.bottom) };
  return (
    <Page>
      <TopBar onBack={first ? undefined : navigation.goBack} actions={actions} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && clearance]}>
        {!!title && (
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, clearance]}>{footer}</View>}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    ...column,
    flexGrow: 1,
    gap: space.l,
    paddingHorizontal: space.gutter,
    paddingBottom: space.l,
  },
  footer: {
    ...column,
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingTop: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
});
