import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { Order, OrderStatus } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';

const BAR_CLASSES: Record<OrderStatus, string> = {
  pending: 'bg-primary',
  accepted: 'bg-primary',
  on_the_way: 'bg-primary',
  delivered: 'bg-success',
  cancelled: 'bg-error',
  expired: 'bg-outline',
};

interface Step {
  status: OrderStatus;
  reachedAt: string | null;
}

function listSteps(order: Order): Step[] {
  const steps: Step[] = [
    { status: 'pending', reachedAt: order.createdAt },
    { status: 'accepted', reachedAt: order.acceptedAt },
    { status: 'on_the_way', reachedAt: order.pickedUpAt },
    { status: 'delivered', reachedAt: order.deliveredAt },
  ];
  if (order.status !== 'cancelled' && order.status !== 'expired') return steps;

  const reachedSteps = steps.filter(({ reachedAt }) => reachedAt);
  return [...reachedSteps, { status: order.status, reachedAt: order.endedAt }];
}

/** An order's steps with their times. A cancellation or an expiry replaces the remaining steps. */
export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  // On a narrow screen, equal widths would truncate the longest label.
  const stepClasses = useIsNarrowScreen() ? 'shrink grow' : 'flex-1';

  return (
    <View role="list" className="flex-row gap-1">
      {listSteps(order).map(({ status, reachedAt }) => {
        const barClass = reachedAt ? BAR_CLASSES[status] : 'bg-border';
        const label = t(`tracking.steps.${status}`);
        const time = reachedAt && formatTime(reachedAt);
        return (
          <View
            key={status}
            accessible
            role="listitem"
            aria-label={`${label}, ${time ?? t('tracking.stepNotReached')}`}
            className={stepClasses}
          >
            <View className={`mb-1.5 h-1.5 rounded-full ${barClass}`} />
            <Text
              variant="captionStrong"
              color={reachedAt ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
            <Text variant="caption" color="textMuted">
              {time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
