import { getFormatters } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import type { MessageSubscriber, PushMessage } from '../platform/types';
import { createEmitter } from '../utils/emitter';
import { joinDetails } from '../utils/text';
import type { Order } from './api/schema';
import type { LocationReporter } from './locationReporter';
import type { AppSocket } from './socket';

export function getOfferMessageId(orderId: string): string {
  return `offer-${orderId}`;
}

function buildOfferMessage(offer: Order): PushMessage {
  const { formatMoney, formatDistance } = getFormatters();
  return {
    id: getOfferMessageId(offer.id),
    type: 'new_order',
    refId: offer.id,
    title: i18n.t('offers.titleWithAmount', { amount: formatMoney(offer.subtotalCents) }),
    body: joinDetails(
      formatDistance(offer.distanceKm),
      offer.addressSnapshot.district,
      i18n.t(`common.paymentMethods.${offer.paymentMethod}`),
    ),
  };
}

/** Merges the socket's events with the pings' responses, so one offer can be reported repeatedly. */
export function createServerMessageSubscriber(
  socket: AppSocket,
  locationReporter: LocationReporter,
): MessageSubscriber {
  const messages = createEmitter<PushMessage>();
  const emitOffer = (offer: Order): void => messages.emit(buildOfferMessage(offer));

  locationReporter.onPingResponse(({ pendingOffers }) => pendingOffers.forEach(emitOffer));
  socket.on('offer:new', emitOffer);
  socket.on('notification:new', ({ id, type, kind, refId, title, body }) => {
    // `offer:new` reports the same event, with the distance and district.
    if (kind !== 'new_offer') messages.emit({ id, type, refId, title, body });
  });
  return messages.subscribe;
}
