import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailList } from '../../components/DetailList';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { MonthlyBill } from '../../services/api/schema';

export function BillReceipt({ bill }: { bill: MonthlyBill }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <>
      <Illustration artwork="paid" tone="success" size={128} />
      <DetailList
        rows={[
          { label: t('billing.receipt.deliveries'), value: String(bill.deliveredOrders) },
          { label: t('billing.receipt.gross'), value: formatMoney(bill.grossCents) },
          { label: t('billing.receipt.fee'), value: formatMoney(bill.feeCents) },
        ]}
      />
      {bill.paymentRef !== null && (
        <Text selectable variant="caption" color="textMuted" className="text-center">
          {t('billing.receipt.reference', { paymentRef: bill.paymentRef })}
        </Text>
      )}
    </>
  );
}
