import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArtworkName } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/SectionLabel';
import { RowsSkeleton } from '../../components/Skeleton';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenList } from '../../features/screen/ScreenList';
import { ScreenScroll } from '../../features/screen/ScreenScroll';

interface QueueScreenProps<Item> {
  /** Selects the texts under `reviewer` in i18n. */
  name: 'verifications' | 'unpaidBills';
  query: UseInfiniteQueryResult<Item[]>;
  emptyArtwork: ArtworkName;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
}

/** A reviewer's tab: the items that await a decision, oldest first. */
export function QueueScreen<Item>({
  name,
  query,
  emptyArtwork,
  getKey,
  renderCard,
}: QueueScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const total = `${query.data?.length}${query.hasNextPage ? '+' : ''}`;

  return (
    <Screen title={t(`reviewer.${name}.title`)}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={5} />}>
        {(items) =>
          items.length > 0 ? (
            <ScreenList
              data={items}
              keyExtractor={getKey}
              renderRow={renderCard}
              ListHeaderComponent={
                <SectionLabel
                  label={t(`reviewer.${name}.summary`, { total })}
                  className="px-4 pb-2"
                />
              }
              onRefresh={query.refetch}
              paginatedQuery={query}
            />
          ) : (
            <ScreenScroll onRefresh={query.refetch}>
              <EmptyState
                artwork={emptyArtwork}
                tone="success"
                title={t(`reviewer.${name}.emptyTitle`)}
                message={t(`reviewer.${name}.emptyMessage`)}
              >
                <Button
                  label={t('reviewer.refresh')}
                  variant="outline"
                  isLoading={query.isFetching}
                  onPress={query.refetch}
                />
              </EmptyState>
            </ScreenScroll>
          )
        }
      </QueryContent>
    </Screen>
  );
}
