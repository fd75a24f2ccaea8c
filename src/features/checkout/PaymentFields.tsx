import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionTiles } from '../../components/OptionTiles';
import { SectionLabel } from '../../components/SectionLabel';
import type { PaymentMethod } from '../../services/api/schema';
import { ChangeForField } from './ChangeForField';
import type { Checkout } from './useCheckout';
import { PAYMENT_METHODS } from './usePaymentForm';

const ICONS = { pix: 'qr-code-outline', cash: 'cash-outline', card: 'card-outline' } as const;

export function PaymentFields({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: checkout.paymentForm.control, name: 'paymentMethod' });
  const [hasSelectedMethod, setHasSelectedMethod] = useState(false);
  const options = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`common.paymentMethods.${value}`),
    icon: ICONS[value],
  }));

  function selectMethod(paymentMethod: PaymentMethod): void {
    if (checkout.isSending) return;
    setHasSelectedMethod(true);
    field.onChange(paymentMethod);
  }

  return (
    <>
      <SectionLabel label={t('checkout.payment')} />
      <OptionTiles
        label={t('checkout.payment')}
        options={options}
        value={field.value}
        onChange={selectMethod}
      />
      {field.value === 'cash' && (
        <ChangeForField checkout={checkout} shouldReveal={hasSelectedMethod} />
      )}
    </>
  );
}
