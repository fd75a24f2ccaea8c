import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { Notification, NotificationPage } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useServices } from '../useServices';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { OWN_SELLER_KEY } from './sellerProfile';

export const NOTIFICATIONS_KEY = ['notifications'];

function useNotificationPages<Data>(
  select: (data: InfiniteData<NotificationPage>) => Data,
): UseInfiniteQueryResult<Data> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/notifications', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
    select,
  });
}

export function useNotifications(): UseInfiniteQueryResult<Notification[]> {
  return useNotificationPages(flattenPages);
}

export function useUnreadCount(): number {
  return useNotificationPages(({ pages }) => pages[0]?.unreadCount).data ?? 0;
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (id) => api.POST('/notifications/{id}/read', { params: { path: { id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
    // Offline, the notification still opens and stays unread.
    meta: { handledCodes: ['NETWORK_ERROR'] },
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.POST('/notifications/read-all'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}

export function refreshAfterNotification(queryClient: QueryClient, { type }: Notification): void {
  void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });

  // An order's change has its own event. The other changes arrive only as a notification.
  const isAboutOrder = type === 'order_update' || type === 'new_order';
  if (!isAboutOrder) void queryClient.invalidateQueries({ queryKey: OWN_SELLER_KEY });
}
