import { describe, expect, it } from 'vitest';
import { sendRequest } from './contractServer.js';
import { buildMalformedInputs } from './malformedInputs.js';
import { OPERATIONS } from './operations.js';
import { createValidInput } from './validInputs/index.js';

// A 401, 409 or 429 would not show that the malformed value was the cause.
const REFUSAL_STATUSES = [400, 404, 413];

describe.each(OPERATIONS)('$name', (operation) => {
  it('accepts valid input', async () => {
    const response = await sendRequest(operation, await createValidInput(operation));

    expect(response.status, response.text).toBeOneOf([200, 204]);
  });
});

const operationsWithInput = OPERATIONS.filter(
  ({ parameters, bodySchema }) => parameters.length > 0 || bodySchema,
);

describe.each(operationsWithInput)('$name', (operation) => {
  it('refuses each malformed value', async () => {
    const malformedInputs = buildMalformedInputs(operation, await createValidInput(operation));

    for (const { description, input } of malformedInputs) {
      const response = await sendRequest(operation, input);

      expect.soft(response.status, description).toBeOneOf(REFUSAL_STATUSES);
    }
  });
});
