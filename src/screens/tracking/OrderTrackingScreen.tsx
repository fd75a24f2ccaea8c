import type { ReactNode } from 'react';
import type { ScreenProps } from '../../config/routes';
import { OrderLoader } from '../../features/tracking/OrderLoader';
import { isOrderOpen } from '../../services/api/orderStatus';
import type { Order } from '../../services/api/schema';
import { DeliveredOrder } from './DeliveredOrder';
import { OpenOrder } from './OpenOrder';
import { UndeliveredOrder } from './UndeliveredOrder';

export function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>): ReactNode {
  const { orderId } = route.params;
  // Opening another order from here changes only the params, so the key resets the map.
  return (
    <OrderLoader key={orderId} orderId={orderId}>
      {renderOrder}
    </OrderLoader>
  );
}

function renderOrder(order: Order): ReactNode {
  if (isOrderOpen(order)) return <OpenOrder order={order} />;
  if (order.status === 'delivered') return <DeliveredOrder order={order} />;
  return <UndeliveredOrder order={order} />;
}
