import { and, desc, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { addresses } from '../../db/schema/addresses.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies, ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { hasFieldValues } from '../../utils/objects.js';
import { lockUser } from '../accounts/users.js';
import type { Address, AddressInput, AddressUpdate } from './schemas.js';

const MAX_ADDRESS_COUNT = 20;

/** The default address comes first, then the newest. */
export function listAddresses({ db }: ServiceContext, userId: string): Promise<Address[]> {
  return db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.isDefault), desc(addresses.sequence));
}

/** A repeated request returns the address that the first one saved. */
export function createAddress(
  dependencies: Dependencies,
  userId: string,
  { isDefault = false, ...input }: AddressInput,
): Promise<Address> {
  const fields = { complement: null, deliveryInstructions: null, ...input, userId };
  return runInTransaction(dependencies, async (transaction) => {
    const savedAddresses = await lockAddresses(transaction, userId);
    const identicalAddress = savedAddresses.find((address) => hasFieldValues(address, fields));
    if (!identicalAddress && savedAddresses.length >= MAX_ADDRESS_COUNT) {
      throw new ApiError('ADDRESS_LIMIT_REACHED', `The limit is ${MAX_ADDRESS_COUNT} addresses`);
    }

    const address = identicalAddress ?? (await insertAddress(transaction, fields));
    const becomesDefault = isDefault || savedAddresses.length === 0;
    return becomesDefault ? setDefaultAddress(transaction, address) : address;
  });
}

/** Unsetting the default promotes the newest other address. An only address stays the default. */
export function updateAddress(
  dependencies: Dependencies,
  userId: string,
  addressId: string,
  { isDefault, ...fields }: AddressUpdate,
): Promise<Address> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db } = transaction;
    const { address, nextDefault } = await lockAddress(transaction, userId, addressId);
    if (isDefault === true) await setDefaultAddress(transaction, address);
    if (isDefault === false && nextDefault) await setDefaultAddress(transaction, nextDefault);

    const filter = eq(addresses.id, addressId);
    if (Object.keys(fields).length > 0) await db.update(addresses).set(fields).where(filter);
    return getOnlyRow(await db.select().from(addresses).where(filter));
  });
}

export function deleteAddress(
  dependencies: Dependencies,
  userId: string,
  addressId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { nextDefault } = await lockAddress(transaction, userId, addressId);
    await transaction.db.delete(addresses).where(eq(addresses.id, addressId));
    if (nextDefault) await setDefaultAddress(transaction, nextDefault);
  });
}

// The lock is on the user's row, since locks on address rows would not block a concurrent insert.
async function lockAddresses(transaction: Transaction, userId: string): Promise<Address[]> {
  await lockUser(transaction, userId);
  return listAddresses(transaction, userId);
}

/** `nextDefault` is set when `address` is the default and another address can replace it. */
async function lockAddress(
  transaction: Transaction,
  userId: string,
  addressId: string,
): Promise<{ address: Address; nextDefault?: Address }> {
  const userAddresses = await lockAddresses(transaction, userId);
  const address = userAddresses.find(({ id }) => id === addressId);
  if (!address) throw new ApiError('NOT_FOUND', `addressId=${addressId} does not exist`);

  const newestOtherAddress = userAddresses.find(({ id }) => id !== addressId);
  return { address, nextDefault: address.isDefault ? newestOtherAddress : undefined };
}

async function insertAddress(
  { db }: Transaction,
  fields: Omit<Address, 'id' | 'isDefault'>,
): Promise<Address> {
  const values = { ...fields, isDefault: false };
  return getOnlyRow(await db.insert(addresses).values(values).returning());
}

// Two statements, because PostgreSQL checks the unique index after each row.
async function setDefaultAddress({ db }: Transaction, address: Address): Promise<Address> {
  await db
    .update(addresses)
    .set({ isDefault: false })
    .where(and(eq(addresses.userId, address.userId), addresses.isDefault));
  await db.update(addresses).set({ isDefault: true }).where(eq(addresses.id, address.id));
  return { ...address, isDefault: true };
}
