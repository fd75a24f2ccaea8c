import type { InfiniteData } from '@tanstack/react-query';
import { isOrderOpen } from '../../services/api/orderStatus';
import type { Order, OrderPage } from '../../services/api/schema';

/** The loaded page at `cursor`, if all its orders have ended. New orders are on the first page. */
export function findEndedPage(
  history: InfiniteData<OrderPage> | undefined,
  cursor: string | undefined,
): OrderPage | undefined {
  if (!history || cursor === undefined) return undefined;
  const page = history.pages[history.pageParams.indexOf(cursor)];
  return page?.items.some(isOrderOpen) ? undefined : page;
}

/** Replaces or inserts `order`. An order that is older than the loaded pages changes nothing. */
export function upsertOrderInPages(pages: OrderPage[], order: Order): OrderPage[] {
  const isListed = pages.some(({ items }) => items.some(({ id }) => id === order.id));
  return isListed ? replaceOrder(pages, order) : insertOrder(pages, order);
}

function replaceOrder(pages: OrderPage[], order: Order): OrderPage[] {
  return pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === order.id ? order : item)),
  }));
}

function insertOrder(pages: OrderPage[], order: Order): OrderPage[] {
  const targetPage = pages.find(
    ({ items, nextCursor }) =>
      !nextCursor || items.some(({ createdAt }) => createdAt <= order.createdAt),
  );
  if (!targetPage) return pages;

  const items = [order, ...targetPage.items].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  return pages.map((page) => (page === targetPage ? { ...page, items } : page));
}
