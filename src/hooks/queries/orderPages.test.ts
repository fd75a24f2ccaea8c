import { buildOrder } from '../../../test/factories';
import { findEndedPage, upsertOrderInPages } from './orderPages';

function buildOrderOnDay(day, fields = {}) {
  return buildOrder({ id: day, createdAt: `2027-01-0${day}T12:00:00.000Z`, ...fields });
}

function listIds(pages) {
  return pages.map(({ items }) => items.map(({ id }) => id).join());
}

const PAGES = [
  { items: [buildOrderOnDay(8), buildOrderOnDay(6)], nextCursor: '6' },
  { items: [buildOrderOnDay(4), buildOrderOnDay(2)], nextCursor: '2' },
];

it('replaces a listed order', () => {
  const order = buildOrderOnDay(4, { status: 'delivered' });

  const pages = upsertOrderInPages(PAGES, order);

  expect(pages[1].items).toMatchObject([{ id: 4, status: 'delivered' }, { id: 2 }]);
});

it.each([
  { day: 9, expectedIds: ['9,8,6', '4,2'] },
  { day: 7, expectedIds: ['8,7,6', '4,2'] },
  { day: 5, expectedIds: ['8,6', '5,4,2'] },
])('inserts an order of day $day by its creation time', ({ day, expectedIds }) => {
  expect(listIds(upsertOrderInPages(PAGES, buildOrderOnDay(day)))).toEqual(expectedIds);
});

it('ignores an order that belongs to a page that is not loaded', () => {
  expect(upsertOrderInPages(PAGES, buildOrderOnDay(1))).toEqual(PAGES);
});

it('inserts the first order into an empty history', () => {
  expect(listIds(upsertOrderInPages([{ items: [] }], buildOrderOnDay(1)))).toEqual(['1']);
});

it('does not reuse a loaded page that holds an open order', () => {
  const pages = [PAGES[0], { items: [buildOrderOnDay(4, { status: 'on_the_way' })] }];

  expect(findEndedPage({ pages, pageParams: [undefined, '6'] }, '6')).toBeUndefined();
});
