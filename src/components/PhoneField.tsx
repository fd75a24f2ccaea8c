import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatPhone } from '../utils/phone';
import { FormField, type FormFieldProps } from './FormField';

export function PhoneField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormField
      icon="call-outline"
      placeholder="(51) 99876-5432"
      inputMode="tel"
      autoComplete="tel"
      formatOnChange={formatPhone}
      {...props}
    />
  );
}
