import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getSellerFirstName } from '../../features/tracking/orderTextValues';
import { useLatestPing } from '../../features/tracking/useLatestPing';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useFormatters } from '../../i18n/formatters';
import type { Order, OrderPing } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';
import { OverdueNotice } from './OverdueNotice';
import { PanelHeading } from './PanelHeading';
import { useDeliveryDelay } from './useDeliveryDelay';

const ARRIVAL_DISTANCE_KM = 0.1;

/** The heading of an active order. With the map, it is all that a ping re-renders. */
export function ArrivalEstimate({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatters();
  const isConnected = useIsConnected();
  const ping = useLatestPing(order);
  const { lastUpdateAtMs, isLocationDelayed, canCancel } = useDeliveryDelay(order, ping);
  const livePing = isConnected && !isLocationDelayed ? ping : undefined;
  const status = order.status === 'accepted' ? 'accepted' : 'on_the_way';
  const name = getSellerFirstName(t, order);
  const statusText = t(`tracking.${status}.message`, { name });
  useAnnouncement(statusText);
  useAnnouncement(isLocationDelayed ? t('tracking.delayed.title') : undefined);

  return (
    <>
      <PanelHeading
        title={getTitle(t, status, livePing)}
        message={joinDetails(statusText, ping && formatDistance(ping.distanceKm))}
        badge={livePing && <Badge label={t('tracking.live')} tone="success" icon="radio" />}
      />
      {canCancel && <OverdueNotice order={order} />}
      {isLocationDelayed && (
        <Notice
          tone="warning"
          icon="time"
          title={t('tracking.delayed.title')}
          message={t('tracking.delayed.message', { time: formatTime(lastUpdateAtMs) })}
        />
      )}
    </>
  );
}

/** An estimate from a stale position would mislead, so only a live ping gives one. */
function getTitle(t: TFunction, status: 'accepted' | 'on_the_way', livePing?: OrderPing): string {
  if (!livePing) return t(`tracking.${status}.title`);

  const isArriving = status === 'on_the_way' && livePing.distanceKm <= ARRIVAL_DISTANCE_KM;
  return isArriving
    ? t('tracking.arriving')
    : t(`tracking.${status}.estimate`, { minutes: livePing.etaMinutes });
}
