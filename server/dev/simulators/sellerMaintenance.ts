import { randomUUID } from 'node:crypto';
import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils';
import type { Page } from '../../src/db/pagination.js';
import type { MonthlyBill, PixCode } from '../../src/modules/billing/schemas.js';
import type { CatalogItem } from '../../src/modules/catalog/schemas.js';
import type { CatalogItemSeed } from '../seed/data/products.js';
import type { SimulatedUser } from './simulation.js';

/** Returns each item to its seeded stock, so the low-stock and sold-out examples stay as they are. */
export async function restockCatalog(
  { sendRequest }: SimulatedUser,
  seedItems: CatalogItemSeed[],
): Promise<void> {
  const catalog = await sendRequest<Page<CatalogItem>>('GET', '/catalog');
  const items = catalog.items.flatMap((item) => {
    const seedItem = seedItems.find(
      ({ name, sizeLabel }) => name === item.name && sizeLabel === item.sizeLabel,
    );
    return seedItem && item.stock < seedItem.stock ? [{ ...item, stock: seedItem.stock }] : [];
  });
  await sendRequest('PUT', '/catalog', { items });
}

/** Calls the webhook as the bank would, since an overdue bill keeps a seller offline. */
export async function payOverdueBills({
  sendRequest,
  pixWebhookSecret,
}: SimulatedUser): Promise<void> {
  const bills = await sendRequest<Page<MonthlyBill>>('GET', '/bills');
  for (const bill of bills.items.filter(({ status }) => status === 'overdue')) {
    const { payload, amountCents } = await sendRequest<PixCode>('GET', `/bills/${bill.id}/pix`);
    const transfer = {
      endToEndId: randomUUID(),
      txid: getPixPayloadInfo(payload)?.txid,
      valor: (amountCents / 100).toFixed(2),
    };
    await sendRequest('POST', `/webhooks/${pixWebhookSecret}/pix`, { pix: [transfer] });
  }
}
