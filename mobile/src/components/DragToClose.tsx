import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragToCloseProps } from './Sheet';

const CLOSING_DISTANCE = 100;

export default function DragToClose({
  backdrop,
  handle,
  onClose,
  style,
  children,
}: DragToCloseProps): ReactNode {
  const pulled = useSharedValue(0);
  const pan = usePanGesture({
    activeOffsetY: 10,
    onUpdate: event => {
      'worklet';
      pulled.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (pulled.get() > CLOSING_DISTANCE) {
        scheduleOnRN(onClose);
      }
      pulled.set(withSpring(0));
    },
  });
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));

  return (
    // A modal is a window of its own on Android, so it needs its own gesture root.
    <GestureHandlerRootView style={styles.root}>
      {backdrop}
      <Animated.View style={[style, following]}>
        <GestureDetector gesture={pan}>
          <View collapsable={false}>{handle}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, justifyContent: 'flex-end' } });
