import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { FeeTerms } from '../../features/billing/FeeTerms';
import { SupportLink } from '../../features/support/SupportLink';
import type { MonthlyBill } from '../../services/api/schema';
import { PastBillCard } from './PastBillCard';
import { RunningFeeCard } from './RunningFeeCard';

interface BillListItemProps {
  bill: MonthlyBill;
  /** The whole list, which always starts with the open bill. */
  bills: MonthlyBill[];
  onOpen: () => void;
}

/** A bill's card, with the notice, heading or terms that belong at its index in the list. */
export function BillListItem({ bill, bills, onOpen }: BillListItemProps): ReactNode {
  const { t } = useTranslation();
  const [openBill, latestPastBill] = bills;
  const hasOverdueBill = bills.some(({ status }) => status === 'overdue');

  return (
    <>
      {bill === openBill && hasOverdueBill && (
        <Notice
          tone="error"
          icon="lock-closed"
          title={t('billing.blocked.title')}
          message={t('billing.blocked.message')}
        />
      )}
      {bill === latestPastBill && <SectionLabel label={t('billing.pastBills')} className="pt-2" />}
      {bill === openBill ? (
        <RunningFeeCard bill={bill} />
      ) : (
        <PastBillCard bill={bill} onOpen={onOpen} />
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
