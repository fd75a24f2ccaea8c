import { getTableColumns, sql } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.js';
import type { Locale } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { presentNotification } from './presentNotification.js';

type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'userId' | 'kind' | 'refId' | 'params'
>;

/** Stores the notifications with one statement and emits each to its user. */
export async function notifyUsers(
  { db, clock, realtime }: ServiceContext,
  newNotifications: NewNotification[],
): Promise<void> {
  if (newNotifications.length === 0) return;

  const rows = await db
    .insert(notifications)
    .values(
      newNotifications.map((notification) => ({ ...notification, createdAt: clock.getNow() })),
    )
    .returning({
      ...getTableColumns(notifications),
      locale: sql<Locale>`(select locale from users where users.id = notifications.user_id)`,
    });
  for (const row of rows) {
    realtime.emitToUser(row.userId, 'notification:new', presentNotification(row, row.locale));
  }
}
