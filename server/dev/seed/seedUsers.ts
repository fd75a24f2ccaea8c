import { eq } from 'drizzle-orm';
import { addresses } from '../../src/db/schema/addresses.js';
import { catalogItems } from '../../src/db/schema/catalog.js';
import type { AddressSnapshot } from '../../src/db/schema/orders.js';
import { sellerProfiles, verificationDocs } from '../../src/db/schema/sellers.js';
import type { Role } from '../../src/db/schema/users.js';
import type { Transaction } from '../../src/db/transaction.js';
import { createUser } from '../../src/modules/accounts/users.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import type { CatalogItem } from '../../src/modules/catalog/schemas.js';
import { savePhoto } from '../../src/modules/files/photos.js';
import { addMilliseconds, MINUTE_MS } from '../../src/utils/time.js';
import { readSamplePhoto } from '../photos.js';
import { APPLICANTS, type SellerSeed } from './data/sellers.js';
import { getPassword, type BuyerSeed, type UserSeed } from './data/users.js';

export interface SeededBuyer {
  id: string;
  addresses: AddressSnapshot[];
  /** Shared by all of this buyer's past deliveries. */
  proofPhotoId: string;
}

export interface SeededSeller extends SellerSeed {
  id: string;
  catalog: CatalogItem[];
}

export async function seedUser(
  transaction: Transaction,
  role: Role,
  user: UserSeed,
): Promise<string> {
  const passwordHash = await hashPassword(getPassword(user));
  const { id } = await createUser(transaction, { ...user, role, passwordHash });
  return id;
}

export async function seedBuyer(transaction: Transaction, buyer: BuyerSeed): Promise<SeededBuyer> {
  const id = await seedUser(transaction, 'buyer', buyer.user);
  const newAddresses = buyer.addresses.map((address, index) => ({
    ...address,
    userId: id,
    city: 'Porto Alegre',
    state: 'RS' as const,
    isDefault: index === 0,
  }));
  const rows = await transaction.db.insert(addresses).values(newAddresses).returning();
  return {
    id,
    addresses: rows.map(({ sequence, userId, isDefault, ...snapshot }) => snapshot),
    proofPhotoId: await seedPhoto(transaction, 'proof-gas'),
  };
}

export async function seedApprovedSeller(
  transaction: Transaction,
  seller: SellerSeed,
): Promise<SeededSeller> {
  const id = await seedSeller(transaction, seller.user, {
    ...seller.profile,
    verification: 'approved',
  });
  const catalog = await transaction.db
    .insert(catalogItems)
    .values(seller.catalog.map((item) => ({ ...item, sellerId: id })))
    .returning();
  return { ...seller, id, catalog };
}

export async function seedReviewQueue(transaction: Transaction): Promise<void> {
  for (const { user, profile, photoPrefix, submittedMinutesAgo } of APPLICANTS) {
    await transaction.db.insert(verificationDocs).values({
      sellerId: await seedSeller(transaction, user, { ...profile, verification: 'pending_review' }),
      selfiePhotoId: await seedPhoto(transaction, `${photoPrefix}-selfie`),
      documentPhotoId: await seedPhoto(transaction, `${photoPrefix}-document`),
      submittedAt: addMilliseconds(transaction.clock.getNow(), -submittedMinutesAgo * MINUTE_MS),
    });
  }
}

async function seedSeller(
  transaction: Transaction,
  user: UserSeed,
  profile: SellerSeed['profile'],
): Promise<string> {
  const id = await seedUser(transaction, 'seller', user);
  await transaction.db.update(sellerProfiles).set(profile).where(eq(sellerProfiles.userId, id));
  return id;
}

async function seedPhoto(transaction: Transaction, name: string): Promise<string> {
  return savePhoto(transaction, await readSamplePhoto(name));
}
