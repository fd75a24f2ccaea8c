import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RowsSkeleton } from '../../components/Skeleton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// With this enabled, FlashList jumps when rows are prepended.
const KEEP_SCROLL_OFFSET = { disabled: true };

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  renderRow: (item: Item, index: number) => ReactNode;
  onRefresh: () => Promise<unknown>;
  /** Loads this query's next page at the end of the list. */
  paginatedQuery?: UseInfiniteQueryResult;
}

/** A screen's virtualised body. Rows get the screen's margins and gap; a list header gets none. */
export function ScreenList<Item>({
  renderRow,
  onRefresh,
  paginatedQuery,
  ...props
}: ScreenListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, props.progressViewOffset);

  function handleEndReached(): void {
    if (paginatedQuery?.hasNextPage) void paginatedQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      renderItem={({ item, index }) => (
        <View className="gap-3 px-4 pb-2 pt-1">{renderRow(item, index)}</View>
      )}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      ListFooterComponent={paginatedQuery && <NextPageStatus query={paginatedQuery} />}
      {...props}
    />
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="px-4 pt-1">
      {query.isFetchingNextPage && <RowsSkeleton rowCount={1} />}
      {query.isFetchNextPageError && !query.isFetching && (
        <Button label={t('common.tryAgain')} variant="outline" onPress={query.fetchNextPage} />
      )}
    </View>
  );
}
