import { z } from 'zod';
import { createListSchema, createOptionalTextSchema, timestampSchema } from '../../http/schemas.js';

export const rateOrderSchema = z
  .object({
    orderId: z.uuid().toLowerCase(),
    stars: z.int().min(1).max(5),
    comment: createOptionalTextSchema(300),
  })
  .meta({ id: 'RatingInput' });

export const ratingSchema = z
  .object({
    orderId: z.uuid(),
    buyerId: z.uuid(),
    sellerId: z.uuid(),
    stars: z.int(),
    comment: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Rating' });

const reviewSchema = ratingSchema
  .pick({ stars: true, comment: true, createdAt: true })
  .meta({ id: 'Review', description: 'The public part of a rating, without its author or order' });

export const reviewPageSchema = createListSchema(reviewSchema).meta({ id: 'ReviewPage' });

export type RatingInput = z.output<typeof rateOrderSchema>;
export type Rating = z.output<typeof ratingSchema>;
export type Review = z.output<typeof reviewSchema>;
