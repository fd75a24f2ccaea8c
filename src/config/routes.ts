import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** An address between the steps of adding or editing it. An unknown part is an empty string. */
export interface AddressDraft {
  street: string;
  number: string;
  complement: string;
  district: string;
  city: string;
  state: string;
  lat: number;
  lng: number;
}

type LocatedDraft = {
  draft: AddressDraft;
  /** What the draft's position locates. */
  precision: 'house' | 'street' | 'district' | 'city';
};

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
  SignIn: { email: string; rememberMe: boolean } | undefined;
  SignUp: { role: 'buyer' | 'seller'; name: string; phone: string; rememberMe: boolean };
  SignUpPrivacy: { role: 'buyer' | 'seller' };
  ForgotPassword: { email: string; rememberMe: boolean };
  ResetPassword: { email: string; rememberMe: boolean };

  // Every role
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Notifications: undefined;

  // Account
  Profile: undefined;
  SignInMethods: undefined;
  ChangePassword: undefined;
  GasSafety: undefined;
  Privacy: { role: 'buyer' | 'seller' | 'reviewer' };
  About: undefined;
  DeleteAccount: undefined;

  // Buyer: choosing a seller
  Store: { sellerId: string };
  SellerReviews: { sellerId: string };
  ReferralCode: { code: string } | undefined;

  // Buyer: addresses
  Addresses: undefined;
  AddressSearch: undefined;
  AddressCity: { searchText: string };
  AddressNumber: LocatedDraft;
  AddressPin: LocatedDraft;
  AddressForm: { draft: AddressDraft; addressId?: string };

  // Orders
  OrderDetail: { orderId: string };
  OrderTracking: { orderId: string };
  Rating: { orderId: string };
  Delivery: { orderId: string };
  DeliveryProof: { orderId: string };
  CancelDelivery: { orderId: string };

  // Seller: catalog
  CatalogItem: { catalogItemId?: string; category?: 'gas' | 'water' };

  // Verification
  Onboarding: undefined;
  VerificationStatus: undefined;
  VerificationReview: { sellerId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
