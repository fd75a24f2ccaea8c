import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { useDaySummary } from '../../hooks/queries/sales';
import { useFormatters } from '../../i18n/formatters';
import type { SellerProfile } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { RetryCard } from './RetryCard';

export function DaySummaryCard({ profile }: { profile: SellerProfile }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRating } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { data: summary, isLoading, refetch } = useDaySummary();

  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-44 rounded-card" />
      </Skeleton>
    );
  }
  if (!summary) return <RetryCard message={t('dashboard.summary.loadFailed')} onRetry={refetch} />;

  const rating = profile.ratingCount > 0 ? formatRating(profile.ratingAvg) : t('common.unrated');
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center">
        <View className="flex-1">
          <SectionLabel label={t('dashboard.summary.title')} />
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(summary.grossCents)}
          </Text>
        </View>
        {!isNarrowScreen && <Artwork name="scooter" size={72} />}
      </View>
      <View className="flex-row gap-2">
        <StatTile
          value={String(summary.deliveredOrders)}
          label={t('dashboard.summary.deliveries')}
        />
        <StatTile value={String(summary.unitsSold)} label={t('dashboard.summary.units')} />
        <StatTile value={rating} label={t('dashboard.summary.rating')} />
      </View>
    </Card>
  );
}
