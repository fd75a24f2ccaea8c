import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { ScreenList } from '../../features/screen/ScreenList';
import type { OrderableSeller } from '../../features/sellerList/sellerBadges';
import { SellerCard } from '../../features/sellerList/SellerCard';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { Address, NearbySeller } from '../../services/api/schema';
import { FloatingBars } from './FloatingBars';
import { CollapsingHomeHeader, HEADER_OVERLAP } from './HomeHeader';
import { SearchArea } from './SearchArea';
import { SearchSummary } from './SearchSummary';
import { useSellerSearch } from './useSellerSearch';

interface NearbySellersProps {
  address: Address;
  onOrder: (seller: OrderableSeller) => void;
}

export function NearbySellers({ address, onOrder }: NearbySellersProps): ReactNode {
  const { t } = useTranslation();
  const search = useSellerSearch(address);
  const listRef = useRef<FlashListRef<NearbySeller>>(null);
  const scrollY = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const bottomInset = useBottomInset();
  const [barsHeight, setBarsHeight] = useState(0);
  const [highlightedSellerId, setHighlightedSellerId] = useState<string>();

  function revealSeller(seller: NearbySeller): void {
    setHighlightedSellerId(seller.id);
    listRef.current?.scrollToItem({ item: seller, viewPosition: 0.5, animated: !isMotionReduced });
  }

  return (
    <View className="flex-1 bg-background" onTouchStart={() => setHighlightedSellerId(undefined)}>
      <CollapsingHomeHeader scrollY={scrollY} />
      <ScreenList
        {...search.gestureHandlers}
        ref={listRef}
        role="group"
        aria-label={t('home.listLabel')}
        data={search.sellers}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <SearchArea search={search} onSellerPress={revealSeller} />
            <SearchSummary search={search} />
          </>
        }
        renderRow={(seller) => (
          <SellerCard
            seller={seller}
            listedSellers={search.sellers}
            sizeLabel={search.sizeLabel}
            isHighlighted={seller.id === highlightedSellerId}
            onOrder={onOrder}
          />
        )}
        contentContainerStyle={{ paddingBottom: bottomInset + barsHeight }}
        progressViewOffset={HEADER_OVERLAP}
        scrollEventThrottle={16}
        onScroll={(event) => scrollY.set(event.nativeEvent.contentOffset.y)}
        onRefresh={search.refreshSellers}
      />
      <FloatingBars query={search.query} onHeightChange={setBarsHeight} />
    </View>
  );
}
