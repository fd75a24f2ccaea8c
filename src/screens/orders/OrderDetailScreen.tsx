import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../config/routes';
import { OrderAgainButton } from '../../features/checkout/OrderAgainButton';
import { GivenRatingCard } from '../../features/orders/GivenRatingCard';
import { ProofPhoto } from '../../features/orders/ProofPhoto';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { useOrder } from '../../hooks/queries/orders';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { Order } from '../../services/api/schema';
import { OrderDeliveryCard } from './OrderDeliveryCard';
import { OrderReceiptCard } from './OrderReceiptCard';
import { OrderStatusCard } from './OrderStatusCard';
import { RatePromptCard } from './RatePromptCard';
import { useFollowOrder } from './useFollowOrder';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);

  return (
    <Screen title={t('orders.detail.title')}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={4} />}>
        {(order) => <OrderDetail order={order} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

interface OrderDetailProps {
  order: Order;
  onRefresh: () => Promise<unknown>;
}

function OrderDetail({ order, onRefresh }: OrderDetailProps): ReactNode {
  const isBuyer = useCurrentUser().role === 'buyer';
  const followAction = useFollowOrder(order);
  const footer = followAction ? (
    <Button {...followAction} />
  ) : (
    isBuyer && <OrderAgainButton order={order} />
  );

  return (
    <ScreenScroll footer={footer} onRefresh={onRefresh}>
      <OrderStatusCard order={order} />
      {order.canRate && <RatePromptCard orderId={order.id} />}
      <GivenRatingCard rating={order.rating} />
      <OrderReceiptCard order={order} />
      <OrderDeliveryCard order={order} />
      <ProofPhoto order={order} />
      <SupportLink />
    </ScreenScroll>
  );
}
