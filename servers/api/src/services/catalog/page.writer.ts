import type { Page } from '@placard/domain';

// Serializing restaurants takes longer than searching them. Each is serialized once per import,
// and a page is a concatenation of those buffers.

const PAGE_PREFIX = Buffer.from('{"data":[');
const SEPARATOR = Buffer.from(',');

/** `serializeItem` returns the chunks that make up one item's JSON. */
export function writePage<Item>(
  { data, ...fields }: Page<Item>,
  serializeItem: (item: Item) => Buffer[],
): Buffer {
  const chunks: Buffer[] = [PAGE_PREFIX];
  for (const item of data) {
    if (chunks.length > 1) chunks.push(SEPARATOR);
    chunks.push(...serializeItem(item));
  }
  chunks.push(Buffer.from(`],${JSON.stringify(fields).slice(1)}`));
  return Buffer.concat(chunks);
}
