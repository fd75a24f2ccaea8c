import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import {
  calculateDeliveryMinutes,
  getSellerFirstName,
} from '../../features/tracking/orderTextValues';
import { StatusHero } from '../../features/tracking/StatusHero';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useFormatters } from '../../i18n/formatters';
import type { Order, RatingInput } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';
import { StarPicker } from './StarPicker';

const MAX_COMMENT_LENGTH = 300;

interface RatingFormProps {
  order: Order;
  isSubmitting: boolean;
  onSubmit: (rating: RatingInput) => void;
}

export function RatingForm({ order, isSubmitting, onSubmit }: RatingFormProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { control, setValue } = useForm({ defaultValues: { stars: 0, comment: '' } });
  const [stars, comment] = useWatch({ control, name: ['stars', 'comment'] });

  return (
    <ScreenScroll
      footer={
        <Button
          label={t('rating.send')}
          isDisabled={stars === 0 || !isConnected}
          isLoading={isSubmitting}
          onPress={() => onSubmit({ orderId: order.id, stars, comment })}
        />
      }
    >
      <RatingHero order={order} />
      <StarPicker stars={stars} onChange={(value) => setValue('stars', value)} />
      <View className="gap-1.5 pt-2">
        <FormField
          control={control}
          name="comment"
          label={t('rating.comment')}
          placeholder={t('rating.commentPlaceholder')}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
        />
        <View className="flex-row gap-3">
          <Text variant="caption" color="textMuted" className="flex-1">
            {t('rating.commentIsPublic')}
          </Text>
          <Text variant="caption" color="textMuted">
            {comment.length}/{MAX_COMMENT_LENGTH}
          </Text>
        </View>
      </View>
      <DiscardGuard hasChanges={comment.trim() !== ''} />
    </ScreenScroll>
  );
}

function RatingHero({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const duration = t('rating.deliveryDuration', { minutes: calculateDeliveryMinutes(order) });
  return (
    <StatusHero
      artwork="scooter"
      size={156}
      title={t('rating.title', { name: getSellerFirstName(t, order) })}
      message={joinDetails(duration, formatDateTime(order.deliveredAt))}
    />
  );
}
