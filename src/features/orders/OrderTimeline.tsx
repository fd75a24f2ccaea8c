import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { Order, OrderStatus } from '../../services/api/schema';

// A step with a long label gets a larger share of the width.
const STEP_STYLES: Record<OrderStatus, { barClass: string; flex: number }> = {
  pending: { barClass: 'bg-primary', flex: 1 },
  accepted: { barClass: 'bg-primary', flex: 1.15 },
  on_the_way: { barClass: 'bg-primary', flex: 1.4 },
  delivered: { barClass: 'bg-success', flex: 1.15 },
  cancelled: { barClass: 'bg-error', flex: 1.4 },
  expired: { barClass: 'bg-outline', flex: 1 },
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

  return (
    <View role="list" className="flex-row gap-1.5">
      {listSteps(order).map(({ status, reachedAt }) => {
        const { barClass, flex } = STEP_STYLES[status];
        const label = t(`tracking.steps.${status}`);
        const time = reachedAt && formatTime(reachedAt);
        return (
          <View
            key={status}
            accessible
            role="listitem"
            aria-label={`${label}, ${time ?? t('tracking.stepNotReached')}`}
            style={{ flex }}
          >
            <View className={`mb-1.5 h-1.5 rounded-full ${reachedAt ? barClass : 'bg-border'}`} />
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
