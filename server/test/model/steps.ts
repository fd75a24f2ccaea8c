import fc from 'fast-check';
import { listOpenOrders } from '../../src/modules/orders/openOrders.js';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time.js';
import { listCatalog } from '../factories/sellers.js';
import { dependencies } from '../testServer.js';
import * as actions from './actions.js';

const ORDER_ACTIONS = [
  actions.acceptOrder,
  actions.declineOrder,
  actions.pickUpAndDeliverOrder,
  actions.cancelOrder,
];

// 60 is a multiple of every small target count, so `index % targets.length` is uniform.
const indexArbitrary = fc.nat(59);

function defineCommand(weight: number, action, parameters = {}) {
  const arbitrary = fc.record({
    action: fc.constant(action),
    index: indexArbitrary,
    ...parameters,
  });
  return { weight, arbitrary };
}

const commandArbitrary = fc.oneof(
  defineCommand(6, actions.placeNewOrder, {
    quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 2 }),
  }),
  defineCommand(8, actions.acceptOrder),
  defineCommand(1, actions.declineOrder),
  defineCommand(5, actions.pickUpAndDeliverOrder),
  defineCommand(3, actions.cancelOrder, { role: fc.constantFrom('buyer', 'seller') }),
  defineCommand(4, actions.editCatalogItem, {
    itemIndex: fc.nat(1),
    stock: fc.nat(8),
    priceCents: fc.integer({ min: 1, max: 20_000 }),
  }),
  defineCommand(1, actions.setAvailability, { online: fc.constant(false) }),
  defineCommand(3, actions.setAvailability, { online: fc.constant(true) }),
  defineCommand(3, actions.advanceClockAndRunJobs, {
    durationMs: fc.constantFrom(MINUTE_MS / 2, MINUTE_MS, 45 * MINUTE_MS, 6 * DAY_MS),
  }),
);

/** A step is up to four commands that run concurrently. */
export const stepArbitrary = fc.array(commandArbitrary, { minLength: 1, maxLength: 4 });

export async function runStep(model, commands) {
  const catalogs = await Promise.all(model.sellers.map(listCatalog));
  const placementTargets = model.buyers.flatMap((buyer) =>
    model.sellers.map((seller, index) => ({ buyer, seller, catalog: catalogs[index] })),
  );
  const orderTargets = await listOrderTargets(model);

  await Promise.all(
    commands.map(async ({ action, index, ...parameters }) => {
      const targets = ORDER_ACTIONS.includes(action) ? orderTargets : placementTargets;
      if (targets.length > 0) await action(model, targets[index % targets.length], parameters);
    }),
  );
}

async function listOrderTargets(model) {
  const targets = [];
  for (const seller of model.sellers) {
    for (const order of await listOpenOrders(dependencies, seller)) {
      targets.push({ order, seller, buyer: model.buyers.find(({ id }) => id === order.buyerId) });
    }
  }
  return targets;
}
