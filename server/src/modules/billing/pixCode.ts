import { generatePixPayload } from '@brazilian-utils/brazilian-utils';
import { and, eq } from 'drizzle-orm';
import type { Config } from '../../config.js';
import { bills } from '../../db/schema/bills.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { getOutstandingCents } from './calculateBills.js';
import type { PixCode } from './schemas.js';

export async function getPixCode(
  { db, config }: ServiceContext,
  sellerId: string,
  billId: string,
): Promise<PixCode> {
  const [bill] = await db
    .select()
    .from(bills)
    .where(and(eq(bills.id, billId), eq(bills.sellerId, sellerId)));
  if (!bill) throw new ApiError('NOT_FOUND', `billId=${billId} does not exist or is still open`);
  if (bill.status === 'paid') throw new ApiError('BILL_ALREADY_PAID', `billId=${billId} is paid`);

  const amountCents = getOutstandingCents(bill);
  return { amountCents, payload: buildBrCode(config, { amountCents, txid: bill.txid }) };
}

/** A static BR Code for the operator's account. Without `charge`, the payer enters the amount. */
export function buildBrCode(
  config: Pick<Config, 'PIX_KEY' | 'PIX_MERCHANT_NAME' | 'PIX_MERCHANT_CITY'>,
  charge?: { amountCents: number; txid: string },
): string {
  const payload = generatePixPayload({
    key: config.PIX_KEY,
    merchantName: config.PIX_MERCHANT_NAME,
    merchantCity: config.PIX_MERCHANT_CITY,
    amount: charge && charge.amountCents / 100,
    txid: charge?.txid,
  });
  if (!payload) throw new Error(`No BR Code can encode charge=${JSON.stringify(charge)}`);
  return payload;
}
