import type { ReactNode } from 'react';
import { Divider } from '../../components/Divider';
import { NotificationPermissionNotice } from '../../features/notifications/NotificationPermissionNotice';
import { OrderTimeline } from '../../features/orders/OrderTimeline';
import { SellerRow } from '../../features/orders/PartyRows';
import { MapScreen } from '../../features/screen/MapScreen';
import { RouteMap } from '../../features/tracking/RouteMap';
import { useLatestPing } from '../../features/tracking/useLatestPing';
import type { Order } from '../../services/api/schema';
import { ArrivalEstimate } from './ArrivalEstimate';
import { DestinationPill } from './DestinationPill';
import { OrderSummary } from './OrderSummary';
import { CancelPendingButton, PendingHeading } from './PendingOrder';

export function OpenOrder({ order }: { order: Order }): ReactNode {
  const isPending = order.status === 'pending';
  return (
    <MapScreen
      map={<TrackingMap order={order} />}
      action={isPending && <DestinationPill address={order.addressSnapshot} />}
      footer={isPending && <CancelPendingButton order={order} />}
    >
      {isPending ? <PendingHeading order={order} /> : <ArrivalEstimate order={order} />}
      <OrderTimeline order={order} />
      {!isPending && (
        <>
          <Divider />
          <SellerRow order={order} />
        </>
      )}
      <OrderSummary order={order} />
      {order.status !== 'on_the_way' && <NotificationPermissionNotice />}
    </MapScreen>
  );
}

function TrackingMap({ order }: { order: Order }): ReactNode {
  const ping = useLatestPing(order);
  const address = order.addressSnapshot;
  return 'lat' in address && <RouteMap destination={address} seller={ping} />;
}
