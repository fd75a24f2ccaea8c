import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryPlaceholder } from '../../features/screen/QueryContent';
import { SearchAgainButtons } from '../../features/sellerList/SearchAgainButtons';
import { isSellerOrderable } from '../../features/sellerList/sellerBadges';
import { SellerCardsSkeleton } from '../../features/sellerList/SellerCardsSkeleton';
import { useIsSmallScreen } from '../../theme/screenSize';
import { ListToolbar } from './ListToolbar';
import type { SellerSearch } from './useSellerSearch';

interface SearchProps {
  search: SellerSearch;
}

/** The toolbar above the cards, or the state that replaces them. */
export function SearchSummary({ search }: SearchProps): ReactNode {
  const { query, sellers } = search;
  const hasSellers = sellers.length > 0;

  return (
    <View className="gap-1 px-4">
      {(hasSellers || query.isLoading) && <ListToolbar search={search} />}
      {!query.data && (
        <QueryPlaceholder query={query} skeleton={<SellerCardsSkeleton cardCount={3} />} />
      )}
      {query.data && !hasSellers && <NoSellers search={search} />}
      {hasSellers && !sellers.some(isSellerOrderable) && <NoOrderableSellers search={search} />}
    </View>
  );
}

function NoSellers({ search: { radiusKm, refreshSellers } }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsSmallScreen();
  return (
    <EmptyState
      artwork="scooter"
      size={isCompact ? 72 : undefined}
      title={t('home.empty.title')}
      message={t('home.empty.message', { radiusKm })}
    >
      <SearchAgainButtons size={isCompact ? 'small' : 'medium'} onRetry={refreshSellers} />
    </EmptyState>
  );
}

function getUnavailabilityReason({
  sellers,
  sizeLabel,
}: SellerSearch): 'allBusy' | 'noGas' | 'noGasOfSize' {
  if (sellers.every(({ isBusy }) => isBusy)) return 'allBusy';
  return sizeLabel === null ? 'noGas' : 'noGasOfSize';
}

function NoOrderableSellers({ search }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const reason = getUnavailabilityReason(search);
  return (
    <View className="pb-2">
      <Notice
        tone="warning"
        icon="time"
        title={t(`home.unavailable.${reason}`, { size: search.sizeLabel })}
        message={t('home.unavailable.message')}
      >
        <SearchAgainButtons size="small" onRetry={search.refreshSellers} />
      </Notice>
    </View>
  );
}
