import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { OptionTiles } from '../../components/OptionTiles';
import { SectionLabel } from '../../components/SectionLabel';
import { useFormatters } from '../../i18n/formatters';
import { getFirstName } from '../../utils/names';
import type { Checkout } from './useCheckout';
import { PAYMENT_METHODS } from './usePaymentForm';

const ICONS = { pix: 'qr-code-outline', cash: 'cash-outline', card: 'card-outline' } as const;

export function PaymentFields({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: checkout.paymentForm.control, name: 'paymentMethod' });
  const options = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`common.paymentMethods.${value}`),
    icon: ICONS[value],
  }));

  return (
    <>
      <SectionLabel label={t('checkout.payment')} />
      <OptionTiles
        label={t('checkout.payment')}
        options={options}
        value={field.value}
        onChange={(paymentMethod) => {
          if (!checkout.isSending) field.onChange(paymentMethod);
        }}
      />
      {field.value === 'cash' && <ChangeForField checkout={checkout} />}
    </>
  );
}

function ChangeForField({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { control, payment } = checkout.paymentForm;

  function getHint(): string {
    const changeDueCents = (payment.changeForCents ?? 0) - checkout.subtotalCents;
    if (payment.changeForCents === null || changeDueCents < 0) return t('checkout.change.hint');
    if (changeDueCents === 0) return t('checkout.change.exact');
    return t('checkout.change.due', {
      name: getFirstName(checkout.seller.name),
      amount: formatMoney(changeDueCents),
    });
  }

  return (
    <AmountField
      control={control}
      name="changeFor"
      label={t('checkout.change.label')}
      placeholder={t('checkout.change.placeholder')}
      hint={getHint()}
      readOnly={checkout.isSending}
    />
  );
}
