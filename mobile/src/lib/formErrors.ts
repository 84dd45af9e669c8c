import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, messageOf } from '../api/http';

/** Puts each of the server's causes beside its field, and any other failure in `errors.root`. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const causes = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([field]) => field in form.getValues(),
  );
  for (const [field, message] of causes) {
    form.setError(field as Path<Values>, { message });
  }
  if (causes.length === 0) {
    form.setError('root', { message: messageOf(error) });
  }
}
