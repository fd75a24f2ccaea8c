import { defineRoute } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { listReviews } from './listReviews.js';
import { rateOrder } from './rateOrder.js';
import { rateOrderSchema, ratingSchema, reviewPageSchema } from './schemas.js';

export const ratingRoutes = [
  defineRoute({
    method: 'post',
    path: '/ratings',
    summary: 'Rate a delivered order, once and within 7 days',
    roles: ['buyer'],
    input: { body: rateOrderSchema },
    response: ratingSchema,
    errorCodes: ['ALREADY_RATED', 'RATING_PERIOD_EXPIRED', 'INVALID_ORDER_STATUS'],
    handler: (dependencies, { user, body }) => rateOrder(dependencies, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/sellers/:id/ratings',
    summary: "List a seller's reviews, newest first",
    roles: ['buyer', 'seller'],
    input: { params: idParamsSchema, query: pageQuerySchema },
    response: reviewPageSchema,
    handler: (dependencies, { params, query }) =>
      listReviews(dependencies, params.id, query.cursor),
  }),
];
