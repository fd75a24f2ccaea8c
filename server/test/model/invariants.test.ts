import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bills } from '../../src/db/schema/bills.js';
import { listCatalog } from '../factories/sellers.js';
import { db, setClock } from '../testServer.js';
import { calculateFeeCentsByPeriod, createModel } from './model.js';
import { runStep, stepArbitrary } from './steps.js';

const SEED = 20_270_320;
const SEQUENCE_COUNT = 10;
const MAX_STEP_COUNT = 80;

async function assertStockMatchesModel(model, seller) {
  for (const item of await listCatalog(seller)) {
    expect(item.stock).toBe(model.stockByItemId[item.id]);
    expect(item.stock).toBeGreaterThanOrEqual(0);
  }
}

async function assertAtMostOneActiveOrder(model, seller) {
  const { body: page } = await seller.client.get('/orders?status=open');
  const activeOrders = page.items.filter((order) => order.status !== 'pending');
  expect(activeOrders).toHaveLength(model.activeOrderCountBySellerId[seller.id]);
  expect(activeOrders.length).toBeLessThanOrEqual(1);
}

async function assertBillsMatchDeliveries(model, seller) {
  const { body: page } = await seller.client.get('/bills');
  const feeEntries = page.items
    .filter((bill) => bill.deliveredOrders > 0)
    .map((bill) => [bill.period, bill.feeCents]);
  expect(Object.fromEntries(feeEntries)).toEqual(calculateFeeCentsByPeriod(model, seller));
}

async function checkSequence(steps) {
  setClock('2027-03-28T12:00:00-03:00');
  const model = await createModel();

  for (const step of steps) {
    await runStep(model, step);
    for (const seller of model.sellers) {
      await assertStockMatchesModel(model, seller);
      await assertAtMostOneActiveOrder(model, seller);
    }
  }
  for (const seller of model.sellers) await assertBillsMatchDeliveries(model, seller);
}

it('keeps stock, active orders and bills consistent through random concurrent actions', async () => {
  const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });

  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
    seed: SEED,
    numRuns: SEQUENCE_COUNT,
    unbiased: true,
    // The interleaving of concurrent requests varies between runs, so shrinking is unreliable.
    endOnFailure: true,
  });

  // Sequences that never reach a closed bill would satisfy the invariants trivially.
  expect(await db.$count(bills)).toBeGreaterThan(0);
});
