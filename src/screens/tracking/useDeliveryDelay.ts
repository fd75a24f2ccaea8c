import { useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Order, OrderPing } from '../../services/api/schema';

const LOCATION_DELAY_MS = 30_000;
// After either timeout the server lets the buyer cancel an active order.
const PING_TIMEOUT_MS = 10 * 60_000;
const DELIVERY_TIMEOUT_MS = 45 * 60_000;

interface DeliveryDelay {
  lastUpdateAtMs: number;
  isLocationDelayed: boolean;
  canCancel: boolean;
}

export function useDeliveryDelay(order: Order, ping: OrderPing | undefined): DeliveryDelay {
  const acceptedAtMs = Date.parse(order.acceptedAt ?? order.createdAt);
  const lastUpdateAtMs = ping ? Date.parse(ping.at) : acceptedAtMs;
  const isLocationDelayed = useHasPassed(lastUpdateAtMs + LOCATION_DELAY_MS);
  const canCancel = useHasPassed(
    Math.min(lastUpdateAtMs + PING_TIMEOUT_MS, acceptedAtMs + DELIVERY_TIMEOUT_MS),
  );
  return { lastUpdateAtMs, isLocationDelayed, canCancel };
}

/** Compares with the server's time each second, and re-renders only when the result changes. */
function useHasPassed(deadlineMs: number): boolean {
  const { serverClock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => serverClock.getNowMs() >= deadlineMs);
}

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}
