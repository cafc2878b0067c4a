import { PAGE_SIZE } from '@/constants/limits';

/** nextCursor is the sortKey that the next page starts after, or null on the last page. */
export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Sorts above every sortKey, each of which starts with a digit. */
export const FIRST_PAGE_CURSOR = '~';

/** The extra row tells whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** rows is the result of a query ordered by sortKey and limited to PAGE_QUERY_LIMIT. */
export function toPage<Row extends { sortKey: string }, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(toItem), nextCursor: lastRow?.sortKey ?? null };
}
