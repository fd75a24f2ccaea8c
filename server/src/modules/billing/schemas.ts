import { z } from 'zod';
import { billStatusEnum } from '../../db/schema/bills.js';
import { createTextSchema, timestampSchema } from '../../http/schemas.js';

const paymentRefSchema = createTextSchema(100).min(1);

export const monthlyBillSchema = z
  .object({
    id: z.uuid(),
    sellerId: z.uuid(),
    period: z.string().meta({ description: 'YYYY-MM, in São Paulo time' }),
    deliveredOrders: z.int(),
    grossCents: z.int(),
    feeCents: z.int(),
    paidCents: z.int(),
    status: z.enum(billStatusEnum.enumValues).meta({ id: 'BillStatus' }),
    dueDate: z.iso.date(),
    paymentRef: z.string().nullable(),
    paidAt: timestampSchema.nullable(),
  })
  .meta({ id: 'MonthlyBill' });

export const unpaidBillSchema = monthlyBillSchema
  .extend({
    sellerName: z.string(),
    sellerPhone: z.string(),
    txid: z.string().meta({ description: "Identifies the bill's payments on a bank statement" }),
  })
  .meta({ id: 'UnpaidBill' });

export const pixCodeSchema = z
  .object({ payload: z.string(), amountCents: z.int() })
  .meta({ id: 'PixCode' });

export const paymentConfirmationSchema = z.object({ paymentRef: paymentRefSchema });

// The schemas below follow Banco Central's Pix API (github.com/bacen/pix-api).

/** Parses reais, such as "110.00", to cents. */
const pixAmountSchema = z
  .string()
  .regex(/^\d{1,10}\.\d{2}$/)
  .transform((amount) => Number(amount.replace('.', '')));

const pixRefundSchema = z.object({ valor: pixAmountSchema, status: createTextSchema(30) });

const pixTransferSchema = z.object({
  endToEndId: paymentRefSchema,
  txid: createTextSchema(35).nullish(),
  valor: pixAmountSchema,
  // The standard's schema declares an array, but its example sends a single object.
  devolucoes: z
    .union([z.array(pixRefundSchema).max(100), pixRefundSchema.transform((refund) => [refund])])
    .nullish(),
});

export const pixWebhookParamsSchema = z.object({ secret: z.string() });

// `pix` is optional because a bank may test the URL with a call that has no transfers.
export const pixWebhookSchema = z.object({ pix: z.array(pixTransferSchema).max(1000).default([]) });

export type MonthlyBill = z.output<typeof monthlyBillSchema>;
export type UnpaidBill = z.output<typeof unpaidBillSchema>;
export type PixCode = z.output<typeof pixCodeSchema>;
export type PixTransfer = z.output<typeof pixTransferSchema>;
