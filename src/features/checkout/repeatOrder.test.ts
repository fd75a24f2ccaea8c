import { buildCatalogItem } from '../../../test/factories';
import { repeatOrder } from './repeatOrder';

const gas = buildCatalogItem({ id: 'gas' });
const water = buildCatalogItem({ id: 'water', category: 'water', sizeLabel: '20 L' });

function buildOrderItem({ category, sizeLabel, isRefill }, qty = 1) {
  return { catalogItemId: 'item-of-another-seller', category, sizeLabel, isRefill, qty };
}

it('repeats every item with its quantity, gas first', () => {
  const { lines } = repeatOrder([buildOrderItem(water, 3), buildOrderItem(gas, 2)], [water, gas]);

  expect(lines).toEqual([
    { item: gas, qty: 2 },
    { item: water, qty: 3 },
  ]);
});

it('adds no gas to an order of water', () => {
  expect(repeatOrder([buildOrderItem(water)], [gas, water]).lines).toEqual([
    { item: water, qty: 1 },
  ]);
});

it.each([
  ['of another size', { sizeLabel: '10 L' }],
  ['with a new container', { isRefill: false }],
  ['out of stock', { stock: 0 }],
])('reports a water refill as missing when the only water is %s', (_, fields) => {
  const items = [buildOrderItem(gas), buildOrderItem(water)];

  const { missingItems } = repeatOrder(items, [gas, { ...water, ...fields }]);

  expect(missingItems).toEqual([buildOrderItem(water)]);
});

it('selects the cheaper of two matching items', () => {
  const cheaperGas = { ...gas, id: 'cheaper', priceCents: gas.priceCents - 1 };

  expect(repeatOrder([buildOrderItem(gas)], [gas, cheaperGas]).mainItem).toBe(cheaperGas);
});

it('merges two brands of one product into one line', () => {
  const { lines } = repeatOrder([buildOrderItem(gas, 1), buildOrderItem(gas, 2)], [gas]);

  expect(lines).toEqual([{ item: gas, qty: 3 }]);
});

it("returns null for a catalog without the order's gas", () => {
  expect(repeatOrder([buildOrderItem(water), buildOrderItem(gas)], [water])).toBeNull();
});
