import { createEmitter } from '../../utils/emitter';
import type { MessageSubscriber, PushGateway, PushMessage } from '../types';

/** Delivers each of the server's messages once. There is no push vendor to send the token to. */
export function createPushGateway(onServerMessage: MessageSubscriber): PushGateway {
  const messages = createEmitter<PushMessage>();
  const deliveredIds = new Set<string>();
  let isRegistered = false;

  onServerMessage((message) => {
    if (!isRegistered || deliveredIds.has(message.id)) return;
    deliveredIds.add(message.id);
    messages.emit(message);
  });

  return {
    register(token) {
      isRegistered = token !== null;
      deliveredIds.clear();
    },
    onMessage: messages.subscribe,
  };
}
