import type { ReactNode } from 'react';
import type { ScreenProps } from '../../config/routes';
import { OrderLoader } from '../../features/tracking/OrderLoader';
import { useUnsentProof } from '../../hooks/queries/unsentProof';
import type { Order } from '../../services/api/schema';
import { ActiveDelivery } from './ActiveDelivery';
import { EndedDelivery } from './EndedDelivery';
import { ProofUpload } from './ProofUpload';

export function DeliveryScreen({ route }: ScreenProps<'Delivery'>): ReactNode {
  const { orderId } = route.params;
  return (
    <OrderLoader key={orderId} orderId={orderId}>
      {(order) => <DeliveryStage order={order} />}
    </OrderLoader>
  );
}

function DeliveryStage({ order }: { order: Order }): ReactNode {
  const unsentProof = useUnsentProof();
  const { buyer, addressSnapshot: address } = order;

  // The server shares the buyer and the full address only while the order is active.
  if (!buyer || !('lat' in address)) return <EndedDelivery order={order} />;
  if (unsentProof?.orderId === order.id) return <ProofUpload proof={unsentProof} />;
  return <ActiveDelivery order={order} buyer={buyer} address={address} />;
}
