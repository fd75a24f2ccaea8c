import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { confirmPayment } from './confirmPayment.js';
import { checkWebhookSecret, handlePixWebhook } from './handlePixWebhook.js';
import { listSellerBills, listUnpaidBills } from './listBills.js';
import { getPixCode } from './pixCode.js';
import {
  monthlyBillSchema,
  paymentConfirmationSchema,
  pixCodeSchema,
  pixWebhookParamsSchema,
  pixWebhookSchema,
  unpaidBillSchema,
} from './schemas.js';

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/bills',
    summary: "List the seller's bills, newest first, starting with the current month's open one",
    roles: ['seller'],
    input: { query: pageQuerySchema },
    response: createListSchema(monthlyBillSchema),
    handler: (dependencies, { user, query }) =>
      listSellerBills(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/bills/:id/pix',
    summary: 'Get the BR Code for the outstanding amount of a closed or overdue bill',
    roles: ['seller'],
    input: { params: idParamsSchema },
    response: pixCodeSchema,
    errorCodes: ['BILL_ALREADY_PAID'],
    handler: (dependencies, { user, params }) => getPixCode(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/bills/unpaid',
    summary: 'List the closed and overdue bills of all sellers, oldest first',
    roles: ['reviewer'],
    input: { query: pageQuerySchema },
    response: createListSchema(unpaidBillSchema),
    handler: (dependencies, { query }) => listUnpaidBills(dependencies, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/bills/:id/confirm-payment',
    summary: "Confirm that a bill's outstanding amount was received",
    roles: ['reviewer'],
    input: { params: idParamsSchema, body: paymentConfirmationSchema },
    response: monthlyBillSchema,
    handler: (dependencies, { user, params, body }) =>
      confirmPayment(dependencies, params.id, { ...body, confirmedBy: user.id }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/webhooks/:secret/pix',
    summary: "Receive the bank's standard Pix callback",
    input: { params: pixWebhookParamsSchema, body: pixWebhookSchema },
    // The standard requires status 200, not 204.
    response: z.object({}),
    errorCodes: ['NOT_FOUND'],
    checkAccess: ({ config }, params) =>
      checkWebhookSecret(String(params.secret), config.PIX_WEBHOOK_SECRET),
    async handler(dependencies, { body }) {
      await handlePixWebhook(dependencies, body.pix);
      return {};
    },
  }),
];
