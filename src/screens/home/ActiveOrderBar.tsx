import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenOrders, useOrderPing } from '../../hooks/queries/orders';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';

/** Opens the buyer's open order, or the Orders tab when there are several. */
export function ActiveOrderBar(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: orders = [] } = useOpenOrders();
  const [firstOrder] = orders;
  if (!firstOrder) return null;
  if (orders.length === 1) return <SingleOrderBar order={firstOrder} />;

  return (
    <OrderBar
      title={t('home.activeOrder.several', { orderCount: orders.length })}
      subtitle={joinDetails(...orders.map(({ seller }) => getFirstName(seller.name)))}
      onPress={() => openTab('Orders')}
    />
  );
}

function SingleOrderBar({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const ping = useOrderPing(order.id);

  return (
    <OrderBar
      title={t('home.activeOrder.title', {
        context: order.status,
        name: getFirstName(order.seller.name),
      })}
      subtitle={joinDetails(
        ping && t('home.activeOrder.estimate', { minutes: ping.etaMinutes }),
        formatMoney(order.subtotalCents),
      )}
      onPress={() => navigation.navigate('OrderTracking', { orderId: order.id })}
    />
  );
}

interface OrderBarProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

function OrderBar({ title, subtitle, onPress }: OrderBarProps): ReactNode {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-2.5 rounded-card bg-primary px-3 py-2.5"
      style={shadows.floating}
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-white">
        <Artwork name="scooter" size={32} />
      </View>
      <View className="flex-1">
        <Text aria-live="polite" variant="bodyStrong" color="onPrimary" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="onPrimary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <Text variant="bodyStrong" color="onPrimary">
          {t('home.activeOrder.action')}
        </Text>
        <Icon name="chevron-forward" size={16} color="onPrimary" />
      </View>
    </Touchable>
  );
}
