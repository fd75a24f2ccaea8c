import { eq, inArray } from 'drizzle-orm';
import { photos } from '../../db/schema/photos.js';
import { verificationDocs } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';

/** Deletes a seller's submission, if any, with its photos. */
export async function deleteVerificationDocs({ db }: Transaction, sellerId: string): Promise<void> {
  const docs = await db
    .delete(verificationDocs)
    .where(eq(verificationDocs.sellerId, sellerId))
    .returning();
  const photoIds = docs.flatMap((doc) => [doc.selfiePhotoId, doc.documentPhotoId]);
  await db.delete(photos).where(inArray(photos.id, photoIds));
}
