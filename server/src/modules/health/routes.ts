import { z } from 'zod';
import { definePublicRoute } from '../../http/route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    response: z.object({ status: z.literal('ok') }),
    errorCodes: ['SERVICE_UNAVAILABLE'],
    async handler({ pool }) {
      await pool.query('select 1');
      return { status: 'ok' as const };
    },
  }),
];
