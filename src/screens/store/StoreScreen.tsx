import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ArtworkName } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ScreenProps } from '../../config/routes';
import { getUnavailability } from '../../features/checkout/checkOrder';
import { OfflineBanner } from '../../features/screen/OfflineBanner';
import { QueryContent } from '../../features/screen/QueryContent';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useSellerDetail } from '../../hooks/queries/sellerDetail';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { SellerDetail } from '../../services/api/schema';
import { getFirstName } from '../../utils/names';
import { ProductGridSkeleton } from './ProductGrid';
import { StoreCatalog } from './StoreCatalog';
import { StoreHeader } from './StoreHeader';

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactNode {
  const { t } = useTranslation();
  const query = useSellerDetail(route.params.sellerId);
  const isNotFound = getUnavailability(query) === 'notFound';

  function renderCatalog(seller: SellerDetail): ReactNode {
    if (seller.catalog.length > 0)
      return <StoreCatalog seller={seller} onRefresh={query.refetch} />;
    return (
      <EmptyStore
        artwork="emptyCart"
        title={t('store.empty.title')}
        message={t('store.empty.message', { name: getFirstName(seller.name) })}
      />
    );
  }

  return (
    <View className="flex-1 bg-background">
      <StoreHeader seller={isNotFound ? undefined : query.data} isLoading={query.isLoading} />
      <OfflineBanner className="mx-4 mb-2 mt-1" />
      {isNotFound ? (
        <EmptyStore
          artwork="map"
          title={t('checkout.unavailable.notFound.title')}
          message={t('checkout.unavailable.notFound.message')}
        />
      ) : (
        <QueryContent query={query} skeleton={<ProductGridSkeleton />}>
          {renderCatalog}
        </QueryContent>
      )}
    </View>
  );
}

function EmptyStore(content: { artwork: ArtworkName; title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <ScreenScroll>
      <EmptyState {...content}>
        <Button label={t('checkout.seeOtherSellers')} onPress={() => openTab('Home')} />
      </EmptyState>
    </ScreenScroll>
  );
}
