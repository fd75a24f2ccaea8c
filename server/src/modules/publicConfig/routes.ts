import { z } from 'zod';
import { definePublicRoute } from '../../http/route.js';

export const publicConfigRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/config',
    summary: "Get the operator's public settings",
    response: z
      .object({ supportContact: z.string().nullable(), isPasswordResetEnabled: z.boolean() })
      .meta({ id: 'PublicConfig' }),
    handler: ({ config, mailer }) => ({
      supportContact: config.SUPPORT_CONTACT ?? null,
      isPasswordResetEnabled: mailer !== null,
    }),
  }),
];
