import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QuickOrderSheet } from '../../features/checkout/QuickOrderSheet';
import { OfflineBanner } from '../../features/screen/OfflineBanner';
import { QueryContent } from '../../features/screen/QueryContent';
import type { OrderableSeller } from '../../features/sellerList/sellerBadges';
import { SellerCardsSkeleton } from '../../features/sellerList/SellerCardsSkeleton';
import { useAddresses, useSelectedAddress } from '../../hooks/queries/addresses';
import { FirstAddressPrompt } from './FirstAddressPrompt';
import { HomeHeader } from './HomeHeader';
import { NearbySellers } from './NearbySellers';

export function HomeScreen(): ReactNode {
  const addressesQuery = useAddresses();
  const address = useSelectedAddress();
  // The sheet keeps the seller as tapped, so a refresh of the list cannot change its price.
  const [selectedSeller, setSelectedSeller] = useState<OrderableSeller | null>(null);

  // The key resets the list and the map for another address. An open order stays outside it.
  if (address) {
    return (
      <>
        <NearbySellers key={address.id} address={address} onOrder={setSelectedSeller} />
        {selectedSeller && (
          <QuickOrderSheet
            seller={selectedSeller}
            initialLines={[{ item: selectedSeller.lowestGasItem, qty: 1 }]}
            onClose={() => setSelectedSeller(null)}
          />
        )}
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
