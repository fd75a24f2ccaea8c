import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import {
  useAlternativeSellers,
  type AlternativeSeller,
} from '../../hooks/queries/alternativeSellers';
import type { NearbySeller, Order } from '../../services/api/schema';
import type { Coordinates } from '../../utils/geo';
import { MissingItemsNotice } from '../checkout/MissingItemsNotice';
import { QuickOrderSheet } from '../checkout/QuickOrderSheet';
import { repeatOrder, type RepeatedOrder } from '../checkout/repeatOrder';
import { QueryPlaceholder } from '../screen/QueryContent';
import { SearchAgainButtons } from './SearchAgainButtons';
import { useRadiusKm } from './searchRadius';
import { SellerCard } from './SellerCard';
import { SellerCardsSkeleton } from './SellerCardsSkeleton';

interface Alternative extends RepeatedOrder {
  seller: NearbySeller;
}

/** The other free sellers near an order's address, for use inside a ScreenScroll. */
export function AlternativeSellers({ order }: { order: Order }): ReactNode {
  const address = order.addressSnapshot;
  return 'lat' in address && <FreeSellers order={order} position={address} />;
}

function FreeSellers({ order, position }: { order: Order; position: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const radiusKm = useRadiusKm();
  const query = useAlternativeSellers(order, position, radiusKm);
  const [selection, setSelection] = useState<Alternative | null>(null);
  if (!query.data) {
    return <QueryPlaceholder query={query} skeleton={<SellerCardsSkeleton cardCount={2} />} />;
  }

  const alternatives = listAlternatives(order, query.data);
  return (
    <>
      {alternatives.length > 0 ? (
        <SectionLabel label={t('sellers.alternatives.title')} className="mt-2" />
      ) : (
        <NoFreeSellers radiusKm={radiusKm} onRetry={query.refetch} />
      )}
      {alternatives.map((alternative) => (
        <SellerCard
          key={alternative.seller.id}
          seller={alternative.seller}
          listedSellers={alternatives.map(({ seller }) => seller)}
          onOrder={() => setSelection(alternative)}
        >
          <MissingItemsNotice items={alternative.missingItems} />
        </SellerCard>
      ))}
      {selection && (
        <QuickOrderSheet
          seller={selection.seller}
          initialLines={selection.lines}
          previousOrder={order}
          notice={<MissingItemsNotice items={selection.missingItems} />}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

/** The most complete first. Each card shows the order's main item instead of the cheapest gas. */
function listAlternatives(order: Order, sellers: AlternativeSeller[]): Alternative[] {
  return sellers
    .flatMap(({ catalog, ...seller }) => {
      const repeatedOrder = repeatOrder(order.items, catalog);
      if (!repeatedOrder) return [];
      return { ...repeatedOrder, seller: { ...seller, lowestGasItem: repeatedOrder.mainItem } };
    })
    .sort((a, b) => a.missingItems.length - b.missingItems.length);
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
