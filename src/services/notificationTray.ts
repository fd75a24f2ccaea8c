import { isAppInForeground } from './appState';
import { getOfferMessageId } from './serverMessages';
import type { Services } from './services';

/** Raises a notification for each message in the background, and removes an ended offer's. */
export function connectNotificationTray({
  platform: { notifications },
  pushGateway,
  socket,
  locationReporter,
}: Services): void {
  function dismissOffer(orderId: string): void {
    void notifications.dismissNotification(getOfferMessageId(orderId));
  }

  pushGateway.onMessage((message) => {
    if (!isAppInForeground()) void notifications.showNotification(message);
  });
  socket.on('order:update', ({ id, status }) => {
    if (status !== 'pending') dismissOffer(id);
  });

  // A response can predate an offer that the socket has already delivered, so an absent offer has
  // ended only if the previous response listed it.
  let previousOfferIds: string[] = [];
  locationReporter.onPingResponse(({ pendingOffers }) => {
    const offerIds = pendingOffers.map(({ id }) => id);
    previousOfferIds.filter((id) => !offerIds.includes(id)).forEach(dismissOffer);
    previousOfferIds = offerIds;
  });
}
