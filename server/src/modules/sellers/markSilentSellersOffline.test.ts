import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createAcceptedOrder, getOrder } from '../../../test/factories/orders.js';
import { createOnlineSeller, getSellerRow } from '../../../test/factories/sellers.js';
import { listNotificationKinds } from '../../../test/notifications.js';
import { advanceClock, clock, db, dependencies } from '../../../test/testServer.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { MINUTE_MS } from '../../utils/time.js';
import { markSilentSellersOffline } from './markSilentSellersOffline.js';

function insertOnlineSellers(count) {
  return db.execute(sql`
    with new_users as (
      insert into users (role, name, phone, created_at)
      select 'seller', '', '', ${clock.getNow()} from generate_series(1, ${count})
      returning id
    )
    insert into seller_profiles (user_id, online, last_seen_at)
    select id, true, ${clock.getNow()} from new_users`);
}

it('takes a seller offline after 30 minutes without a ping', async () => {
  const seller = await createOnlineSeller();
  advanceClock(30 * MINUTE_MS);

  await markSilentSellersOffline(dependencies);

  expect((await getSellerRow(seller)).online).toBe(false);
});

it('keeps a seller online before 30 minutes have passed', async () => {
  const seller = await createOnlineSeller();
  advanceClock(30 * MINUTE_MS - 1);

  await markSilentSellersOffline(dependencies);

  expect((await getSellerRow(seller)).online).toBe(true);
});

it('notifies the seller once when two instances run the job', async () => {
  const seller = await createOnlineSeller();
  advanceClock(30 * MINUTE_MS);

  await Promise.all([
    markSilentSellersOffline(dependencies),
    markSilentSellersOffline(dependencies),
  ]);

  expect(await listNotificationKinds(seller)).toEqual(['offline_no_signal']);
});

it("leaves a silent seller's active order unchanged", async () => {
  const seller = await createOnlineSeller();
  const order = await createAcceptedOrder({ seller });
  advanceClock(30 * MINUTE_MS);

  await markSilentSellersOffline(dependencies);

  expect((await getOrder(seller, order)).status).toBe('accepted');
});

it('handles more sellers than one batch in one run', async () => {
  await insertOnlineSellers(501);
  advanceClock(30 * MINUTE_MS);

  await markSilentSellersOffline(dependencies);

  expect(await db.$count(sellerProfiles, eq(sellerProfiles.online, false))).toBe(501);
});
