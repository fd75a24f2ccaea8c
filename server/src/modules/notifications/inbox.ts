import { and, desc, eq, getTableColumns, not, type SQL } from 'drizzle-orm';
import { buildCursorFilter, buildPage, PAGE_QUERY_LIMIT } from '../../db/pagination.js';
import { notifications } from '../../db/schema/notifications.js';
import { users } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { presentNotification } from './presentNotification.js';
import type { NotificationPage } from './schemas.js';

function buildUnreadFilter(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.read));
}

export async function listNotifications(
  { db }: ServiceContext,
  userId: string,
  cursor?: string,
): Promise<NotificationPage> {
  const rows = await db
    .select({ ...getTableColumns(notifications), locale: users.locale })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.userId, userId), buildCursorFilter(notifications.sequence, cursor)))
    .orderBy(desc(notifications.sequence))
    .limit(PAGE_QUERY_LIMIT);
  const unreadCount = await db.$count(notifications, buildUnreadFilter(userId));

  return { ...buildPage(rows, (row) => presentNotification(row, row.locale)), unreadCount };
}

export async function markNotificationRead(
  { db }: ServiceContext,
  userId: string,
  notificationId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, notificationId), eq(notifications.userId, userId)));
  if (rowCount === 0) {
    throw new ApiError('NOT_FOUND', `notificationId=${notificationId} does not exist`);
  }
}

export async function markNotificationsReadByRefId(
  { db }: ServiceContext,
  userId: string,
  refId: string,
): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(buildUnreadFilter(userId), eq(notifications.refId, refId)));
}

export async function markAllNotificationsRead(
  { db }: ServiceContext,
  userId: string,
): Promise<void> {
  await db.update(notifications).set({ read: true }).where(buildUnreadFilter(userId));
}
