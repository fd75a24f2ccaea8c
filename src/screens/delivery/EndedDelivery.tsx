import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { getCancelReasonText } from '../../features/orders/cancelTexts';
import { OrderTimeline } from '../../features/orders/OrderTimeline';
import { ProofPhoto } from '../../features/orders/ProofPhoto';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { StatusHero } from '../../features/tracking/StatusHero';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';

const ILLUSTRATIONS = {
  completed: { artwork: 'delivered', tone: 'success' },
  cancelled: { artwork: 'cancelled', tone: 'error' },
} as const;

export function EndedDelivery({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { formatMoney } = useFormatters();
  const outcome = order.status === 'delivered' ? 'completed' : 'cancelled';
  const cancelReason = getCancelReasonText(t, order, 'seller');

  return (
    <Screen>
      <ScreenScroll
        footer={
          <Button label={t('delivery.backToToday')} size="large" onPress={() => openTab('Today')} />
        }
      >
        <StatusHero
          {...ILLUSTRATIONS[outcome]}
          title={t(`delivery.${outcome}.title`)}
          message={t(`delivery.${outcome}.message`, { amount: formatMoney(order.subtotalCents) })}
        />
        {cancelReason !== null && <Notice tone="warning" message={cancelReason} />}
        <ProofPhoto order={order} />
        <Card>
          <OrderTimeline order={order} />
        </Card>
        <SupportLink />
      </ScreenScroll>
    </Screen>
  );
}
