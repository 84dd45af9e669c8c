import { isLocked, type PlanDay, planDocument, type Trip } from '@countdown/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { printDocument, savePdf } from '../device/print';
import { formats } from '../lib/formats';
import { space } from '../lib/theme';
import Button from './Button';
import Notice from './Notice';

const ACTIONS = {
  print: { send: printDocument, failure: 'The plan could not be printed. Try again.' },
  savePdf: { send: savePdf, failure: 'The PDF could not be saved. Try again.' },
};
type Action = keyof typeof ACTIONS;

export default function ExportActions({ trip, days }: { trip: Trip; days: PlanDay[] }): ReactNode {
  const { navigate } = useNavigation();
  const [running, setRunning] = useState<Action | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const locked = isLocked('savePdf', trip);

  async function run(action: Action): Promise<void> {
    setFailure(null);
    setRunning(action);
    try {
      await ACTIONS[action].send(planDocument(trip, days, formats));
    } catch {
      setFailure(ACTIONS[action].failure);
    } finally {
      setRunning(null);
    }
  }

  return (
    <>
      <View style={styles.actions}>
        <Button
          small
          kind="outline"
          icon="printer"
          label="Print"
          busy={running === 'print'}
          onPress={() => void run('print')}
          style={styles.action}
        />
        <Button
          small
          kind="outline"
          icon={locked ? 'lock-outline' : 'file-pdf-box'}
          label="Save PDF"
          busy={running === 'savePdf'}
          onPress={() =>
            locked
              ? navigate('Paywall', { tripId: trip.id, wanted: 'savePdf' })
              : void run('savePdf')
          }
          style={styles.action}
        />
      </View>
      <Notice tone="error" message={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: { flexGrow: 1, maxWidth: '100%' },
});
