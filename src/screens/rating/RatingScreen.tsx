import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { OrderLoader } from '../../features/tracking/OrderLoader';
import { useRateOrder } from '../../hooks/queries/ratings';
import type { Order, RatingInput } from '../../services/api/schema';
import { playSuccessHaptic, showToast } from '../../services/feedback';
import { RatingForm } from './RatingForm';

export function RatingScreen({ route, navigation }: ScreenProps<'Rating'>): ReactNode {
  const { t } = useTranslation();
  const rateOrder = useRateOrder();
  // The rated order's event can arrive before the response, and must not replace the form.
  const isSubmitting = rateOrder.isPending || rateOrder.isSuccess;

  function submitRating(rating: RatingInput): void {
    rateOrder.mutate(rating, {
      onSuccess() {
        playSuccessHaptic();
        showToast('success', t('rating.sent'));
        navigation.popTo('Tabs');
      },
    });
  }

  return (
    <OrderLoader orderId={route.params.orderId}>
      {(order) =>
        order.canRate || isSubmitting ? (
          <Screen
            action={
              <TextButton label={t('rating.skip')} onPress={() => navigation.popTo('Tabs')} />
            }
          >
            <RatingForm order={order} isSubmitting={isSubmitting} onSubmit={submitRating} />
          </Screen>
        ) : (
          <RatingUnavailable order={order} onDone={navigation.goBack} />
        )
      }
    </OrderLoader>
  );
}

function RatingUnavailable({ order, onDone }: { order: Order; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { rating } = order;
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          artwork={rating ? 'delivered' : 'stopwatch'}
          title={rating ? t('rating.givenStars', { count: rating.stars }) : t('rating.unavailable')}
          message={t(rating ? 'errors.ALREADY_RATED' : 'errors.RATING_PERIOD_EXPIRED')}
        >
          <Button label={t('tracking.delivered.done')} variant="outline" onPress={onDone} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
