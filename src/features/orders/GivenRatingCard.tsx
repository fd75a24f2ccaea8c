import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import type { Order } from '../../services/api/schema';

/** Renders nothing for an unrated order. */
export function GivenRatingCard({ rating }: Pick<Order, 'rating'>): ReactNode {
  const { t } = useTranslation();
  if (!rating) return null;

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center justify-between">
        <SectionLabel label={t('rating.yourRating')} />
        <Stars rating={rating.stars} size={20} />
      </View>
      {rating.comment !== null && <Text>{rating.comment}</Text>}
    </Card>
  );
}
