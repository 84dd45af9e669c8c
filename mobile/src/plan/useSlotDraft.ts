import { type PlanSlot, type SlotText, slotTextSchema } from '@countdown/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { askBeforeTabCloses } from '../device/browserTabs';
import { holdEdit, type NewEdit, type QueuedEdit, queueEdit } from './editQueue';
import { sameText, textOf } from './planWithEdits';

export type EditTarget = Pick<NewEdit, 'userId' | 'tripId' | 'slotId' | 'place'>;

interface SlotDraft {
  form: UseFormReturn<SlotText>;
  /** Resolves to false when the text could not be kept, with the cause in the form. */
  save: () => Promise<boolean>;
  discard: () => void;
}

/**
 * The text in an open editor. Unless it is discarded, it is queued however the editor goes away:
 * Save, leaving the screen or the app, an ended session, or the slot's day being dropped.
 */
export function useSlotDraft(target: EditTarget, slot: PlanSlot, queued?: QueuedEdit): SlotDraft {
  const form = useForm({ resolver: zodResolver(slotTextSchema), defaultValues: textOf(slot) });
  // What the person is writing over. It does not follow changes that arrive while they type.
  const base = useRef({ text: textOf(slot), version: slot.version, queued });
  const discarded = useRef(false);
  const { isDirty } = form.formState;

  const typedEdit = (): NewEdit | undefined => {
    const { title, notes } = form.getValues();
    const text = { title: title.trim(), notes: notes.trim() };
    const from = base.current;
    return discarded.current || sameText(text, from.text)
      ? undefined
      : {
          ...target,
          text,
          baseVersion: from.queued?.baseVersion ?? from.version,
          replaces: [...(from.queued?.replaces ?? []), from.text],
        };
  };

  const store = async (edit: NewEdit | undefined): Promise<void> => {
    if (!edit) {
      return;
    }
    const from = base.current;
    base.current = { ...from, text: edit.text };
    try {
      base.current.queued = await queueEdit(edit, from.queued);
    } catch (error) {
      base.current = from;
      throw error;
    }
  };

  const rescue = useEffectEvent((): void => {
    const edit = typedEdit();
    store(edit).catch(() => edit && holdEdit(edit));
  });

  useEffect(() => {
    const listener = AppState.addEventListener('change', to => to === 'background' && rescue());
    return () => {
      listener.remove();
      rescue();
    };
  }, []);

  useEffect(() => (isDirty ? askBeforeTabCloses() : undefined), [isDirty]);

  const save = async (): Promise<boolean> => {
    let kept = false;
    await form.handleSubmit(async () => {
      try {
        await store(typedEdit());
        kept = true;
      } catch {
        const message = "Couldn't save on this device. Free some space and try again.";
        form.setError('root', { message });
      }
    })();
    return kept;
  };

  return { form, save, discard: () => (discarded.current = true) };
}
