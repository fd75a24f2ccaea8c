import { ALL_ROLES, defineRoute } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './inbox.js';
import { notificationPageSchema } from './schemas.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first',
    roles: ALL_ROLES,
    input: { query: pageQuerySchema },
    response: notificationPageSchema,
    handler: (dependencies, { user, query }) =>
      listNotifications(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    roles: ALL_ROLES,
    input: { params: idParamsSchema },
    handler: (dependencies, { user, params }) =>
      markNotificationRead(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read-all',
    summary: 'Mark every notification as read',
    roles: ALL_ROLES,
    handler: (dependencies, { user }) => markAllNotificationsRead(dependencies, user.id),
  }),
];
