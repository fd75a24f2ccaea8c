import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import type { Order } from '../../services/api/schema';

/** The buyer's rating, or the invitation to give one. Renders nothing when there is neither. */
export function OrderRatingCard({ order: { id, rating, canRate } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (rating) {
    return (
      <Card className="gap-2 p-4">
        <View className="flex-row items-center justify-between">
          <SectionLabel label={t('orders.detail.yourRating')} />
          <Stars rating={rating.stars} size={20} />
        </View>
        {rating.comment !== null && <Text>{rating.comment}</Text>}
      </Card>
    );
  }
  if (!canRate) return null;

  return (
    <Card>
      <ListRow
        icon="star"
        tone="warning"
        title={t('orders.detail.ratePrompt')}
        trailing={
          <Button
            size="small"
            label={t('orders.detail.rate')}
            onPress={() => navigation.navigate('Rating', { orderId: id })}
          />
        }
      />
    </Card>
  );
}
