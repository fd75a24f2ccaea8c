import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { RatingLine } from '../../components/RatingLine';
import { SellerName } from '../../components/SellerName';
import { ContactButtons } from '../../features/orders/ContactButtons';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { isOrderActive } from '../../services/api/orderStatus';
import type { Order, OrderSeller } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';

export function SellerRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { seller } = order;
  const name = seller.name || t('common.deletedAccount');

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <SellerName name={name} />
        {isOrderActive(order) ? <VehicleLine seller={seller} /> : <RatingLine seller={seller} />}
      </View>
      <ContactButtons phone={seller.phone} />
    </View>
  );
}

/** The rating, with what identifies the seller at the door. A narrow screen prefers the plate. */
function VehicleLine({ seller }: { seller: OrderSeller }): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { vehicle, vehiclePlate } = seller;
  const isVehicleShown = vehicle !== 'other' && !(isNarrowScreen && vehiclePlate);
  const details = joinDetails(isVehicleShown && t(`common.vehicles.${vehicle}`), vehiclePlate);
  return <RatingLine seller={seller} details={details} isCountHidden />;
}
