import type { ReactNode } from 'react';
import { useOrderHistorySync } from '../hooks/queries/orders';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AddressCityScreen } from '../screens/addresses/AddressCityScreen';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { AddressFormScreen } from '../screens/addresses/AddressFormScreen';
import { AddressNumberScreen } from '../screens/addresses/AddressNumberScreen';
import { AddressPinScreen } from '../screens/addresses/AddressPinScreen';
import { AddressSearchScreen } from '../screens/addresses/AddressSearchScreen';
import { CartScreen } from '../screens/cart/CartScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrderHistoryScreen } from '../screens/orders/OrderHistoryScreen';
import { RatingScreen } from '../screens/rating/RatingScreen';
import { ReferralCodeScreen } from '../screens/referral/ReferralCodeScreen';
import { SellerReviewsScreen } from '../screens/reviews/SellerReviewsScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { OrderTrackingScreen } from '../screens/tracking/OrderTrackingScreen';
import { useCartUnitCount } from '../stores/cart';
import { commonScreens } from './commonScreens';
import { SCREEN_OPTIONS, Stack, Tab } from './navigators';
import { renderTabBar } from './TabBar';

export function BuyerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={BuyerTabs} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
      <Stack.Screen name="AddressCity" component={AddressCityScreen} />
      <Stack.Screen name="AddressNumber" component={AddressNumberScreen} />
      <Stack.Screen name="AddressPin" component={AddressPinScreen} />
      <Stack.Screen name="AddressForm" component={AddressFormScreen} />
      <Stack.Screen name="SellerReviews" component={SellerReviewsScreen} />
      <Stack.Screen name="ReferralCode" component={ReferralCodeScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="OrderTracking" component={OrderTrackingScreen} />
      <Stack.Screen name="Rating" component={RatingScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}

function BuyerTabs(): ReactNode {
  useOrderHistorySync();
  const cartUnitCount = useCartUnitCount();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Orders" component={OrderHistoryScreen} />
      <Tab.Screen name="Cart" component={CartScreen} options={{ tabBarBadge: cartUnitCount }} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
