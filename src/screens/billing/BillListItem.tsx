import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { FeeTerms } from '../../features/billing/FeeTerms';
import { SupportLink } from '../../features/support/SupportLink';
import type { MonthlyBill } from '../../services/api/schema';
import { OverdueNotice } from './OverdueNotice';
import { PastBillCard } from './PastBillCard';
import { RunningFeeCard } from './RunningFeeCard';

interface BillListItemProps {
  bill: MonthlyBill;
  /** The whole list, which always starts with the open bill. */
  bills: MonthlyBill[];
  onOpen: (billId: string) => void;
}

/** A bill's card, with the notice, heading or terms that belong at its index in the list. */
export function BillListItem({ bill, bills, onOpen }: BillListItemProps): ReactNode {
  const { t } = useTranslation();
  const [openBill, latestPastBill] = bills;
  const overdueBill = bills.find(({ status }) => status === 'overdue');

  return (
    <>
      {bill === openBill && overdueBill && (
        <OverdueNotice bill={overdueBill} onPay={() => onOpen(overdueBill.id)} />
      )}
      {bill === latestPastBill && <SectionLabel label={t('billing.pastBills')} className="pt-2" />}
      {bill === openBill ? (
        <RunningFeeCard bill={bill} />
      ) : (
        <PastBillCard bill={bill} onOpen={() => onOpen(bill.id)} />
      )}
      {bill === bills.at(-1) && (
        <>
          <SectionLabel label={t('billing.terms.title')} className="pt-2" />
          <Card>
            <FeeTerms />
          </Card>
          <SupportLink />
        </>
      )}
    </>
  );
}
