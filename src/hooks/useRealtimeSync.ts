import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Notification, Order, OrderPing } from '../services/api/schema';
import { refreshAfterNotification } from './queries/notifications';
import { storeOrder, storeOrderPing } from './queries/orderCache';
import { useServices } from './useServices';

async function refetchAllQueries(queryClient: QueryClient): Promise<void> {
  // Invalidating restarts a fetch in flight only when its query already has data.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries();
}

/** Keeps the socket connected while mounted, and applies its events to the query cache. */
export function useRealtimeSync(): void {
  const services = useServices();

  useEffect(() => {
    const { socket, queryClient } = services;
    // Events that were emitted while the socket was disconnected are lost.
    const handleConnect = (): void => void refetchAllQueries(queryClient);
    const handleOrder = (order: Order): void => storeOrder(services, order);
    const handlePing = (ping: OrderPing): void => storeOrderPing(queryClient, ping);
    const handleNotification = (notification: Notification): void =>
      refreshAfterNotification(queryClient, notification);

    socket.on('connect', handleConnect);
    socket.on('offer:new', handleOrder);
    socket.on('order:update', handleOrder);
    socket.on('ping', handlePing);
    socket.on('notification:new', handleNotification);
    socket.connect();

    return () => {
      socket.disconnect();
      socket.off('connect', handleConnect);
      socket.off('offer:new', handleOrder);
      socket.off('order:update', handleOrder);
      socket.off('ping', handlePing);
      socket.off('notification:new', handleNotification);
    };
  }, [services]);
}
