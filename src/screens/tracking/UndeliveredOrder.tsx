import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { IllustrationProps } from '../../components/Illustration';
import { Notice } from '../../components/Notice';
import { OrderAgainButton } from '../../features/checkout/OrderAgainButton';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { AlternativeSellers } from '../../features/sellerList/AlternativeSellers';
import { SupportLink } from '../../features/support/SupportLink';
import { getSellerFirstName } from '../../features/tracking/orderTextValues';
import { StatusHero } from '../../features/tracking/StatusHero';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { CancelReason, Order } from '../../services/api/schema';

type Ending = CancelReason | 'expired' | 'cancelledByBuyer';

const ILLUSTRATIONS: Record<Ending, IllustrationProps> = {
  expired: { artwork: 'stopwatch', tone: 'warning' },
  cancelledByBuyer: { artwork: 'cancelled', tone: 'error' },
  buyer_request: { artwork: 'cancelled', tone: 'error' },
  declined: { artwork: 'cancelled', tone: 'error' },
  seller_unavailable: { artwork: 'scooter', tone: 'warning' },
  seller_unresponsive: { artwork: 'stopwatch', tone: 'error' },
  buyer_absent: { artwork: 'bell', tone: 'primary' },
  address_not_found: { artwork: 'map', tone: 'info' },
  no_empty_container: { artwork: 'gasCylinder', tone: 'primary' },
  payment_failed: { artwork: 'receipt', tone: 'error' },
  out_of_stock: { artwork: 'emptyCart', tone: 'warning' },
  vehicle_problem: { artwork: 'scooter', tone: 'error' },
  other: { artwork: 'cancelled', tone: 'error' },
};

function getEnding({ cancelReason, cancelledBy }: Order): Ending {
  // A seller can also cancel with `buyer_request`, which the buyer may dispute.
  if (cancelReason === 'buyer_request' && cancelledBy !== 'seller') return 'cancelledByBuyer';
  return cancelReason ?? 'expired';
}

/** An expired or cancelled order: what happened, how to fix the cause, and who else is free. */
export function UndeliveredOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const name = getSellerFirstName(t, order);
  const ending = getEnding(order);

  return (
    <Screen>
      <ScreenScroll
        footer={
          <Button
            label={t('tracking.seeAllSellers')}
            variant="outline"
            onPress={() => openTab('Home')}
          />
        }
      >
        <StatusHero
          {...ILLUSTRATIONS[ending]}
          title={t(`tracking.endings.${ending}.title`, { name })}
          message={t(`tracking.endings.${ending}.message`, { name })}
        />
        {order.cancelNote !== null && (
          <Notice
            tone="warning"
            icon="chatbubble-ellipses"
            title={t('tracking.sellerNote', { name })}
            message={order.cancelNote}
          />
        )}
        <FixCauseButton order={order} />
        <AlternativeSellers order={order} />
        <SupportLink />
      </ScreenScroll>
    </Screen>
  );
}

/** For the causes on the buyer's side, which another seller would not fix. */
function FixCauseButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (order.cancelReason) {
    case 'address_not_found':
      return (
        <Button
          label={t('tracking.checkAddress')}
          onPress={() => navigation.navigate('Addresses')}
        />
      );
    case 'no_empty_container':
      return (
        <Button
          label={t('tracking.seeProducts', { name: getSellerFirstName(t, order) })}
          onPress={() => navigation.navigate('Store', { sellerId: order.sellerId })}
        />
      );
    case 'buyer_request':
    case 'buyer_absent':
    case 'payment_failed':
      return <OrderAgainButton order={order} />;
    default:
      return null;
  }
}
