import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { usePickUpOrder } from '../../hooks/queries/orderActions';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Order } from '../../services/api/schema';
import { playSuccessHaptic, showToast } from '../../services/feedback';

export function NextActionButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const pickUpOrder = usePickUpOrder(order.id);

  function handlePickedUp(): void {
    playSuccessHaptic();
    showToast('success', t('delivery.pickedUp'));
  }

  if (order.status === 'accepted') {
    return (
      <Button
        label={t('delivery.pickUp')}
        size="large"
        isDisabled={!isConnected}
        isLoading={pickUpOrder.isPending}
        onPress={() => pickUpOrder.mutate(undefined, { onSuccess: handlePickedUp })}
      />
    );
  }
  // It stays enabled offline, since the proof is stored and sent later.
  return (
    <Button
      label={t('delivery.deliver')}
      icon="camera"
      variant="success"
      size="large"
      onPress={() => navigation.navigate('DeliveryProof', { orderId: order.id })}
    />
  );
}
