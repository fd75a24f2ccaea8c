import type { QueryClient } from '@tanstack/react-query';
import type { PlatformServices } from '../platform/types';
import { createApiClient, type ApiClient, type ConnectionOptions } from './api/client';
import { createQueryClient } from './queryClient';
import { createServerClock, type ServerClock } from './serverClock';
import { createSocket, type AppSocket } from './socket';

export interface Services {
  platform: PlatformServices;
  api: ApiClient;
  socket: AppSocket;
  queryClient: QueryClient;
  serverClock: ServerClock;
}

export function createServices(
  platform: PlatformServices,
  sessionAccess: Omit<ConnectionOptions, 'apiUrl'>,
): Services {
  const connectionOptions = { ...sessionAccess, apiUrl: platform.apiUrl };
  return {
    platform,
    api: createApiClient(connectionOptions),
    socket: createSocket(connectionOptions),
    queryClient: createQueryClient(),
    serverClock: createServerClock(),
  };
}
