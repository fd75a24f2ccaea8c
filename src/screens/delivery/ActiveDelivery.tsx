import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { BuyerRow } from '../../features/orders/PartyRows';
import { MapScreen } from '../../features/screen/MapScreen';
import { RouteMap } from '../../features/tracking/RouteMap';
import { useLatestPing } from '../../features/tracking/useLatestPing';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useFormatters } from '../../i18n/formatters';
import type { Order, OrderAddress } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { formatDetailLine, formatStreetLine } from '../../utils/address';
import { joinDetails } from '../../utils/text';
import { BackgroundLocationPrompt } from './BackgroundLocationPrompt';
import { CollectionSummary } from './CollectionSummary';
import { LocationOffNotice } from './LocationOffNotice';
import { NextActionButton } from './NextActionButton';
import { ProblemButton } from './ProblemButton';
import { RouteButton } from './RouteButton';

interface ActiveDeliveryProps {
  order: Order;
  buyer: NonNullable<Order['buyer']>;
  address: OrderAddress;
}

export function ActiveDelivery({ order, buyer, address }: ActiveDeliveryProps): ReactNode {
  return (
    <MapScreen
      map={<DeliveryMap order={order} address={address} />}
      action={<ProblemButton orderId={order.id} buyer={buyer} />}
      footer={<NextActionButton order={order} />}
    >
      <AddressHeading order={order} address={address} />
      {address.deliveryInstructions !== null && (
        <Notice tone="warning" icon="chatbubble-ellipses" message={address.deliveryInstructions} />
      )}
      <LocationOffNotice />
      <BuyerRow buyer={buyer} />
      <CollectionSummary order={order} />
      <BackgroundLocationPrompt />
    </MapScreen>
  );
}

function DeliveryMap({ order, address }: Omit<ActiveDeliveryProps, 'buyer'>): ReactNode {
  const position = useOwnPosition();
  return <RouteMap destination={address} seller={position ?? order.lastPing ?? undefined} />;
}

function AddressHeading({ order, address }: Omit<ActiveDeliveryProps, 'buyer'>): ReactNode {
  const { formatDistance } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { distanceKm } = useLatestPing(order) ?? order;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant={isNarrowScreen ? 'subtitle' : 'title'}>
          {formatStreetLine(address)}
        </Text>
        <Text variant={isNarrowScreen ? 'caption' : 'body'} color="textMuted">
          {joinDetails(formatDetailLine(address), formatDistance(distanceKm))}
        </Text>
      </View>
      <RouteButton address={address} />
    </View>
  );
}
