import { type ReactNode, useLayoutEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { type Pose, REST, type SpringProps } from './springPose';

const FEELS = {
  snap: { duration: 300, dampingRatio: 0.7 },
  wobble: { mass: 1, stiffness: 900, damping: 12 },
  drift: { duration: 2400, dampingRatio: 1 },
};

/** All of the app's motion. Reanimated jumps to the end when the device asks for less of it. */
export default function Spring({
  to,
  from,
  replayKey,
  appear,
  feel = 'snap',
  style,
  ...props
}: SpringProps): ReactNode {
  const { x, y, scale, turn, opacity } = { ...REST, ...to };
  const start = { ...REST, ...to, ...from };
  const pose = useSharedValue<Record<keyof Pose, number>>(
    appear ? start : { x, y, scale, turn, opacity },
  );
  const playedKey = useRef(replayKey);

  useLayoutEffect(() => {
    if (playedKey.current !== replayKey) {
      playedKey.current = replayKey;
      pose.set(start);
    }
    pose.set(withSpring({ x, y, scale, turn, opacity }, FEELS[feel]));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `from` alone starts nothing
  }, [x, y, scale, turn, opacity, replayKey]);

  const moving = useAnimatedStyle(() => ({
    opacity: pose.value.opacity,
    transform: [
      { translateX: pose.value.x },
      { translateY: pose.value.y },
      { scale: pose.value.scale },
      { rotate: `${pose.value.turn}deg` },
    ],
  }));

  return <Animated.View {...props} style={[style, moving]} />;
}
