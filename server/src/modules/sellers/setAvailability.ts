import { eq } from 'drizzle-orm';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Coordinates } from '../../utils/geo.js';
import { lockActiveUser } from '../accounts/users.js';
import { getSellerProfile, lockSellerProfile } from './profile.js';
import type { AvailabilityInput, SellerProfile } from './schemas.js';
import { takeSellersOffline } from './takeSellersOffline.js';

export function setAvailability(
  dependencies: Dependencies,
  sellerId: string,
  input: AvailabilityInput,
): Promise<SellerProfile> {
  return runInTransaction(dependencies, async (transaction) => {
    if (input.online) await takeSellerOnline(transaction, sellerId, input);
    else await takeSellersOffline(transaction, [sellerId]);
    return getSellerProfile(transaction, sellerId);
  });
}

async function takeSellerOnline(
  transaction: Transaction,
  sellerId: string,
  position: Coordinates,
): Promise<void> {
  await lockActiveUser(transaction, sellerId);
  const { verification, billingBlocked } = await lockSellerProfile(transaction, sellerId);
  if (verification !== 'approved') {
    throw new ApiError('SELLER_NOT_APPROVED', `verification=${verification}, expected approved`);
  }
  if (billingBlocked) {
    throw new ApiError('BILLING_BLOCKED', `sellerId=${sellerId} has an overdue bill`);
  }

  await transaction.db
    .update(sellerProfiles)
    .set({
      online: true,
      lastLat: position.lat,
      lastLng: position.lng,
      lastSeenAt: transaction.clock.getNow(),
      consecutiveExpiredOfferCount: 0,
    })
    .where(eq(sellerProfiles.userId, sellerId));
}
