import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormatters } from '../i18n/formatters';
import { parseAmountCents } from '../utils/money';
import { FormField, type FormFieldProps } from './FormField';

/** Accepts reais as people type them, then shows how the text was read. */
export function AmountField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { formatMoney } = useFormatters();

  function formatAmountText(text: string): string {
    const cents = parseAmountCents(text);
    return cents === null ? text : formatMoney(cents);
  }

  return (
    <FormField
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      formatOnBlur={formatAmountText}
      {...props}
    />
  );
}
