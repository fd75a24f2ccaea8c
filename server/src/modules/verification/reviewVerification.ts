import { eq } from 'drizzle-orm';
import { sellerProfiles, verificationDocs } from '../../db/schema/sellers.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { lockSellerProfiles } from '../sellers/profile.js';
import { generateUnusedReferralCode } from './referralCodes.js';
import type { Verification } from './schemas.js';
import { getVerification } from './verifications.js';

interface Review {
  sellerId: string;
  reviewerId: string;
  /** Identifies the submission that the reviewer saw. */
  submittedAt?: string;
}

type Decision =
  | { verification: 'approved'; referralCode: string }
  | { verification: 'rejected'; rejectReason: string };

export function approveVerification(
  dependencies: Dependencies,
  review: Review,
): Promise<Verification> {
  return runInTransaction(dependencies, async (transaction) => {
    const referralCode = await generateUnusedReferralCode(transaction);
    return recordDecision(transaction, review, { verification: 'approved', referralCode });
  });
}

export function rejectVerification(
  dependencies: Dependencies,
  review: Review,
  rejectReason: string,
): Promise<Verification> {
  return runInTransaction(dependencies, (transaction) =>
    recordDecision(transaction, review, { verification: 'rejected', rejectReason }),
  );
}

async function recordDecision(
  transaction: Transaction,
  { sellerId, reviewerId, submittedAt }: Review,
  decision: Decision,
): Promise<Verification> {
  const { db, clock } = transaction;
  await lockSellerProfiles(transaction, [sellerId]);
  assertPendingReview(await getVerification(transaction, sellerId), submittedAt);

  await db.update(sellerProfiles).set(decision).where(eq(sellerProfiles.userId, sellerId));
  await db
    .update(verificationDocs)
    .set({ reviewedBy: reviewerId, reviewedAt: clock.getNow() })
    .where(eq(verificationDocs.sellerId, sellerId));
  await notifyUsers(transaction, [
    { userId: sellerId, kind: `verification_${decision.verification}`, refId: sellerId },
  ]);
  return getVerification(transaction, sellerId);
}

function assertPendingReview(
  { sellerId, verification, submittedAt }: Verification,
  expectedSubmittedAt?: string,
): void {
  if (verification !== 'pending_review') {
    throw new ApiError('ALREADY_REVIEWED', `sellerId=${sellerId} is already ${verification}`);
  }
  if (expectedSubmittedAt && Date.parse(expectedSubmittedAt) !== submittedAt.getTime()) {
    throw new ApiError(
      'ALREADY_REVIEWED',
      `sellerId=${sellerId}: submittedAt=${expectedSubmittedAt} is not the latest submission`,
    );
  }
}
