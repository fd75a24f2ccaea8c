import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useBillTexts } from '../../features/billing/useBillTexts';
import type { MonthlyBill } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';
import { BillReceipt } from './BillReceipt';
import { PixPayment } from './PixPayment';

interface BillSheetProps {
  bill: MonthlyBill;
  onClose: () => void;
}

/** An unpaid bill's PIX code, which its receipt replaces when the payment arrives. */
export function BillSheet({ bill, onClose }: BillSheetProps): ReactNode {
  const { t } = useTranslation();
  const { month, amount, statusDate } = useBillTexts(bill);
  const isPaid = bill.status === 'paid';
  const title = isPaid ? t('billing.receipt.title') : t('billing.pix.title', { amount });

  return (
    <Sheet
      title={title}
      subtitle={
        <Text variant="caption" color="textMuted">
          {joinDetails(t('billing.billName', { month }), statusDate)}
        </Text>
      }
      footer={isPaid && <Button label={t('billing.receipt.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {isPaid ? <BillReceipt bill={bill} /> : <PixPayment bill={bill} />}
    </Sheet>
  );
}
