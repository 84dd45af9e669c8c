import { type ReactNode, type RefObject, use, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardOpen } from '../../device/keyboard';
import { column, space } from '../../lib/theme';
import CountdownHero from '../Countdown/CountdownHero';
import { useTabClearance } from '../TabPill';
import { FrameContext, InViewContext } from './frameContext';

interface TripTabPageProps {
  /** Stays above the tab bar or the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** What is left of the hero when the compact line takes over; about that line's height. */
const HANDOVER = 56;

/** One tab of Trip home: the hero, which hands over to the compact line, then the children. */
export default function TripTabPage({ footer, scrollRef, children }: TripTabPageProps): ReactNode {
  const { trip, afterwards, setCompact } = use(FrameContext)!;
  const inView = use(InViewContext);
  const keyboardOpen = useKeyboardOpen();
  const clearance = useTabClearance();
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const [heroHeight, setHeroHeight] = useState(0);
  const [viewHeight, setViewHeight] = useState(0);
  const [scrolledPast, setScrolledPast] = useState(false);
  const pastHero = heroHeight - HANDOVER;

  useEffect(() => {
    if (inView) {
      setCompact(scrolledPast || keyboardOpen);
    }
  }, [inView, scrolledPast, keyboardOpen, setCompact]);

  useEffect(() => {
    if (inView && keyboardOpen && !scrolledPast) {
      scroll.current?.scrollTo({ y: pastHero });
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only as the keyboard opens
  }, [keyboardOpen]);

  return (
    <>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event =>
          setScrolledPast(event.nativeEvent.contentOffset.y > pastHero - HANDOVER && heroHeight > 0)
        }
        onLayout={event => setViewHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? space.l : clearance },
          keyboardOpen && { minHeight: pastHero + viewHeight },
        ]}>
        {inView ? (
          <View onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}>
            <CountdownHero trip={trip} afterwards={afterwards} />
          </View>
        ) : (
          <View style={{ height: heroHeight }} />
        )}
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: clearance }]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...column, gap: space.m, paddingHorizontal: space.gutter },
  footer: { ...column, gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.s },
});
