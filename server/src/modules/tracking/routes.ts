import { defineRoute } from '../../http/route.js';
import { recordPing } from './recordPing.js';
import { pingInputSchema, pingResponseSchema } from './schemas.js';

export const trackingRoutes = [
  defineRoute({
    method: 'post',
    path: '/sellers/me/location',
    summary: "Report the seller's position, as the socket's `ping` event does",
    roles: ['seller'],
    input: { body: pingInputSchema },
    response: pingResponseSchema,
    handler: (dependencies, { user, body }) => recordPing(dependencies, user, body),
  }),
];
