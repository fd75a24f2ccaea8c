import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { useBillTexts } from '../../features/billing/useBillTexts';
import { useFormatters } from '../../i18n/formatters';
import type { MonthlyBill } from '../../services/api/schema';

export function RunningFeeCard({ bill }: { bill: MonthlyBill }): ReactNode {
  const { t } = useTranslation();
  const { month, amount, calculation } = useBillTexts(bill);
  const dueDate = dayjs(bill.dueDate);

  return (
    <View className="gap-4 overflow-hidden rounded-sheet border border-gradientHighlight p-5">
      <Gradient name="bill" />
      <View accessible className="gap-0.5">
        <Text variant="overline" color="star">
          {t('billing.runningFee.title', { month })}
        </Text>
        <Text variant="display" color="white" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
        <Text color="white" className="opacity-80">
          {calculation}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <DateTile label={t('billing.runningFee.closes')} date={dueDate.startOf('month')} />
        <DateTile label={t('billing.runningFee.due')} date={dueDate} />
      </View>
    </View>
  );
}

function DateTile({ label, date }: { label: string; date: dayjs.Dayjs }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <View accessible className="flex-1 rounded-tile bg-gradientHighlight px-3 py-2">
      <Text variant="caption" color="white" className="opacity-80">
        {label}
      </Text>
      <Text variant="bodyStrong" color="white">
        {formatDate(date, 'shortDayAndMonth')}
      </Text>
    </View>
  );
}
