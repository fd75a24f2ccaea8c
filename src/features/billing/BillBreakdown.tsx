import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { MonthlyBill } from '../../services/api/schema';
import { useBillTexts } from './useBillTexts';

/** Explains an unpaid bill's outstanding amount. */
export function BillBreakdown({ bill }: { bill: MonthlyBill }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { calculation } = useBillTexts(bill);

  return (
    <View className="rounded-tile bg-surfaceVariant px-3 py-2.5">
      <Text variant="caption" color="textMuted">
        {calculation}
      </Text>
      {bill.paidCents > 0 && (
        <Text variant="captionStrong">
          {t('billing.partialPayment', {
            paid: formatMoney(bill.paidCents),
            fee: formatMoney(bill.feeCents),
          })}
        </Text>
      )}
    </View>
  );
}
