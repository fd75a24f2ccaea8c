import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { showToast } from '../../services/feedback';
import { OfferSheet } from './OfferSheet';
import { usePendingOffers } from './usePendingOffers';

/** Shows the oldest pending offer above whichever seller screen is open. */
export function OfferHost(): ReactNode {
  const [offer, ...laterOffers] = usePendingOffers();
  useUnansweredOfferToast();
  return offer && <OfferSheet key={offer.id} offer={offer} laterOfferCount={laterOffers.length} />;
}

function useUnansweredOfferToast(): void {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { socket } = useServices();

  useEffect(() => {
    function handleOrderUpdate({ status, acceptedAt, cancelledBy, subtotalCents }: Order): void {
      // The amount tells the ended offer from the next one, which is already in view.
      const amount = formatMoney(subtotalCents);
      if (status === 'expired') {
        showToast('info', t('offers.expired', { amount }));
      } else if (cancelledBy === 'buyer' && !acceptedAt) {
        showToast('info', t('offers.cancelled', { amount }));
      }
    }
    socket.on('order:update', handleOrderUpdate);
    return () => void socket.off('order:update', handleOrderUpdate);
  }, [socket, t, formatMoney]);
}
