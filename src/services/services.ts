import type { QueryClient } from '@tanstack/react-query';
import type { PlatformServices, PushGateway } from '../platform/types';
import { createApiClient, type ApiClient, type ConnectionOptions } from './api/client';
import { createLocationReporter, type LocationReporter } from './locationReporter';
import { createQueryClient } from './queryClient';
import { createServerClock, type ServerClock } from './serverClock';
import { createServerMessageSubscriber } from './serverMessages';
import { createSocket, type AppSocket } from './socket';

export interface Services {
  platform: PlatformServices;
  api: ApiClient;
  socket: AppSocket;
  queryClient: QueryClient;
  serverClock: ServerClock;
  locationReporter: LocationReporter;
  pushGateway: PushGateway;
}

export function createServices(
  platform: PlatformServices,
  sessionAccess: Omit<ConnectionOptions, 'apiUrl'>,
): Services {
  const connectionOptions = { ...sessionAccess, apiUrl: platform.apiUrl };
  const api = createApiClient(connectionOptions);
  const socket = createSocket(connectionOptions);
  const locationReporter = createLocationReporter(platform.location, api, socket);
  const onServerMessage = createServerMessageSubscriber(socket, locationReporter);

  return {
    platform,
    api,
    socket,
    locationReporter,
    pushGateway: platform.createPushGateway(onServerMessage),
    queryClient: createQueryClient(),
    serverClock: createServerClock(),
  };
}
