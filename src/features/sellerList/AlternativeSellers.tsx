import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useNearbySellers } from '../../hooks/queries/nearbySellers';
import type { Order } from '../../services/api/schema';
import type { Coordinates } from '../../utils/geo';
import { QueryPlaceholder } from '../screen/QueryContent';
import { SearchAgainButtons } from './SearchAgainButtons';
import { useRadiusKm } from './searchRadius';
import { SellerCard } from './SellerCard';
import { SellerCardsSkeleton } from './SellerCardsSkeleton';
import { useQuickOrder } from './useQuickOrder';

const MAX_SELLER_COUNT = 5;

/** The other free sellers near an order's address, for use inside a ScreenScroll. */
export function AlternativeSellers({ order }: { order: Order }): ReactNode {
  const address = order.addressSnapshot;
  return 'lat' in address && <FreeSellers order={order} position={address} />;
}

function FreeSellers({ order, position }: { order: Order; position: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const radiusKm = useRadiusKm();
  const sizeLabel = order.items.find(({ category }) => category === 'gas')?.sizeLabel ?? null;
  const query = useNearbySellers({ position, radiusKm, sizeLabel });
  const { openQuickOrder, quickOrderSheet } = useQuickOrder(order);
  if (!query.data) {
    return <QueryPlaceholder query={query} skeleton={<SellerCardsSkeleton cardCount={2} />} />;
  }

  const isGasRequired = sizeLabel !== null;
  const sellers = query.data
    .filter(({ id, isBusy }) => id !== order.sellerId && !isBusy)
    .filter(({ lowestGasItem }) => lowestGasItem !== null || !isGasRequired)
    .slice(0, MAX_SELLER_COUNT);

  return (
    <>
      {sellers.length > 0 ? (
        <SectionLabel label={t('sellers.alternatives.title')} />
      ) : (
        <NoFreeSellers radiusKm={radiusKm} onRetry={query.refetch} />
      )}
      {sellers.map((seller) => (
        <SellerCard
          key={seller.id}
          seller={seller}
          listedSellers={sellers}
          sizeLabel={sizeLabel}
          onOrder={openQuickOrder}
        />
      ))}
      {quickOrderSheet}
    </>
  );
}

interface NoFreeSellersProps {
  radiusKm: number;
  onRetry: () => Promise<unknown>;
}

function NoFreeSellers({ radiusKm, onRetry }: NoFreeSellersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="search"
        tone="primary"
        title={t('sellers.alternatives.emptyTitle')}
        subtitle={t('sellers.alternatives.emptyMessage', { radiusKm })}
      />
      <SearchAgainButtons size="small" onRetry={onRetry} />
    </Card>
  );
}
