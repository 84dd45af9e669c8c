import type { PlanDay, PlanSlot } from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Card from '../components/Card';
import { formats } from '../lib/formats';
import { colors, space } from '../lib/theme';
import SlotRow from './SlotRow';

interface DayCardProps {
  day: PlanDay;
  today: boolean;
  /** Beside the day's name. */
  action?: ReactNode;
  /** Under the day's name. */
  notice?: ReactNode;
  /** The owner's editor comes in through this, which keeps it out of the share page. */
  renderSlot?: (slot: PlanSlot) => ReactNode;
}

const readOnlySlot = (slot: PlanSlot): ReactNode => <SlotRow slot={slot} />;

export default function DayCard({
  day,
  today,
  action,
  notice,
  renderSlot = readOnlySlot,
}: DayCardProps): ReactNode {
  const number = day.index + 1;
  return (
    <Card testID={`day-${number}`} style={[styles.card, today && styles.today]}>
      <View style={styles.header}>
        <View style={styles.names}>
          <View style={styles.title}>
            <AppText variant="heading" role="heading" aria-level={3}>
              Day {number}
            </AppText>
            {today && <Badge label="Today" color={colors.cool} />}
          </View>
          <AppText variant="small" quiet>
            {formats.day(day.date)}
          </AppText>
        </View>
        {action}
      </View>
      {notice}
      {day.slots.map(slot => (
        <View key={slot.id} testID={`day-${number}-${slot.part}`} style={styles.slot}>
          {renderSlot(slot)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.card },
  today: { borderColor: colors.cool },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  names: { flexGrow: 1, flexShrink: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  slot: { paddingTop: space.m, borderTopWidth: 1, borderColor: colors.hairline },
});
