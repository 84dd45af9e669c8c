import {
  type Companion,
  type CompanionInput,
  companionInputSchema,
  removalInWords,
} from '@countdown/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDeleteCompanion, useSaveCompanion } from '../api/companions';
import { loadTrips } from '../api/trips';
import Button from '../components/Button';
import FormTextField from '../components/FormTextField';
import Sheet from '../components/Sheet';
import { useConfirm } from '../components/useConfirm';
import DateField from '../device/dateField';
import SaveNotice, { showSaveFailure } from '../editor/SaveNotice';
import { confirmDiscard, useLeaveGuard } from '../editor/useLeaveGuard';
import { useClock } from '../stores/clock';

interface CompanionSheetProps {
  /** Without one, the sheet adds a person. */
  companion?: Companion;
  onSaved?: (companion: Companion) => void;
  onClose: () => void;
}

export default function CompanionSheet({
  companion,
  onSaved,
  onClose,
}: CompanionSheetProps): ReactNode {
  const { confirm, dialog } = useConfirm();
  const saveCompanion = useSaveCompanion(companion?.id);
  const deleteCompanion = useDeleteCompanion();
  const form = useForm<CompanionInput>({
    resolver: zodResolver(companionInputSchema),
    defaultValues: { name: companion?.name ?? '', birthDate: companion?.birthDate ?? null },
  });
  const { field: birthDate } = useController({ control: form.control, name: 'birthDate' });
  const { errors, isDirty, isSubmitting } = form.formState;
  useLeaveGuard(isDirty, confirm);

  const fail = (error: unknown): void => showSaveFailure(form, error);

  const save = form.handleSubmit(input =>
    saveCompanion.mutateAsync(input).then(saved => {
      onSaved?.(saved);
      onClose();
    }, fail),
  );

  async function remove(person: Companion): Promise<void> {
    const confirmed = await confirm({
      title: `Delete ${person.name}?`,
      message: removalInWords(person, await loadTrips(), useClock.getState().nowMs),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await deleteCompanion.mutateAsync(person.id);
      onClose();
    }
  }

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard(confirm))) {
      onClose();
    }
  }

  return (
    <Sheet title={companion ? 'Edit person' : 'Add person'} onClose={close}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DateField
        kind="birthday"
        label="Birth date"
        hint="Optional. Without one, they count as an adult."
        value={birthDate.value ?? ''}
        onChange={date => birthDate.onChange(date || null)}
        error={errors.birthDate?.message}
      />
      <SaveNotice failure={errors.root?.message} />
      <Button label="Save person" busy={isSubmitting} onPress={save} />
      {companion && (
        <Button
          kind="danger"
          icon="delete-outline"
          label="Delete person"
          busy={deleteCompanion.isPending}
          onPress={() => remove(companion).catch(fail)}
        />
      )}
      {dialog}
    </Sheet>
  );
}
