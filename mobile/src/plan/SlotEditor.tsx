import type { PlanSlot } from '@countdown/core';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import FormTextField from '../components/FormTextField';
import Notice from '../components/Notice';
import { useConfirm } from '../components/useConfirm';
import { space } from '../lib/theme';
import ButtonPair from './ButtonPair';
import type { QueuedEdit } from './editQueue';
import { PartLabel } from './SlotRow';
import { type EditTarget, useSlotDraft } from './useSlotDraft';

export interface OpenEditor {
  save: () => Promise<boolean>;
}

interface SlotEditorProps {
  target: EditTarget;
  slot: PlanSlot;
  queued: QueuedEdit | undefined;
  onClose: () => void;
  ref: Ref<OpenEditor>;
}

export default function SlotEditor({
  target,
  slot,
  queued,
  onClose,
  ref,
}: SlotEditorProps): ReactNode {
  const { form, save, discard } = useSlotDraft(target, slot, queued);
  const { confirm, dialog } = useConfirm();
  const { isDirty, isSubmitting, errors } = form.formState;
  useImperativeHandle(ref, () => ({ save }));

  const saveAndClose = async (): Promise<void> => {
    if (await save()) {
      onClose();
    }
  };

  const cancel = async (): Promise<void> => {
    const confirmation = {
      title: 'Discard your changes?',
      message: 'What you typed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    };
    if (!isDirty || (await confirm(confirmation))) {
      discard();
      onClose();
    }
  };

  return (
    <View style={styles.editor}>
      <PartLabel part={slot.part} />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={saveAndClose}
      />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        multiline
        style={styles.notes}
      />
      <Notice tone="error" message={errors.root?.message} />
      <ButtonPair>
        <Button small kind="outline" label="Cancel" onPress={cancel} />
        <Button small label="Save" busy={isSubmitting} onPress={saveAndClose} />
      </ButtonPair>
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.m },
  notes: { minHeight: 120, maxHeight: 220 },
});
