import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { RatingLine } from '../../components/RatingLine';
import { SellerName } from '../../components/SellerName';
import { Text } from '../../components/Text';
import { isOrderActive } from '../../services/api/orderStatus';
import type { Order } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { joinDetails } from '../../utils/text';
import { ContactButtons } from './ContactButtons';

/** The vehicle and plate identify an arriving seller, so only an active order shows them. */
export function SellerRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { seller } = order;
  const name = seller.name || t('common.deletedAccount');
  const vehicle = seller.vehicle !== 'other' && t(`common.vehicles.${seller.vehicle}`);
  const vehicleDetails = joinDetails(vehicle, seller.vehiclePlate);

  return (
    <PartyRow name={name} phone={seller.phone}>
      <SellerName name={name} />
      {isOrderActive(order) ? (
        <RatingLine seller={seller} details={vehicleDetails} isCountHidden />
      ) : (
        <RatingLine seller={seller} />
      )}
    </PartyRow>
  );
}

export function BuyerRow({ buyer }: Pick<Order, 'buyer'>): ReactNode {
  if (!buyer) return null;
  return (
    <PartyRow name={buyer.name} phone={buyer.phone}>
      <Text variant="subtitle" numberOfLines={2}>
        {buyer.name}
      </Text>
    </PartyRow>
  );
}

interface PartyRowProps {
  name: string;
  phone: string | null;
  children: ReactNode;
}

function PartyRow({ name, phone, children }: PartyRowProps): ReactNode {
  const hasRoomForAvatar = !useIsNarrowScreen() || !phone;
  return (
    <View className="flex-row items-center gap-3">
      {hasRoomForAvatar && <Avatar name={name} />}
      <View className="flex-1">{children}</View>
      <ContactButtons phone={phone} />
    </View>
  );
}
