import { randomUUID } from 'node:crypto';
import { addresses } from '../../src/db/schema/addresses.js';
import { sessions } from '../../src/db/schema/users.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { createUser } from '../../src/modules/accounts/users.js';
import { hashSha256 } from '../../src/utils/hash.js';
import { createClient, db, dependencies } from '../testServer.js';
import { ADDRESS } from './addresses.js';

export const BUYER_POSITION = { lat: ADDRESS.lat, lng: ADDRESS.lng };

// Later than any time to which a test advances the clock.
const SESSION_EXPIRY = new Date('2100-01-01');

export async function createSignedInUser(fields) {
  const user = await runInTransaction(dependencies, (transaction) =>
    createUser(transaction, { email: `${randomUUID()}@example.com`, ...fields }),
  );
  const token = randomUUID();
  await db
    .insert(sessions)
    .values({ userId: user.id, tokenHash: hashSha256(token), expiresAt: SESSION_EXPIRY });
  return { ...user, token, client: createClient(token) };
}

export function createReviewer() {
  return createSignedInUser({ role: 'reviewer', name: 'Rita Campos', phone: '' });
}

export function createBuyerWithoutAddress(fields = {}) {
  return createSignedInUser({ role: 'buyer', name: 'Ana Souza', phone: '51998765432', ...fields });
}

/** A buyer whose default address is at BUYER_POSITION. */
export async function createBuyer(fields = {}) {
  const buyer = await createBuyerWithoutAddress(fields);
  const [address] = await db
    .insert(addresses)
    .values({ ...ADDRESS, userId: buyer.id, isDefault: true })
    .returning();
  return { ...buyer, address };
}
