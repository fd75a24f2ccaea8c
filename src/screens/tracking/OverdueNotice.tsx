import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getSellerFirstName } from '../../features/tracking/orderTextValues';
import { useCancelOrder } from '../../hooks/queries/orderActions';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Order } from '../../services/api/schema';
import { showToast } from '../../services/feedback';

/** Lets the buyer cancel an unresponsive seller, after asking whether the order arrived. */
export function OverdueNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Notice
      tone="error"
      title={t('tracking.overdue.title')}
      message={t('tracking.overdue.message', { name: getSellerFirstName(t, order) })}
    >
      <Button
        label={t('tracking.pending.cancel')}
        variant="destructiveOutline"
        size="small"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && isFocused && <ArrivalSheet order={order} onClose={() => setIsAsking(false)} />}
    </Notice>
  );
}

function ArrivalSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const cancelOrder = useCancelOrder(order.id);
  const name = getSellerFirstName(t, order);

  function handleArrived(): void {
    showToast('success', t('tracking.overdue.arrivedReply', { name }));
    onClose();
  }

  return (
    <Sheet
      title={t('tracking.overdue.question')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('tracking.overdue.arrived')} variant="outline" onPress={handleArrived} />
          <Button
            label={t('tracking.overdue.cancel')}
            variant="destructive"
            isDisabled={!isConnected}
            isLoading={cancelOrder.isPending}
            onPress={() => cancelOrder.mutate({})}
          />
        </>
      }
    >
      <Text color="textMuted">{t('tracking.overdue.explanation', { name })}</Text>
    </Sheet>
  );
}
