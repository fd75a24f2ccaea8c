/** Options of an infinite query over a route with cursor pagination. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor?: string }>(page: Page): string | undefined =>
    page.nextCursor,
};

export function flattenPages<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
