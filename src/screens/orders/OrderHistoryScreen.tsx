import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/SectionLabel';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenList } from '../../features/screen/ScreenList';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useOpenOrders, useOrderHistory } from '../../hooks/queries/orders';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenTab } from '../../hooks/useOpenTab';
import { isOrderOpen } from '../../services/api/orderStatus';
import type { Order } from '../../services/api/schema';
import { OrderCard } from './OrderCard';
import { OrderCardsSkeleton } from './OrderCardsSkeleton';

export function OrderHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const historyQuery = useOrderHistory();
  const openQuery = useOpenOrders();
  const orders = useMemo(
    () => mergeOrders(openQuery.data ?? [], historyQuery.data ?? []),
    [openQuery.data, historyQuery.data],
  );

  function refreshOrders(): Promise<unknown> {
    return Promise.all([historyQuery.refetch(), openQuery.refetch()]);
  }

  return (
    <Screen title={t('orders.title')}>
      <QueryContent query={historyQuery} skeleton={<OrderCardsSkeleton />}>
        {() =>
          orders.length > 0 ? (
            <ScreenList
              data={orders}
              keyExtractor={({ id }) => id}
              renderRow={(order, index) => <OrderRow order={order} previous={orders[index - 1]} />}
              onRefresh={refreshOrders}
              paginatedQuery={historyQuery}
            />
          ) : (
            <ScreenScroll onRefresh={refreshOrders}>
              <NoOrders />
            </ScreenScroll>
          )
        }
      </QueryContent>
    </Screen>
  );
}

/** Open orders first, each group newest first. `openOrders` is polled, so its copy is preferred. */
function mergeOrders(openOrders: Order[], history: Order[]): Order[] {
  const openOrderIds = new Set(openOrders.map(({ id }) => id));
  const orders = [...openOrders]
    .reverse()
    .concat(history.filter(({ id }) => !openOrderIds.has(id)));
  return [...orders.filter(isOrderOpen), ...orders.filter((order) => !isOrderOpen(order))];
}

function OrderRow({ order, previous }: { order: Order; previous?: Order }): ReactNode {
  const { t } = useTranslation();
  const isOpen = isOrderOpen(order);
  // A list without open orders has one section, which needs no label.
  const hasSectionLabel = previous ? isOrderOpen(previous) !== isOpen : isOpen;

  return (
    <>
      {hasSectionLabel && (
        <SectionLabel
          label={t(isOpen ? 'orders.inProgress' : 'orders.earlier')}
          className={previous ? 'pt-2' : 'pt-0'}
        />
      )}
      <OrderCard order={order} />
    </>
  );
}

function NoOrders(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const audience = useCurrentUser().role === 'buyer' ? 'buyer' : 'seller';

  return (
    <EmptyState
      artwork="receipt"
      title={t('orders.empty.title')}
      message={t(`orders.empty.${audience}.message`)}
    >
      <Button
        label={t(`orders.empty.${audience}.action`)}
        onPress={() => openTab(audience === 'buyer' ? 'Home' : 'Today')}
      />
    </EmptyState>
  );
}
