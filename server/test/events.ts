import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { notifyUsers } from '../src/modules/notifications/notifyUsers.js';
import { connectSocket, recordEvents } from './sockets.js';
import { dependencies } from './testServer.js';

/** The events that `user` receives from `action`. A final notification marks their end. */
export async function collectEvents(user, action) {
  const events = recordEvents(await connectSocket(user));
  await action();
  await dependencies.realtime.flushEvents();

  const markerId = randomUUID();
  await notifyUsers(dependencies, [{ userId: user.id, kind: 'order_expired', refId: markerId }]);
  await expect.poll(() => events.at(-1)?.payload.refId).toBe(markerId);
  return events.slice(0, -1);
}

export function getPayloads(events, eventName) {
  return events.filter(({ event }) => event === eventName).map(({ payload }) => payload);
}
