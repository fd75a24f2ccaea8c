import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text after each keystroke or paste, as a mask does. */
  formatOnChange?: (text: string) => string;
  /** Rewrites the text when the field loses focus. */
  formatOnBlur?: (text: string) => string;
}

/** A TextField bound to react-hook-form. The schema's messages are already translated. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  formatOnChange,
  formatOnBlur,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function handleBlur(): void {
    if (formatOnBlur) onChange(formatOnBlur(value));
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatOnChange ? formatOnChange(text) : text)}
      onBlur={handleBlur}
      {...props}
    />
  );
}
