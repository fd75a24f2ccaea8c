import type { z } from 'zod';
import { ApiError } from '../errors.js';

/** Throws VALIDATION_FAILED with one message per invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors = Object.fromEntries(
    result.error.issues.map((issue) => [issue.path.join('.') || 'body', issue.message]),
  );
  const fieldNames = Object.keys(fieldErrors).join(', ');
  throw new ApiError('VALIDATION_FAILED', `Invalid fields: ${fieldNames}`, fieldErrors);
}
