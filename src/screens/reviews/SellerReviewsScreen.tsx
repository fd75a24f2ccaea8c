import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RowsSkeleton } from '../../components/Skeleton';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenList } from '../../features/screen/ScreenList';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useSellerReviews } from '../../hooks/queries/reviews';
import { useSellerDetail } from '../../hooks/queries/sellerDetail';
import { useFormatters } from '../../i18n/formatters';
import type { Review } from '../../services/api/schema';
import { RatingSummary } from './RatingSummary';

export function SellerReviewsScreen({
  navigation,
  route,
}: ScreenProps<'SellerReviews'>): ReactNode {
  const { t } = useTranslation();
  const { data: seller } = useSellerDetail(route.params.sellerId);
  const query = useSellerReviews(route.params.sellerId);

  return (
    <Screen title={t('sellers.reviews.title')}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={6} />}>
        {(reviews) =>
          reviews.length > 0 ? (
            <ScreenList
              role="group"
              aria-label={t('sellers.reviews.title')}
              // The rows have no controls, so a keyboard scrolls the list by focusing it.
              tabIndex={0}
              data={reviews}
              ListHeaderComponent={seller && <RatingSummary seller={seller} />}
              renderRow={(review) => <ReviewCard review={review} />}
              onRefresh={query.refetch}
              paginatedQuery={query}
            />
          ) : (
            <ScreenScroll onRefresh={query.refetch}>
              <EmptyState
                artwork="reviews"
                tone="warning"
                title={t('sellers.reviews.empty.title')}
                message={t('sellers.reviews.empty.message')}
              >
                <Button label={t('sellers.reviews.empty.action')} onPress={navigation.goBack} />
              </EmptyState>
            </ScreenScroll>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ReviewCard({ review }: { review: Review }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center justify-between">
        <Stars rating={review.stars} size={16} />
        <Text variant="caption" color="textMuted">
          {formatDate(review.createdAt, 'fullDate')}
        </Text>
      </View>
      {review.comment !== null && <Text>{review.comment}</Text>}
    </Card>
  );
}
