import { LIMITS, type PasswordChange, passwordChangeSchema } from '@countdown/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { changePassword } from '../api/account';
import Button from '../components/Button';
import FormTextField from '../components/FormTextField';
import Notice from '../components/Notice';
import { showFailure } from '../lib/formErrors';

interface PasswordFormProps {
  onChanged: () => void;
  onCancel: () => void;
}

export default function PasswordForm({ onChanged, onCancel }: PasswordFormProps): ReactNode {
  const form = useForm<PasswordChange>({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const submit = form.handleSubmit(change =>
    changePassword(change).then(onChanged, error => showFailure(form, error)),
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${LIMITS.passwordMinCharacters} characters.`}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Notice tone="error" message={errors.root?.message} />
      <Button label="Save password" busy={isSubmitting} onPress={submit} />
      <Button kind="plain" small label="Keep my password" onPress={onCancel} />
    </>
  );
}
