import type { SharedTrip, Timed } from '@countdown/core';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CompactCountdown from '../Countdown/CompactCountdown';
import Page from '../Page';
import TopBar from '../TopBar';
import { FrameContext } from './frameContext';

interface TripFrameProps {
  trip: Timed<SharedTrip>;
  onBack?: () => void;
  actions?: ReactNode;
  /** Shown under "Trip finished". */
  afterwards?: ReactNode;
  /** The tabs, each a `TripTabPage`, and their `TabPill`. */
  children: ReactNode;
}

/** Trip home for owner and viewer alike. It knows no navigator, to keep the share page small. */
export default function TripFrame({
  trip,
  onBack,
  actions,
  afterwards,
  children,
}: TripFrameProps): ReactNode {
  const [compact, setCompact] = useState(false);
  const frame = useMemo(() => ({ trip, afterwards, setCompact }), [trip, afterwards]);
  return (
    <Page>
      <TopBar onBack={onBack} actions={actions} />
      <View style={styles.body}>
        <FrameContext value={frame}>{children}</FrameContext>
        {compact && <CompactCountdown trip={trip} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, overflow: 'hidden' } });
