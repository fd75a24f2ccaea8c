import { z } from 'zod';

// PostgreSQL stores neither a NUL character nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .normalize()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains a NUL or an unpaired surrogate');
}

/** Text that may be omitted. Empty text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodNullable<z.ZodType<string | null, string>>> {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullish();
}

/** A number in a query string. z.coerce.number() would read an empty `?lat=` as 0. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  // Without nonoptional(), openapi.json would list a preprocessed parameter as optional.
  return z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
      schema,
    )
    .nonoptional();
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

/** A Date in a service function and an ISO 8601 string in the response. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

// PostgreSQL raises an underflow error when it computes a distance from a value such as 1e-300.
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < 1e-9 ? 0 : degrees;
}

export const latSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const lngSchema = z.number().min(-180).max(180).overwrite(flushToZero);

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latSchema),
  lng: createQueryNumberSchema(lngSchema),
});

export const optionalCoordinatesQuerySchema = coordinatesQuerySchema
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    message: 'Expected both lat and lng, or neither',
  });
