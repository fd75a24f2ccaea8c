import { randomUUID } from 'node:crypto';
import { DEVELOPMENT_ENVIRONMENT } from '../../server/dev/environment';
import {
  buildGasItem,
  createApprovedSeller,
  createBuyer,
  createReviewer,
  getPositionAtDistance,
} from './accounts';
import { createDeliveredOrder } from './orders';
import { advanceClock, runServerCommand } from './server';

const SAO_PAULO_NOON_UTC_HOUR = 15;

/** Advances the server's clock to the next noon in São Paulo on this day of a month. */
export async function advanceClockToDay(dayOfMonth: number) {
  const nowMs = await runServerCommand('getNowMs');
  const target = new Date(nowMs);
  target.setUTCDate(dayOfMonth);
  target.setUTCHours(SAO_PAULO_NOON_UTC_HOUR, 0, 0, 0);
  if (target.getTime() <= nowMs) target.setUTCMonth(target.getUTCMonth() + 1);
  await advanceClock(target.getTime() - nowMs);
}

/** Also advances the clock to day 1, so that the month cannot end between two deliveries. */
export async function createBillableSeller({ priceCents = 20_000, ...fields } = {}) {
  await advanceClockToDay(1);
  return createApprovedSeller({ items: [buildGasItem({ priceCents, stock: 500 })], ...fields });
}

export async function deliverGas(seller, qty = 10) {
  const body = { online: true, ...getPositionAtDistance(1) };
  await seller.api.PUT('/sellers/me/availability', { body });
  await createDeliveredOrder(await createBuyer(), seller, { lines: [{ item: seller.gas, qty }] });
}

/** At the default price, the bill is R$60.00. The clock stops at its closing day. */
export async function createSellerWithClosedBill(fields = {}) {
  const seller = await createBillableSeller(fields);
  await deliverGas(seller);
  await advanceClockToDay(1);
  return seller;
}

/** Sends the bank's webhook call for the oldest unpaid bill. The default amount is its whole fee. */
export async function sendPixWebhook(amountCents?: number) {
  const { api } = await createReviewer();
  const [bill] = (await api.GET('/bills/unpaid')).data.items;
  const transfer = {
    endToEndId: `E${randomUUID().replaceAll('-', '').slice(1)}`,
    txid: bill.txid,
    valor: ((amountCents ?? bill.feeCents) / 100).toFixed(2),
  };
  await api.POST(`/webhooks/${DEVELOPMENT_ENVIRONMENT.PIX_WEBHOOK_SECRET}/pix`, {
    body: { pix: [transfer] },
    headers: { Authorization: null },
  });
}
