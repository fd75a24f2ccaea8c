import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BillBreakdown } from '../../features/billing/BillBreakdown';
import { BillRow } from '../../features/billing/BillRow';
import type { MonthlyBill } from '../../services/api/schema';

interface PastBillCardProps {
  bill: MonthlyBill;
  onOpen: () => void;
}

export function PastBillCard({ bill, onOpen }: PastBillCardProps): ReactNode {
  const { t } = useTranslation();

  if (bill.status === 'paid') {
    return (
      <Card onPress={onOpen}>
        <BillRow bill={bill} />
      </Card>
    );
  }
  return (
    <Card>
      <BillRow bill={bill} />
      <BillBreakdown bill={bill} />
      <Button label={t('billing.pix.open')} icon="qr-code-outline" onPress={onOpen} />
    </Card>
  );
}
