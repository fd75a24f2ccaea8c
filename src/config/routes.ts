import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The tabs of every role. Each role's navigator registers its own. */
export type TabParamList = {
  Home: undefined;
  Cart: undefined;
  Today: undefined;
  Catalog: undefined;
  Bill: { billId?: string } | undefined;
  Verifications: undefined;
  UnpaidBills: undefined;
  Orders: undefined;
  Account: undefined;
};

/** The stack screens of every role. Each role's navigator registers its own. */
export type StackParamList = {
  // Signed out
  SignIn: undefined;

  // Every role
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Notifications: undefined;

  // Buyer: choosing a seller
  Store: { sellerId: string };
  SellerReviews: { sellerId: string };

  // Buyer: addresses
  Addresses: undefined;
  AddressSearch: undefined;

  // Orders
  OrderDetail: { orderId: string };
  OrderTracking: { orderId: string };
  Rating: { orderId: string };
  Delivery: { orderId: string };

  // Seller: catalog
  CatalogItem: { catalogItemId?: string };

  // Verification
  VerificationStatus: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
