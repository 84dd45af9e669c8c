import type { PlanSlot, SlotText } from '@countdown/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '../api/http';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Notice from '../components/Notice';
import { colors, radius, space } from '../lib/theme';
import { dropEdit, type QueuedEdit, queueEdit } from './editQueue';
import { textOf } from './planWithEdits';
import { PartLabel, SlotWords } from './SlotRow';

interface SlotClashProps {
  /** As the server has it. */
  slot: PlanSlot;
  edit: QueuedEdit;
}

export default function SlotClash({ slot, edit }: SlotClashProps): ReactNode {
  const choice = useMutation({
    mutationFn: async (keepMine: boolean) => {
      const overTheirs = { ...edit, baseVersion: slot.version, replaces: [textOf(slot)] };
      await (keepMine ? queueEdit(overTheirs, edit) : dropEdit(edit));
    },
  });

  const version = (name: string, text: SlotText, label: string, keepMine: boolean): ReactNode => (
    <View style={styles.version}>
      <AppText variant="label" quiet>
        {name}
      </AppText>
      <SlotWords text={text} whenEmpty="Left empty" selectable />
      <Button
        small
        kind="outline"
        label={label}
        disabled={choice.isPending}
        onPress={() => choice.mutate(keepMine)}
        style={styles.keep}
      />
    </View>
  );

  return (
    <View style={styles.clash}>
      <PartLabel part={slot.part} />
      <AppText variant="small" color={colors.warm} role="alert">
        This changed before your edit was saved. Choose which to keep.
      </AppText>
      {version('Your edit', edit.text, 'Keep mine', true)}
      {version('Now in the plan', slot, 'Keep this one', false)}
      <Notice tone="error" message={choice.error && messageOf(choice.error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  clash: { gap: space.s },
  version: {
    gap: space.xs,
    padding: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  keep: { marginTop: space.s },
});
