import { z } from 'zod';
import { latSchema, lngSchema } from '../../http/schemas.js';
import { orderPingSchema, orderSchema } from '../orders/schemas.js';

export const pingInputSchema = z
  .object({
    lat: latSchema,
    lng: lngSchema,
    heading: z
      .number()
      .min(-1)
      .max(360)
      .transform((degrees) => (degrees < 0 ? null : degrees))
      .nullish()
      .meta({ description: 'Degrees clockwise from north. iOS reports -1 when it is unknown.' }),
    at: z.iso
      .datetime({ offset: true })
      .meta({ description: "The phone's time. The server records its own time of receipt." }),
  })
  .meta({ id: 'PingInput' });

export const pingResponseSchema = z
  .object({
    online: z.boolean(),
    activeOrderId: z.uuid().nullable(),
    orderPing: orderPingSchema
      .nullable()
      .meta({ description: "This ping as the active order's buyer receives it" }),
    pendingOffers: z.array(orderSchema).meta({ description: 'Oldest first' }),
  })
  .meta({ id: 'PingResponse' });

export type PingInput = z.output<typeof pingInputSchema>;
export type PingResponse = z.output<typeof pingResponseSchema>;
