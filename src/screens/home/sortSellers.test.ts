import { buildCatalogItem, buildNearbySeller } from '../../../test/factories';
import { sortSellers } from './sortSellers';

function buildSeller(id, { priceCents = 11_500, ...fields }) {
  return buildNearbySeller({ id, lowestGasItem: buildCatalogItem({ priceCents }), ...fields });
}

function listSortedIds(sellers, sortOrder, sizeLabel = null) {
  return sortSellers(sellers, sortOrder, sizeLabel).map(({ id }) => id);
}

it('sorts by price, with a seller without gas last', () => {
  const sellers = [
    buildSeller('noGas', { lowestGasItem: null }),
    buildSeller('expensive', { priceCents: 12_000 }),
    buildSeller('cheap', { priceCents: 10_000 }),
  ];

  expect(listSortedIds(sellers, 'cheapest')).toEqual(['cheap', 'expensive', 'noGas']);
});

it('sorts by rating and then by the number of ratings', () => {
  const sellers = [
    buildSeller('unrated', { ratingAvg: 0, ratingCount: 0 }),
    buildSeller('ratedOnce', { ratingAvg: 5, ratingCount: 1 }),
    buildSeller('ratedOften', { ratingAvg: 5, ratingCount: 40 }),
  ];

  expect(listSortedIds(sellers, 'bestRated')).toEqual(['ratedOften', 'ratedOnce', 'unrated']);
});

it('lists a seller who lacks the filtered size after a farther one who has it', () => {
  const sellers = [
    buildSeller('near', { distanceKm: 1, lowestGasItem: null }),
    buildSeller('far', { distanceKm: 4 }),
  ];

  expect(listSortedIds(sellers, 'nearest', '13 kg')).toEqual(['far', 'near']);
});
