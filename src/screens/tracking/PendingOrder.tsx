import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAnnouncement } from '../../components/useAnnouncement';
import { OfferCountdown } from '../../features/orders/OfferCountdown';
import { getSellerFirstName } from '../../features/tracking/orderTextValues';
import { useCancelOrder } from '../../hooks/queries/orderActions';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Order } from '../../services/api/schema';
import { PanelHeading } from './PanelHeading';

export function PendingHeading({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const title = t('tracking.pending.title', { name: getSellerFirstName(t, order) });
  useAnnouncement(title);

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <PanelHeading title={title} message={t('tracking.pending.message')} />
      </View>
      <OfferCountdown order={order} />
    </View>
  );
}

export function CancelPendingButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const cancelOrder = useCancelOrder(order.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('tracking.pending.cancel')}
        variant="destructiveOutline"
        isDisabled={!isConnected}
        isLoading={cancelOrder.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && isFocused && (
        <ConfirmDialog
          isDestructive
          title={t('tracking.pending.confirmTitle')}
          message={t('tracking.pending.confirmMessage', { name: getSellerFirstName(t, order) })}
          confirmLabel={t('tracking.pending.confirm')}
          cancelLabel={t('tracking.pending.keepWaiting')}
          isLoading={cancelOrder.isPending}
          onConfirm={() => cancelOrder.mutate({})}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
