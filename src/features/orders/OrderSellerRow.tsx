import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { RatingLine } from '../../components/RatingLine';
import { SellerName } from '../../components/SellerName';
import type { OrderSeller } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';
import { ContactButtons } from './ContactButtons';

export function OrderSellerRow({ seller }: { seller: OrderSeller }): ReactNode {
  const { t } = useTranslation();
  const vehicle = joinDetails(t(`common.vehicles.${seller.vehicle}`), seller.vehiclePlate);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={seller.name} />
      <View className="flex-1">
        <SellerName name={seller.name} />
        <RatingLine seller={seller} details={vehicle} isCountHidden />
      </View>
      <ContactButtons phone={seller.phone} />
    </View>
  );
}
