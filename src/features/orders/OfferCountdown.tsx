import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useServerNow } from '../../hooks/useServerNow';
import type { Order } from '../../services/api/schema';

/** The time left to accept a pending order. Each tick re-renders only this ring. */
export function OfferCountdown({
  order,
}: {
  order: Pick<Order, 'createdAt' | 'expiresAt'>;
}): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServerNow(250);
  const expiresAtMs = Date.parse(order.expiresAt);
  const durationMs = expiresAtMs - Date.parse(order.createdAt);
  const remainingMs = Math.min(Math.max(expiresAtMs - nowMs, 0), durationMs);
  const seconds = Math.ceil(remainingMs / 1000);

  return (
    <View accessible role="timer" aria-label={t('common.secondsLeft', { seconds })}>
      <ProgressRing fraction={remainingMs / durationMs}>
        <Text variant="amount" maxFontSizeMultiplier={1.2}>
          {seconds}s
        </Text>
      </ProgressRing>
    </View>
  );
}
