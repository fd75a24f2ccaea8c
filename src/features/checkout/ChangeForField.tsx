import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { ScrollToEndContext } from '../../components/ScrollToEndContext';
import { useFormatters } from '../../i18n/formatters';
import { getFirstName } from '../../utils/names';
import type { Checkout } from './useCheckout';

interface ChangeForFieldProps {
  checkout: Checkout;
  /** Scrolls to the field when it appears, since it is last and can be under the footer. */
  shouldReveal: boolean;
}

export function ChangeForField({ checkout, shouldReveal }: ChangeForFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const scrollToEnd = use(ScrollToEndContext);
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
    <View onLayout={shouldReveal ? scrollToEnd : undefined}>
      <AmountField
        control={control}
        name="changeFor"
        label={t('checkout.change.label')}
        placeholder={t('checkout.change.placeholder')}
        hint={getHint()}
        readOnly={checkout.isSending}
      />
    </View>
  );
}
