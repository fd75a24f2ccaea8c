import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../config/routes';
import { PhotoCapture } from '../../features/photos/PhotoCapture';
import { Screen } from '../../features/screen/Screen';
import { OrderLoader } from '../../features/tracking/OrderLoader';
import { useSaveProof } from '../../hooks/queries/unsentProof';
import { useFormatters } from '../../i18n/formatters';
import type { Photo } from '../../platform/types';
import type { Order } from '../../services/api/schema';
import { useReturnWhenEnded } from './useReturnWhenEnded';

export function DeliveryProofScreen({
  route,
  navigation,
}: ScreenProps<'DeliveryProof'>): ReactNode {
  const { orderId } = route.params;
  useReturnWhenEnded(orderId);
  return (
    <OrderLoader orderId={orderId}>
      {(order) => (
        <ProofForm order={order} onSaved={() => navigation.popTo('Delivery', { orderId })} />
      )}
    </OrderLoader>
  );
}

function ProofForm({ order, onSaved }: { order: Order; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const saveProof = useSaveProof();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [isPaid, setIsPaid] = useState(false);
  const amount = formatMoney(order.subtotalCents);

  function confirmDelivery(): void {
    if (photo) saveProof.mutate({ orderId: order.id, photoUri: photo.uri }, { onSuccess: onSaved });
  }

  return (
    <Screen title={t('delivery.proof.title')}>
      <PhotoCapture
        facing="back"
        permissionMessage={t('delivery.proof.permission')}
        notice={
          <Notice
            tone="info"
            icon="information-circle"
            title={t('delivery.proof.required')}
            message={t('delivery.proof.hint')}
          />
        }
        photo={photo}
        isBusy={saveProof.isPending}
        onChange={setPhoto}
      >
        <Checkbox
          label={t(`delivery.proof.paymentReceived.${order.paymentMethod}`, { amount })}
          isChecked={isPaid}
          onChange={setIsPaid}
        />
        <Button
          label={t('delivery.proof.confirm')}
          variant="success"
          size="large"
          isDisabled={!isPaid}
          isLoading={saveProof.isPending}
          onPress={confirmDelivery}
        />
      </PhotoCapture>
    </Screen>
  );
}
