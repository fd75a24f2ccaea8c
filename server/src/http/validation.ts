import type { z } from 'zod';
import { createValidationError } from '../errors.js';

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
  throw createValidationError(fieldErrors);
}
