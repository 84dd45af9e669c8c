import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { type Pose, REST, type SpringProps } from './springPose';

// `stops` are shares of the way from the start to the resting pose.
const FEELS = {
  snap: { stops: [0, 1], duration: 380, easing: 'cubic-bezier(0.3, 1.3, 0.5, 1)' },
  wobble: { stops: [0, 1.8, 0.4, 1.3, 0.9, 1], duration: 400, easing: 'ease-out' },
  drift: { stops: [0, 1], duration: 2600, easing: 'cubic-bezier(0.1, 0.6, 0.3, 1)' },
};

function between(from: Pose, to: Pose, share: number): { opacity: number; transform: string } {
  const at = (key: keyof Pose): number => from[key] + (to[key] - from[key]) * share;
  return {
    opacity: at('opacity'),
    transform: `translate(${at('x')}px, ${at('y')}px) scale(${at('scale')}) rotate(${at('turn')}deg)`,
  };
}

/** The browser's own animations run off the main thread and add nothing to the download. */
export default function Spring({
  to,
  from,
  replayKey,
  appear,
  feel = 'snap',
  style,
  ...props
}: SpringProps): ReactNode {
  const end = { ...REST, ...to };
  const resting = between(end, end, 1);
  const view = useRef<View>(null);
  const last = useRef(appear ? null : { end, replayKey });

  useLayoutEffect(() => {
    const start =
      last.current && last.current.replayKey === replayKey ? last.current.end : { ...end, ...from };
    last.current = { end, replayKey };
    const still = JSON.stringify(start) === JSON.stringify(end);
    if (!still && !matchMedia('(prefers-reduced-motion: reduce)').matches) {
      const { stops, ...timing } = FEELS[feel];
      const element = view.current as unknown as HTMLElement;
      element.animate(
        stops.map(share => between(start, end, share)),
        timing,
      );
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `from` alone starts nothing
  }, [resting.opacity, resting.transform, replayKey]);

  return <View {...props} ref={view} style={[style, resting]} />;
}
