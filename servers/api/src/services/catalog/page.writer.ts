import { DEFAULT_PAGE_SIZE } from '@placard/domain/schemas';

// Serializing restaurants takes longer than searching them. Each is serialized once per import,
// and a page is a concatenation of those buffers.

const PAGE_PREFIX = Buffer.from('{"data":[');
const SEPARATOR = Buffer.from(',');

/** Returns the JSON of `value` without its closing brace, so that more fields can follow. */
export function serializeOpenObject(value: object): Buffer {
  return Buffer.from(JSON.stringify(value).slice(0, -1));
}

/** `cursor` is the offset of the page's first item. */
export function getPageRange({
  cursor,
  limit = DEFAULT_PAGE_SIZE,
}: {
  cursor?: string;
  limit?: number;
}) {
  return { offset: Number(cursor ?? 0), limit };
}

/** Each element of `items` is the list of chunks that make up one item's JSON. */
export function writePage(items: Buffer[][], offset: number, total: number): Buffer {
  const nextOffset = offset + items.length;
  const nextCursor = nextOffset < total ? `"${nextOffset}"` : null;
  const chunks: Buffer[] = [PAGE_PREFIX];
  for (const item of items) {
    if (chunks.length > 1) chunks.push(SEPARATOR);
    chunks.push(...item);
  }
  chunks.push(Buffer.from(`],"total":${total},"nextCursor":${nextCursor}}`));
  return Buffer.concat(chunks);
}
