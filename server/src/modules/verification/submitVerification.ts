import { eq } from 'drizzle-orm';
import { isUniqueViolation } from '../../db/errors.js';
import { sellerProfiles, verificationDocs } from '../../db/schema/sellers.js';
import { users } from '../../db/schema/users.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { normalizePhoto, savePhoto } from '../files/photos.js';
import { getSellerProfile, lockSellerProfile } from '../sellers/profile.js';
import type { SellerProfile } from '../sellers/schemas.js';
import { checkSelfie } from './checkSelfie.js';
import { deleteVerificationDocs } from './deleteVerificationDocs.js';
import type { VerificationInput } from './schemas.js';

export async function submitVerification(
  dependencies: Dependencies,
  sellerId: string,
  input: VerificationInput,
): Promise<SellerProfile> {
  const selfie = await checkSelfie(dependencies, sellerId, input.selfie);
  const document = await normalizePhoto(input.document);

  return runInTransaction(dependencies, async (transaction) => {
    // A user row is always locked before a seller profile.
    await transaction.db
      .update(users)
      .set({ name: input.name, phone: input.phone })
      .where(eq(users.id, sellerId));
    assertCanSubmit(await lockSellerProfile(transaction, sellerId));

    await saveProfileFields(transaction, sellerId, input);
    await replacePhotos(transaction, sellerId, { selfie, document });
    return getSellerProfile(transaction, sellerId);
  });
}

function assertCanSubmit({ userId, verification }: SellerProfile): void {
  if (verification === 'approved') {
    throw new ApiError('ALREADY_REVIEWED', `sellerId=${userId} is already approved`);
  }
  // A pending submission is immutable, so a reviewer approves the photos that they saw.
  if (verification === 'pending_review') {
    throw new ApiError('ALREADY_SUBMITTED', `sellerId=${userId} is already pending review`);
  }
}

async function saveProfileFields(
  { db }: Transaction,
  sellerId: string,
  input: VerificationInput,
): Promise<void> {
  try {
    await db
      .update(sellerProfiles)
      .set({
        cpf: input.cpf,
        vehicle: input.vehicle,
        vehiclePlate: input.vehiclePlate ?? null,
        anpAuthorizationNumber: input.anpAuthorizationNumber ?? null,
        verification: 'pending_review',
        rejectReason: null,
      })
      .where(eq(sellerProfiles.userId, sellerId));
  } catch (error) {
    if (!isUniqueViolation(error, 'seller_profiles_cpf_unique')) throw error;
    throw new ApiError('CPF_TAKEN', 'Another seller has this CPF');
  }
}

// The row is inserted anew, so that its new `sequence` puts it at the end of the review queue.
async function replacePhotos(
  transaction: Transaction,
  sellerId: string,
  { selfie, document }: { selfie: Buffer; document: Buffer },
): Promise<void> {
  await deleteVerificationDocs(transaction, sellerId);
  await transaction.db.insert(verificationDocs).values({
    sellerId,
    selfiePhotoId: await savePhoto(transaction, selfie),
    documentPhotoId: await savePhoto(transaction, document),
    submittedAt: transaction.clock.getNow(),
  });
}
