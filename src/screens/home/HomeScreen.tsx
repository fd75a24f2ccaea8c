import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '../../features/screen/OfflineBanner';
import { QueryContent } from '../../features/screen/QueryContent';
import { SellerCardsSkeleton } from '../../features/sellerList/SellerCardsSkeleton';
import { useQuickOrder } from '../../features/sellerList/useQuickOrder';
import { useAddresses, useSelectedAddress } from '../../hooks/queries/addresses';
import { FirstAddressPrompt } from './FirstAddressPrompt';
import { HomeHeader } from './HomeHeader';
import { NearbySellers } from './NearbySellers';

export function HomeScreen(): ReactNode {
  const addressesQuery = useAddresses();
  const address = useSelectedAddress();
  const { openQuickOrder, quickOrderSheet } = useQuickOrder();

  // The key resets the list and the map for another address. An open order stays outside it.
  if (address) {
    return (
      <>
        <NearbySellers key={address.id} address={address} onOrder={openQuickOrder} />
        {quickOrderSheet}
      </>
    );
  }

  return (
    <View className="flex-1 gap-3 bg-background">
      <HomeHeader />
      <OfflineBanner className="mx-4" />
      <QueryContent query={addressesQuery} skeleton={<SellerCardsSkeleton cardCount={4} />}>
        {() => <FirstAddressPrompt />}
      </QueryContent>
    </View>
  );
}
