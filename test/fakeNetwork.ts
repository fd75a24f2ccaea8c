import { EventEmitter } from 'node:events';

const emitter = new EventEmitter();
let networkState = { isConnected: true };

/** Replaces expo-network. */
export const fakeNetwork = {
  getNetworkStateAsync: async () => networkState,
  addNetworkStateListener(listener) {
    emitter.on('change', listener);
    return { remove: () => emitter.off('change', listener) };
  },
};

export function setNetworkConnected(isConnected: boolean, { notifiesListeners = true } = {}) {
  networkState = { isConnected };
  if (notifiesListeners) emitter.emit('change', networkState);
}
