import { buildCatalogItem } from '../../../test/factories';
import { findWaterOption, listGasOptions } from './quickOrderOptions';

const selectedItem = buildCatalogItem({ sizeLabel: '13 kg' });

it('offers the cheapest item in stock of another size', () => {
  const expectedItem = buildCatalogItem({ id: 'a', sizeLabel: '45 kg', priceCents: 44_000 });
  const catalog = [
    buildCatalogItem({ id: 'b', sizeLabel: '45 kg', priceCents: 45_000 }),
    buildCatalogItem({ id: 'c', sizeLabel: '45 kg', priceCents: 43_000, stock: 0 }),
    expectedItem,
  ];

  expect(listGasOptions(catalog, selectedItem)).toEqual([selectedItem, expectedItem]);
});

it('lists refills by weight, then new containers', () => {
  const newContainer = buildCatalogItem({ id: 'a', sizeLabel: '5 kg', isRefill: false });
  const smallRefill = buildCatalogItem({ id: 'b', sizeLabel: '8 kg' });

  const options = listGasOptions([newContainer, selectedItem, smallRefill], selectedItem);

  expect(options).toEqual([smallRefill, selectedItem, newContainer]);
});

it('prefers a water refill to water with a new container', () => {
  const newContainer = buildCatalogItem({ id: 'a', category: 'water', isRefill: false });
  const refill = buildCatalogItem({ id: 'b', category: 'water' });

  expect(findWaterOption([newContainer, refill])).toBe(refill);
});
