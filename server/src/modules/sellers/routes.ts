import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { findNearbySellers } from './findNearbySellers.js';
import { getDaySummary } from './getDaySummary.js';
import { getSellerProfile } from './profile.js';
import {
  availabilityInputSchema,
  daySummarySchema,
  nearbyQuerySchema,
  nearbySellerSchema,
  referralCodeParamsSchema,
  sellerDetailSchema,
  sellerProfileSchema,
  storeQuerySchema,
} from './schemas.js';
import { getSellerById, getSellerByReferralCode } from './sellerDetail.js';
import { setAvailability } from './setAvailability.js';
import { renderSharePage } from './sharePage.js';

export const sellerRoutes = [
  defineRoute({
    method: 'get',
    path: '/sellers/nearby',
    summary: 'List the 50 nearest online sellers, by displayed distance and then by price',
    roles: ['buyer'],
    input: { query: nearbyQuerySchema },
    response: createListSchema(nearbySellerSchema),
    handler: (dependencies, { query }) => findNearbySellers(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sellers/:id',
    summary: 'Get a seller and their catalog',
    roles: ['buyer'],
    input: { params: idParamsSchema, query: storeQuerySchema },
    response: sellerDetailSchema,
    handler: (dependencies, { params, query }) => getSellerById(dependencies, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sellers/by-code/:code',
    summary: 'Get an online seller and their catalog by referral code, at any distance',
    roles: ['buyer'],
    input: { params: referralCodeParamsSchema, query: storeQuerySchema },
    response: sellerDetailSchema,
    errorCodes: ['NOT_FOUND', 'SELLER_OFFLINE', 'RATE_LIMITED'],
    handler: (dependencies, { user, params, query }) =>
      getSellerByReferralCode(dependencies, user.id, params.code, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sellers/me',
    summary: "Get the seller's own profile",
    roles: ['seller'],
    response: sellerProfileSchema,
    handler: (dependencies, { user }) => getSellerProfile(dependencies, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/sellers/me/summary',
    summary: "Get the totals of today's deliveries, in São Paulo time",
    roles: ['seller'],
    response: daySummarySchema,
    handler: (dependencies, { user }) => getDaySummary(dependencies, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/sellers/me/availability',
    summary: 'Go online at a position, or go offline and cancel the pending offers',
    roles: ['seller'],
    input: { body: availabilityInputSchema },
    response: sellerProfileSchema,
    errorCodes: ['SELLER_NOT_APPROVED', 'BILLING_BLOCKED'],
    handler: (dependencies, { user, body }) => setAvailability(dependencies, user.id, body),
  }),
  definePublicRoute({
    method: 'get',
    path: '/s/:code',
    summary: "Show a page that opens a seller's store in the app",
    input: { params: referralCodeParamsSchema },
    response: z.string(),
    responseContentType: 'text/html',
    handler: (_dependencies, { params, getBrowserLocale }) =>
      renderSharePage(params.code, getBrowserLocale()),
  }),
];
