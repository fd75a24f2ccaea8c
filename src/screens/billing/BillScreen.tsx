import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsSkeleton, SkeletonBlock } from '../../components/Skeleton';
import type { TabScreenProps } from '../../config/routes';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenList } from '../../features/screen/ScreenList';
import { useBills } from '../../hooks/queries/bills';
import { BillListItem } from './BillListItem';
import { BillSheet } from './BillSheet';

/** The `billId` param is the open sheet's state, so a notification opens a bill as a tap does. */
export function BillScreen({ navigation, route }: TabScreenProps<'Bill'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const selectedBillId = isFocused ? route.params?.billId : undefined;
  const query = useBills({ isPolling: selectedBillId !== undefined });
  const selectedBill = query.data?.find(
    ({ id, status }) => id === selectedBillId && status !== 'open',
  );

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isSelectedBillMissing = selectedBillId !== undefined && !selectedBill;
  useEffect(() => {
    if (isSelectedBillMissing && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isSelectedBillMissing, hasNextPage, isFetching, isError, fetchNextPage]);

  function selectBill(billId: string | undefined): void {
    navigation.setParams({ billId });
  }

  return (
    <Screen title={t('billing.title')}>
      <QueryContent query={query} skeleton={<BillsSkeleton />}>
        {(bills) => (
          <ScreenList
            data={bills}
            keyExtractor={({ id }) => id}
            getItemType={({ status }) => status}
            renderRow={(bill) => <BillListItem bill={bill} bills={bills} onOpen={selectBill} />}
            onRefresh={query.refetch}
            paginatedQuery={query}
          />
        )}
      </QueryContent>
      {selectedBill && <BillSheet bill={selectedBill} onClose={() => selectBill(undefined)} />}
    </Screen>
  );
}

function BillsSkeleton(): ReactNode {
  return (
    <RowsSkeleton rowCount={3}>
      <SkeletonBlock className="h-48 rounded-sheet" />
    </RowsSkeleton>
  );
}
