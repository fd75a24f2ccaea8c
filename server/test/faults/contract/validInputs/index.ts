import { ACCOUNT_INPUTS } from './accounts.js';
import { BUYER_INPUTS } from './buyers.js';
import { ORDER_INPUTS } from './orders.js';
import { SELLER_INPUTS } from './sellers.js';

const INPUT_FACTORIES = { ...ACCOUNT_INPUTS, ...BUYER_INPUTS, ...ORDER_INPUTS, ...SELLER_INPUTS };

/** Creates the records that the operation needs, and returns an input with which it succeeds. */
export async function createValidInput({ name }) {
  const createInput = INPUT_FACTORIES[name];
  if (!createInput) throw new Error(`Add "${name}" to test/faults/contract/validInputs/`);
  return createInput();
}
