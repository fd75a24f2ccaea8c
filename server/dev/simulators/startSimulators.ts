import { inArray } from 'drizzle-orm';
import { users } from '../../src/db/schema/users.js';
import type { ServiceContext } from '../../src/dependencies.js';
import { APPROVED_SELLER, NEW_SELLER, OVERDUE_SELLER } from '../seed/data/sellers.js';
import { SIMULATED_SELLERS } from '../seed/data/simulatedSellers.js';
import { SIMULATED_BUYER } from '../seed/data/users.js';
import { simulateBuyer } from './simulateBuyer.js';
import { simulateSeller } from './simulateSeller.js';
import { runSimulation, type SimulationOptions } from './simulation.js';

/** Returns a function that stops the simulators and waits for their requests in progress. */
export async function startSimulators(
  context: ServiceContext,
  { apiUrl, tickMs }: Pick<SimulationOptions, 'apiUrl' | 'tickMs'>,
): Promise<() => Promise<void>> {
  const testSellerIds = await findTestSellerIds(context);
  const abortController = new AbortController();
  const options = {
    apiUrl,
    tickMs,
    pixWebhookSecret: context.config.PIX_WEBHOOK_SECRET,
    signal: abortController.signal,
  };

  const simulations = [
    runSimulation(options, SIMULATED_BUYER.user, (buyer) => simulateBuyer(buyer, testSellerIds)),
    ...SIMULATED_SELLERS.map((seed) =>
      runSimulation(options, seed.user, (seller) => simulateSeller(seller, seed)),
    ),
  ];
  return async () => {
    abortController.abort();
    await Promise.all(simulations);
  };
}

// The API has no look-up by email, so this is the simulators' only direct database read.
async function findTestSellerIds({ db }: ServiceContext): Promise<string[]> {
  const emails = [APPROVED_SELLER.user.email, OVERDUE_SELLER.user.email, NEW_SELLER.email];
  const sellers = await db.select({ id: users.id }).from(users).where(inArray(users.email, emails));
  return sellers.map((seller) => seller.id);
}
