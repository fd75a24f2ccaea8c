import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../../i18n/formatters';
import type { Order, PaymentMethod } from '../../services/api/schema';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';
import { parseAmountCents } from '../../utils/money';

export const PAYMENT_METHODS = ['pix', 'cash', 'card'] as const;
const MAX_CHANGE_DUE_CENTS = 1_000_000;

export type Payment = Pick<Order, 'paymentMethod' | 'changeForCents'>;

interface PaymentValues {
  paymentMethod: PaymentMethod;
  changeFor: string;
}

export interface PaymentForm {
  control: Control<PaymentValues>;
  payment: Payment;
  /** Calls `onValid`, or shows and focuses the field's error. */
  validatePayment: (onValid: () => void) => void;
}

function createPaymentSchema(
  t: TFunction,
  subtotalCents: number,
  subtotalText: string,
): z.ZodType<PaymentValues, PaymentValues> {
  function getChangeForError(text: string): string | null {
    if (text.trim() === '') return null;
    const cents = parseAmountCents(text);
    if (cents === null) return t('common.validation.amount');
    if (cents < subtotalCents) return t('checkout.change.tooLow', { total: subtotalText });
    return cents - subtotalCents > MAX_CHANGE_DUE_CENTS ? t('checkout.change.tooHigh') : null;
  }

  return z
    .object({ paymentMethod: z.enum(PAYMENT_METHODS), changeFor: z.string() })
    .superRefine(({ paymentMethod, changeFor }, context) => {
      const message = paymentMethod === 'cash' && getChangeForError(changeFor);
      if (message) context.addIssue({ code: 'custom', path: ['changeFor'], message });
    });
}

/** Starts from `initialPayment`, else from the method of the buyer's last order. */
export function usePaymentForm(subtotalCents: number, initialPayment?: Payment): PaymentForm {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const lastPaymentMethod = useOrderingPreferencesStore((state) => state.paymentMethod);
  const { control, handleSubmit, getValues, trigger } = useForm<PaymentValues>({
    mode: 'onTouched',
    resolver: zodResolver(createPaymentSchema(t, subtotalCents, formatMoney(subtotalCents))),
    defaultValues: {
      paymentMethod: initialPayment?.paymentMethod ?? lastPaymentMethod,
      changeFor: initialPayment?.changeForCents ? formatMoney(initialPayment.changeForCents) : '',
    },
  });
  const [paymentMethod, changeFor] = useWatch({ control, name: ['paymentMethod', 'changeFor'] });

  // The subtotal is the field's minimum, so an amount is validated again when that changes.
  useEffect(() => {
    if (getValues('changeFor')) void trigger('changeFor');
  }, [subtotalCents, paymentMethod, getValues, trigger]);

  return {
    control,
    payment: {
      paymentMethod,
      changeForCents: paymentMethod === 'cash' ? parseAmountCents(changeFor) : null,
    },
    validatePayment: (onValid) => void handleSubmit(() => onValid())(),
  };
}
