import { type ReactNode, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, column, radius, space } from '../lib/theme';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Asked extends Confirmation {
  resolve: (confirmed: boolean) => void;
  answer?: boolean;
}

interface Confirmer {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  /** Render it where you ask. From a sheet that means inside it, or iOS will not show it. */
  dialog: ReactNode;
}

export function useConfirm(): Confirmer {
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>(resolve => setAsked({ ...confirmation, resolve })),
    [],
  );
  const answer = (confirmed: boolean): void =>
    setAsked(current => current && { answer: confirmed, ...current });

  const dialog = asked && (
    <Dialog
      visible={asked.answer === undefined}
      label={asked.title}
      onDismiss={() => answer(false)}
      onHidden={() => {
        setAsked(null);
        asked.resolve(asked.answer ?? false);
      }}>
      <ScrollView style={styles.box} contentContainerStyle={styles.content}>
        <AppText variant="lead" role="heading">
          {asked.title}
        </AppText>
        <AppText quiet style={styles.message}>
          {asked.message}
        </AppText>
        <Button
          kind={asked.destructive ? 'danger' : 'main'}
          label={asked.confirmLabel}
          onPress={() => answer(true)}
        />
        <Button kind="plain" label={asked.cancelLabel ?? 'Cancel'} onPress={() => answer(false)} />
      </ScrollView>
    </Dialog>
  );
  return { confirm, dialog };
}

const styles = StyleSheet.create({
  box: { ...column, flexGrow: 0, backgroundColor: colors.card, borderRadius: radius.card },
  content: { gap: space.s, padding: space.gutter, paddingBottom: space.s },
  message: { marginBottom: space.m },
});
