import type { ReactNode } from 'react';
import { OfferHost } from '../features/offers/OfferHost';
import { useOrderHistorySync } from '../hooks/queries/orders';
import { useProofUploader } from '../hooks/queries/unsentProof';
import { useLocationReporting } from '../hooks/useLocationReporting';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BillScreen } from '../screens/billing/BillScreen';
import { CatalogItemScreen } from '../screens/catalog/CatalogItemScreen';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { CancelDeliveryScreen } from '../screens/delivery/CancelDeliveryScreen';
import { DeliveryProofScreen } from '../screens/delivery/DeliveryProofScreen';
import { DeliveryScreen } from '../screens/delivery/DeliveryScreen';
import { useDeliveryRestore } from '../screens/delivery/useDeliveryRestore';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useOnboardingRedirect } from '../screens/onboarding/useOnboardingRedirect';
import { VerificationStatusScreen } from '../screens/onboarding/VerificationStatusScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrderHistoryScreen } from '../screens/orders/OrderHistoryScreen';
import { commonScreens } from './commonScreens';
import { SCREEN_OPTIONS, Stack, Tab } from './navigators';
import { renderTabBar } from './TabBar';

export function SellerNavigator(): ReactNode {
  useProofUploader();
  useLocationReporting();
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={SellerTabs} />
        <Stack.Screen name="CatalogItem" component={CatalogItemScreen} />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        <Stack.Screen name="Delivery" component={DeliveryScreen} />
        <Stack.Screen name="DeliveryProof" component={DeliveryProofScreen} />
        <Stack.Screen name="CancelDelivery" component={CancelDeliveryScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="VerificationStatus" component={VerificationStatusScreen} />
        {commonScreens}
      </Stack.Navigator>
      <OfferHost />
    </>
  );
}

function SellerTabs(): ReactNode {
  useOrderHistorySync();
  useOnboardingRedirect();
  useDeliveryRestore();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Today" component={DashboardScreen} />
      <Tab.Screen name="Orders" component={OrderHistoryScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Bill" component={BillScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
