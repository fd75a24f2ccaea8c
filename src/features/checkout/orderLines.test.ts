import { array, assert, integer, option, property, record } from 'fast-check';
import { buildAddress, buildCatalogItem, buildSellerDetail } from '../../../test/factories';
import { checkOrder } from './checkOrder';
import { buildOrderInput } from './orderInput';
import { acceptChanges, checkLines, setQty } from './orderLines';

const item = buildCatalogItem({ priceCents: 11_500, stock: 5 });

it.each([
  ['an unchanged item', [item], 3, []],
  ['an item that left the catalog', [], 0, ['removed']],
  ['an item without stock', [{ ...item, stock: 0 }], 0, ['outOfStock']],
  ['a stock below the quantity', [{ ...item, stock: 2 }], 2, ['stockShort']],
  ['a higher price', [{ ...item, priceCents: 12_000 }], 3, ['priceChanged']],
  ['a lower price', [{ ...item, priceCents: 11_000 }], 3, ['priceChanged']],
])('checks a line of 3 units against %s', (_, catalog, qty, changes) => {
  expect(checkLines([{ item, qty: 3 }], catalog)).toMatchObject([{ qty, changes }]);
});

it('keeps the accepted price when the quantity changes', () => {
  const lines = setQty([{ item, qty: 1 }], { ...item, priceCents: 12_000 }, 2);

  expect(lines).toMatchObject([{ item: { priceCents: 11_500 }, qty: 2 }]);
});

it('removes a line whose quantity is set to 0', () => {
  expect(setQty([{ item, qty: 1 }], item, 0)).toEqual([]);
});

it('sends the subtotal that it shows, however the catalog changed', () => {
  const catalogFields = record({
    priceCents: integer({ min: 1, max: 1_000_000 }),
    stock: integer({ min: 0, max: 12 }),
  });
  const lineCases = array(
    record({ qty: integer({ min: 1, max: 10 }), currentFields: option(catalogFields) }),
    { minLength: 1, maxLength: 20 },
  );

  assert(
    property(lineCases, (cases) => {
      const lines = cases.map(({ qty }, index) => ({ item: { ...item, id: `${index}` }, qty }));
      const catalog = cases.flatMap(({ currentFields }, index) =>
        currentFields ? [{ ...lines[index].item, ...currentFields }] : [],
      );
      const seller = buildSellerDetail({ catalog });

      const { checkedLines, subtotalCents } = checkOrder(lines, { data: seller });
      const cart = { seller, lines: acceptChanges(checkedLines) };

      expect(buildOrderInput(cart, buildAddress(), {}).expectedSubtotalCents).toBe(subtotalCents);
    }),
    { seed: 1 },
  );
});
