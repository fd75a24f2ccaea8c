// Bills are created by delivering orders and running the job, so these functions move the clock.
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { bills } from '../../src/db/schema/bills.js';
import { getDueDate } from '../../src/modules/billing/periods.js';
import { runBillingCycle } from '../../src/modules/billing/runBillingCycle.js';
import { anonymousClient, clock, db, dependencies, setClock } from '../testServer.js';
import { createDeliveredOrder } from './orders.js';
import { createCatalogItem, createOnlineSeller, updateSellerProfile } from './sellers.js';

/** `seller` must be online. */
export async function deliverOrderAt(isoTime: string, seller, priceCents = 200_000) {
  setClock(isoTime);
  await updateSellerProfile(seller, { lastSeenAt: clock.getNow() });
  const item = await createCatalogItem(seller, { priceCents });
  return createDeliveredOrder({ seller, lines: [{ item, qty: 1 }] });
}

export function runBillingCycleAt(isoTime: string) {
  setClock(isoTime);
  return runBillingCycle(dependencies);
}

/** Returns the stored bill and its `seller`. By default it is R$60.00, due on 10 April 2027. */
export async function createClosedBill({ period = '2027-03', ...options } = {}) {
  const seller = options.seller ?? (await createOnlineSeller({ locale: 'en' }));
  await deliverOrderAt(`${period}-05T12:00-03:00`, seller, options.grossCents);
  await runBillingCycleAt(`${getDueDate(period).slice(0, 7)}-01T00:00-03:00`);
  const [bill] = await db
    .select()
    .from(bills)
    .where(and(eq(bills.sellerId, seller.id), eq(bills.period, period)));
  return { ...bill, seller };
}

export async function createOverdueBill(options = {}) {
  const bill = await createClosedBill(options);
  await runBillingCycleAt(`${bill.dueDate.slice(0, 7)}-16T00:00-03:00`);
  return { ...bill, status: 'overdue' };
}

export async function listBills(seller) {
  const response = await seller.client.get('/bills').expect(200);
  return response.body.items;
}

/** The bill as its seller sees it now. */
export async function getBill({ id, seller }) {
  return (await listBills(seller)).find((bill) => bill.id === id);
}

export function buildPixTransfer({ txid }, valor = '60.00') {
  return { endToEndId: randomUUID(), txid, valor, horario: clock.getNow().toISOString() };
}

export function callPixWebhook(transfers, secret = dependencies.config.PIX_WEBHOOK_SECRET) {
  return anonymousClient.post(`/webhooks/${secret}/pix`).send({ pix: transfers });
}

/** Oldest first. */
export async function listBillNotifications(seller) {
  const response = await seller.client.get('/notifications').expect(200);
  return response.body.items.filter((notification) => notification.type === 'bill').toReversed();
}
