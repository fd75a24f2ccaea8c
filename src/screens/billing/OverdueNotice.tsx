import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useBillTexts } from '../../features/billing/useBillTexts';
import type { MonthlyBill } from '../../services/api/schema';

interface OverdueNoticeProps {
  bill: MonthlyBill;
  onPay: () => void;
}

export function OverdueNotice({ bill, onPay }: OverdueNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { month, amount } = useBillTexts(bill);
  return (
    <Notice
      tone="error"
      icon="lock-closed"
      title={t('billing.blocked.title')}
      message={t('billing.blocked.message', { month })}
    >
      <Button
        label={t('billing.blocked.action', { amount })}
        variant="destructive"
        size="small"
        onPress={onPay}
      />
    </Notice>
  );
}
