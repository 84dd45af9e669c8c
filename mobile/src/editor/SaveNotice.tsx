import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { isUnreachable } from '../api/http';
import Notice from '../components/Notice';
import { showFailure } from '../lib/formErrors';
import { useOffline } from '../stores/connection';

/** As `showFailure`, in words that are still true once the connection is back. */
export function showSaveFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  if (isUnreachable(error)) {
    form.setError('root', { message: 'The server did not answer. Try again.' });
  } else {
    showFailure(form, error);
  }
}

/** Why saving will not work, or did not. */
export default function SaveNotice({ failure }: { failure: string | undefined }): ReactNode {
  return useOffline() ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message="Saving needs a connection. What you typed stays here."
    />
  ) : (
    <Notice tone="error" message={failure} />
  );
}
