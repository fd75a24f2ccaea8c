import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import type { MonthlyBill } from '../../services/api/schema';

interface BillTexts {
  /** "December", with the year once the month alone is ambiguous. */
  month: string;
  /** The outstanding amount, or the fee once the bill is paid. */
  amount: string;
  /** "Due 10 January", "Was due 10 January" or "Paid 8 January". */
  statusDate: string;
  /** "3% of R$2,000.00 · 10 deliveries". */
  calculation: string;
}

export function useBillTexts(bill: MonthlyBill): BillTexts {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatMonth } = useFormatters();
  const month = formatMonth(bill.period);
  const periodStart = dayjs(bill.period);
  const isOverOneYearOld = dayjs().diff(periodStart, 'year') > 0;

  return {
    month: isOverOneYearOld
      ? t('billing.monthAndYear', { month, year: periodStart.year() })
      : month,
    amount: formatMoney(bill.status === 'paid' ? bill.feeCents : bill.feeCents - bill.paidCents),
    statusDate: t(`billing.statusDates.${bill.status}`, {
      date: formatDate(bill.paidAt ?? bill.dueDate, 'dayAndMonth'),
    }),
    calculation: t('billing.calculation', {
      gross: formatMoney(bill.grossCents),
      count: bill.deliveredOrders,
    }),
  };
}
