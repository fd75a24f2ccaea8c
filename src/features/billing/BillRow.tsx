import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import type { IconTileProps } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { BillStatus, MonthlyBill } from '../../services/api/schema';
import { useBillTexts } from './useBillTexts';

const TILES: Record<BillStatus, IconTileProps> = {
  open: { icon: 'time', tone: 'info' },
  closed: { icon: 'calendar', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'error' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
};

/** A bill's month, date, amount and status. */
export function BillRow({ bill }: { bill: MonthlyBill }): ReactNode {
  const { t } = useTranslation();
  const { month, amount, statusDate } = useBillTexts(bill);
  const tile = TILES[bill.status];

  return (
    <ListRow
      {...tile}
      // Portuguese month names are lower case.
      title={month.charAt(0).toUpperCase() + month.slice(1)}
      subtitle={statusDate}
      trailing={
        <View className="items-end gap-0.5">
          <Text variant="bodyStrong">{amount}</Text>
          <Badge label={t(`billing.statuses.${bill.status}`)} tone={tile.tone} />
        </View>
      }
    />
  );
}
