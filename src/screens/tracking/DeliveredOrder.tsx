import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { GivenRatingCard } from '../../features/orders/GivenRatingCard';
import { OrderTimeline } from '../../features/orders/OrderTimeline';
import { SellerRow } from '../../features/orders/PartyRows';
import { ProofPhoto } from '../../features/orders/ProofPhoto';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { GasSafetyRow } from '../../features/support/GasSafetyRow';
import { SupportLink } from '../../features/support/SupportLink';
import {
  calculateDeliveryMinutes,
  getSellerFirstName,
} from '../../features/tracking/orderTextValues';
import { StatusHero } from '../../features/tracking/StatusHero';
import type { Order } from '../../services/api/schema';
import { OrderSummary } from './OrderSummary';

export function DeliveredOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const name = getSellerFirstName(t, order);
  const minutes = calculateDeliveryMinutes(order);
  const hasGas = order.items.some(({ category }) => category === 'gas');

  return (
    <Screen>
      <ScreenScroll footer={<NextStepButton order={order} />}>
        <StatusHero
          artwork="delivered"
          tone="success"
          size={96}
          title={t('tracking.delivered.title')}
          message={t('tracking.delivered.message', { name, minutes })}
        />
        <ProofPhoto order={order} />
        <GivenRatingCard rating={order.rating} />
        <Card>
          <OrderTimeline order={order} />
          <Divider />
          <SellerRow order={order} />
          <OrderSummary order={order} />
        </Card>
        {hasGas && (
          <Card>
            <GasSafetyRow />
          </Card>
        )}
        <SupportLink />
      </ScreenScroll>
    </Screen>
  );
}

function NextStepButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return order.canRate ? (
    <Button
      label={t('tracking.delivered.rate', { name: getSellerFirstName(t, order) })}
      icon="star"
      onPress={() => navigation.navigate('Rating', { orderId: order.id })}
    />
  ) : (
    <Button label={t('tracking.delivered.done')} variant="outline" onPress={navigation.goBack} />
  );
}
