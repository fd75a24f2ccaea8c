import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { RatingLine } from '../../components/RatingLine';
import { SellerName } from '../../components/SellerName';
import { ContactButtons } from '../../features/orders/ContactButtons';
import type { OrderSeller } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';

export function SellerRow({ seller }: { seller: OrderSeller }): ReactNode {
  const { t } = useTranslation();
  const name = seller.name || t('common.deletedAccount');
  const vehicle = seller.vehicle !== 'other' && t(`common.vehicles.${seller.vehicle}`);

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <SellerName name={name} />
        <RatingLine
          seller={seller}
          details={joinDetails(vehicle, seller.vehiclePlate)}
          isCountHidden
        />
      </View>
      <ContactButtons phone={seller.phone} />
    </View>
  );
}
