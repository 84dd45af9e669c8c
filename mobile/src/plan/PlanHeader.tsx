import { isLocked, type PlanDay, type Trip } from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ExportActions from '../components/ExportActions';
import Notice from '../components/Notice';
import { space } from '../lib/theme';
import { useOffline } from '../stores/connection';
import { isEmptyPlan, isRebuild } from './generationRules';
import type { Generator } from './useGeneration';

interface PlanHeaderProps extends Pick<Generator, 'running' | 'failure'> {
  trip: Trip;
  days: PlanDay[];
  editing: boolean;
  onGenerate: () => void;
}

/** The heading, the empty state and the actions on the whole plan. */
export default function PlanHeader({
  trip,
  days,
  editing,
  running,
  failure,
  onGenerate,
}: PlanHeaderProps): ReactNode {
  const offline = useOffline();
  const empty = isEmptyPlan(days);
  const rebuild = isRebuild(days, trip);
  return (
    <View style={styles.header}>
      <AppText variant="lead" role="heading" aria-level={2}>
        Day by day
      </AppText>
      {empty && <AppText quiet>No plan yet — generate one or add items by hand.</AppText>}
      {offline && (
        <Notice
          icon="cloud-off-outline"
          message="Offline. You can still edit by hand; generating needs a connection."
        />
      )}
      <Button
        kind={rebuild || editing ? 'outline' : 'main'}
        small={rebuild}
        icon={isLocked('generate', trip) ? 'lock-outline' : 'creation'}
        label={rebuild ? 'Rebuild all' : 'Generate'}
        busy={running?.scope === 'all'}
        disabled={offline || !!running}
        onPress={onGenerate}
      />
      {failure?.request.scope === 'all' && <Notice tone="error" message={failure.message} />}
      {!empty && <ExportActions trip={trip} days={days} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.s, paddingTop: space.m } });
