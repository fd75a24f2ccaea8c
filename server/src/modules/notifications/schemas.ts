import { z } from 'zod';
import { NOTIFICATION_TYPE_BY_KIND, type NotificationKind } from '../../db/schema/notifications.js';
import { createListSchema, timestampSchema } from '../../http/schemas.js';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    type: z.enum(['order_update', 'new_order', 'verification', 'bill', 'availability']),
    kind: z.enum(Object.keys(NOTIFICATION_TYPE_BY_KIND) as NotificationKind[]),
    title: z.string(),
    body: z.string(),
    refId: z.uuid(),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createListSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NotificationPage' });

export type Notification = z.output<typeof notificationSchema>;
export type NotificationPage = z.output<typeof notificationPageSchema>;
