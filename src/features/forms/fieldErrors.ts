import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { getFailureCode, type FailureCode } from '../../services/api/errors';
import { getFailureText } from '../../services/feedback';

/** A mutation's `onError` that shows the failure with `code` under the field `name`. */
export function createFieldErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  name: FieldPath<Values>,
  code: FailureCode,
): (error: Error) => void {
  return (error) => {
    if (getFailureCode(error) !== code) return;
    setError(name, { type: code, message: getFailureText(error) }, { shouldFocus: true });
  };
}
