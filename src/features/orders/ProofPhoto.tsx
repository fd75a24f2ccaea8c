import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { ExpandablePhoto } from '../photos/ExpandablePhoto';

/** A card with the proof of delivery and its time. Renders nothing for an order without one. */
export function ProofPhoto({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!order.proofPath) return null;

  return (
    <Card className="p-2">
      <ExpandablePhoto
        path={order.proofPath}
        label={t('tracking.proof')}
        className="aspect-[5/4] rounded-input"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2 pb-1 pt-2.5">
        <Text variant="bodyStrong">{t('tracking.proof')}</Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(order.deliveredAt)}
        </Text>
      </View>
    </Card>
  );
}
