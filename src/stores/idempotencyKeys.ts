import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Order, PlaceOrderInput } from '../services/api/schema';
import { accountStorage } from './accountStorage';

// The key of a request that created no order is never released, so the oldest keys are dropped.
const MAX_KEY_COUNT = 10;

interface IdempotencyKeys {
  entries: { inputHash: string; key: string }[];
}

/** The keys of the orders that were sent and not confirmed. They outlive a checkout and a restart. */
export const idempotencyKeyStore = createStore<IdempotencyKeys>()(
  persist((): IdempotencyKeys => ({ entries: [] }), {
    name: 'idempotencyKeys',
    storage: createJSONStorage(() => accountStorage),
    skipHydration: true,
  }),
);

/** Returns the same key for an equal `input`, until that key is released. */
export function acquireIdempotencyKey(input: PlaceOrderInput): string {
  const { entries } = idempotencyKeyStore.getState();
  const inputHash = hashKey([input]);
  const storedEntry = entries.find((entry) => entry.inputHash === inputHash);
  if (storedEntry) return storedEntry.key;

  const key = randomUUID();
  idempotencyKeyStore.setState({ entries: [...entries, { inputHash, key }].slice(-MAX_KEY_COUNT) });
  return key;
}

/** After this, the input that created `order` places a new order. */
export function releaseIdempotencyKey(order: Order): void {
  const { entries } = idempotencyKeyStore.getState();
  const otherEntries = entries.filter(({ key }) => key !== order.idempotencyKey);
  if (otherEntries.length < entries.length) idempotencyKeyStore.setState({ entries: otherEntries });
}
