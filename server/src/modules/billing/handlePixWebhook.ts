import { timingSafeEqual } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { bills } from '../../db/schema/bills.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { hashSha256 } from '../../utils/hash.js';
import { lockBill, recordPayment } from './payments.js';
import type { PixTransfer } from './schemas.js';

const COMPLETED_REFUND_STATUS = 'DEVOLVIDO';

export function checkWebhookSecret(secret: string, expectedSecret: string | undefined): void {
  if (!expectedSecret || !isSameSecret(secret, expectedSecret)) {
    throw new ApiError('NOT_FOUND', 'No webhook matches the path');
  }
}

export async function handlePixWebhook(
  dependencies: Dependencies,
  transfers: PixTransfer[],
): Promise<void> {
  // One transaction per transfer locks one seller at a time, so two batches cannot deadlock.
  for (const transfer of transfers) {
    await runInTransaction(dependencies, (transaction) => recordTransfer(transaction, transfer));
  }
}

// Hashing gives timingSafeEqual the equal lengths that it requires.
function isSameSecret(secret: string, expectedSecret: string): boolean {
  return timingSafeEqual(Buffer.from(hashSha256(secret)), Buffer.from(hashSha256(expectedSecret)));
}

async function recordTransfer(transaction: Transaction, transfer: PixTransfer): Promise<void> {
  // The bank also reports transfers to the operator's key that pay no bill.
  const bill = transfer.txid ? await lockBill(transaction, eq(bills.txid, transfer.txid)) : null;
  if (!bill) return;

  const refundedCents = (transfer.devolucoes ?? [])
    .filter((refund) => refund.status === COMPLETED_REFUND_STATUS)
    .reduce((totalCents, refund) => totalCents + refund.valor, 0);
  await recordPayment(transaction, bill, {
    paymentRef: transfer.endToEndId,
    amountCents: Math.max(0, transfer.valor - refundedCents),
  });
}
