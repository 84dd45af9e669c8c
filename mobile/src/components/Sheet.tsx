import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, space } from '../lib/theme';
import AppText from './AppText';
import DragToClose from './DragToClose';
import IconButton from './IconButton';
import Spring from './Spring';

export interface DragToCloseProps {
  backdrop: ReactNode;
  handle: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the height and leaves scrolling to the children, for a long list. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export default function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = { paddingBottom: space.l + insets.bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Spring
          appear
          from={{ y: 80, opacity: 0 }}
          style={[styles.fill, { paddingTop: insets.top + space.l }]}>
          <DragToClose
            onClose={onClose}
            style={[styles.sheet, tall && styles.fill]}
            backdrop={
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                style={StyleSheet.absoluteFill}
              />
            }
            handle={
              <View style={styles.handle}>
                <AppText variant="lead" role="heading" style={styles.fill}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            }>
            {tall ? (
              <View style={[styles.content, styles.fill, padding]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, padding]}>
                {children}
              </ScrollView>
            )}
          </DragToClose>
        </Spring>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
  },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.s,
    paddingLeft: space.gutter,
  },
  content: { gap: space.l, paddingHorizontal: space.gutter },
});
