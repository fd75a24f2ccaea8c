import { gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const PAGE_SIZE = 20;

/** One row beyond the page shows whether a next page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** A history is ordered by descending `sequence`, and its cursor is the last one returned. */
export function buildCursorFilter(sequence: PgColumn, cursor?: string): SQL | undefined {
  return cursor === undefined ? undefined : lt(sequence, Number(cursor));
}

/** A queue is ordered by ascending `sequence`. */
export function buildQueueCursorFilter(sequence: PgColumn, cursor?: string): SQL | undefined {
  return cursor === undefined ? undefined : gt(sequence, Number(cursor));
}

export function buildPage<Row extends { sequence: number }, Item>(
  rows: Row[],
  presentRow: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const hasNextPage = rows.length > PAGE_SIZE;
  return {
    items: pageRows.map(presentRow),
    nextCursor: hasNextPage ? String(pageRows.at(-1)?.sequence) : undefined,
  };
}
