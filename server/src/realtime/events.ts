import { z } from 'zod';
import { notificationSchema } from '../modules/notifications/schemas.js';
import { orderPingSchema, orderSchema } from '../modules/orders/schemas.js';

/** The payload of each event that the server emits, by event name. */
export const serverEventsSchema = z
  .object({
    'offer:new': orderSchema,
    'order:update': orderSchema,
    ping: orderPingSchema,
    'notification:new': notificationSchema,
  })
  .meta({ id: 'ServerEvents' });

type ServerEvents = z.input<typeof serverEventsSchema>;

/** Reaches a user's sockets on every instance. Events can arrive in any order. */
export interface Realtime {
  emitToUser<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    payload: ServerEvents[Event],
  ): void;
  disconnectSessions(sessionIds: string[]): void;
  /** Resolves when every event emitted so far has been sent. */
  flushEvents(): Promise<void>;
  /** The session of each socket that is connected to this instance. */
  listLocalSessionIds(): string[];
}
