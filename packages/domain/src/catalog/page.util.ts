import { DEFAULT_PAGE_SIZE } from '../core';
import type { Page } from '../schemas';

/** `cursor` is the offset of the page's first item. */
export function getPageRange({ cursor, limit }: { cursor?: string; limit?: number }) {
  return { offset: Number(cursor ?? 0), limit: limit ?? DEFAULT_PAGE_SIZE };
}

export function buildPage<Item>(data: Item[], offset: number, total: number): Page<Item> {
  const nextOffset = offset + data.length;
  return { data, total, nextCursor: nextOffset < total ? String(nextOffset) : null };
}
