import { and, eq, gte, inArray, isNotNull, notExists, sql } from 'drizzle-orm';
import { bills } from '../../db/schema/bills.js';
import { catalogItems } from '../../db/schema/catalog.js';
import { notifications } from '../../db/schema/notifications.js';
import { orders } from '../../db/schema/orders.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { users } from '../../db/schema/users.js';
import type { Transaction } from '../../db/transaction.js';
import type { ServiceContext } from '../../dependencies.js';
import { deleteVerificationDocs } from '../verification/deleteVerificationDocs.js';

/** Keeps the bills, and leaves the CPF to `eraseCpfsWithoutUnpaidBills`. */
export async function anonymizeSeller(transaction: Transaction, sellerId: string): Promise<void> {
  await transaction.db
    .update(sellerProfiles)
    .set({
      verification: 'draft',
      rejectReason: null,
      referralCode: null,
      vehiclePlate: null,
      anpAuthorizationNumber: null,
      lastLat: null,
      lastLng: null,
      lastSeenAt: null,
    })
    .where(eq(sellerProfiles.userId, sellerId));
  await transaction.db.delete(catalogItems).where(eq(catalogItems.sellerId, sellerId));
  await deleteVerificationDocs(transaction, sellerId);
  await deleteNotificationsNamingSeller(transaction, sellerId);
}

async function deleteNotificationsNamingSeller(
  { db }: Transaction,
  sellerId: string,
): Promise<void> {
  const sellerOrders = db
    .select({ buyerId: orders.buyerId, id: orders.id })
    .from(orders)
    .where(eq(orders.sellerId, sellerId));
  await db
    .delete(notifications)
    .where(
      and(
        inArray(sql`(${notifications.userId}, ${notifications.refId})`, sellerOrders),
        sql`${notifications.params} ? 'sellerName'`,
      ),
    );
}

/** Applies to purged sellers. Deliveries that are not on a bill yet count as an unpaid bill. */
export async function eraseCpfsWithoutUnpaidBills({ db }: ServiceContext): Promise<void> {
  const { userId: sellerId, cpf, billedUntil } = sellerProfiles;
  const purgedUserIds = db.select({ id: users.id }).from(users).where(isNotNull(users.purgedAt));
  const unpaidBills = db
    .select()
    .from(bills)
    .where(and(eq(bills.sellerId, sellerId), inArray(bills.status, ['closed', 'overdue'])));
  const unbilledOrders = db
    .select()
    .from(orders)
    .where(and(eq(orders.sellerId, sellerId), gte(orders.deliveredAt, billedUntil)));

  await db
    .update(sellerProfiles)
    .set({ cpf: null })
    .where(
      and(
        isNotNull(cpf),
        inArray(sellerId, purgedUserIds),
        notExists(unpaidBills),
        notExists(unbilledOrders),
      ),
    );
}
