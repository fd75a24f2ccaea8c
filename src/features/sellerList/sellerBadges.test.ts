import { buildCatalogItem, buildNearbySeller } from '../../../test/factories';
import { getSellerBadges } from './sellerBadges';

function buildSeller({ distanceKm = 1, isBusy = false, ...itemFields }) {
  return buildNearbySeller({ distanceKm, isBusy, lowestGasItem: buildCatalogItem(itemFields) });
}

function listBadges(...sellers) {
  return sellers.map((seller) => getSellerBadges(seller, sellers));
}

it('marks the closest seller and the cheapest seller', () => {
  const badges = listBadges(
    buildSeller({ distanceKm: 1, priceCents: 11_500 }),
    buildSeller({ distanceKm: 2, priceCents: 10_990 }),
  );

  expect(badges).toEqual([['closest'], ['bestPrice']]);
});

it('does not compare the prices of different sizes', () => {
  const badges = listBadges(
    buildSeller({ sizeLabel: '13 kg', priceCents: 11_500 }),
    buildSeller({ sizeLabel: '5 kg', priceCents: 6000 }),
  );

  expect(badges).toEqual([[], []]);
});

it('does not compare a refill with a new container', () => {
  const badges = listBadges(
    buildSeller({ isRefill: true, priceCents: 11_500 }),
    buildSeller({ isRefill: false, priceCents: 31_000 }),
  );

  expect(badges).toEqual([[], []]);
});

it('gives the badges of a busy seller to the best free seller', () => {
  const badges = listBadges(
    buildSeller({ distanceKm: 1, priceCents: 9000, isBusy: true }),
    buildSeller({ distanceKm: 2, priceCents: 10_000 }),
    buildSeller({ distanceKm: 3, priceCents: 11_000 }),
  );

  expect(badges).toEqual([[], ['closest', 'bestPrice'], []]);
});

it('gives no badge to the only seller', () => {
  expect(listBadges(buildSeller({}))).toEqual([[]]);
});
