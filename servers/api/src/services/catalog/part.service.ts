import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import {
  appendToGroup,
  type CatalogPart,
  compareText,
  memoize,
  type Reply,
  runInSlices,
} from '@placard/domain';
import { BLOCK_COUNT, type CatalogEntry, encodePart } from '@placard/domain/catalog';
import { findRunIdByVersion } from '../../db/repositories/import-run.repository';
import { createError, createNotFoundError, HttpError } from '../../support/errors';
import { memoizeWeakly } from '../../support/memoize';
import type { Context } from '../context';
import { getRunVersion, selectDescriptions, type Snapshot } from './snapshot.loader';

/** About a quarter of the city. Past it, a full download is faster to apply and can be resumed. */
const MAX_CHANGED_RESTAURANTS = 8000;

/** A response body in both encodings. Requests share the buffers, so slow readers cost no memory. */
export interface EncodedBody {
  identity: Buffer;
  gzip: Buffer;
}

/** Neighbors have similar cells, so this order compresses best. */
function compareByAddress(a: CatalogEntry, b: CatalogEntry): number {
  return (
    compareText(a.zip ?? '', b.zip ?? '') ||
    compareText(a.street ?? '', b.street ?? '') ||
    compareText(a.building ?? '', b.building ?? '')
  );
}

async function encodeBody(
  { reader, header }: Snapshot,
  rows: number[],
  descriptions: CatalogPart['descriptions'],
): Promise<EncodedBody> {
  const entries: CatalogEntry[] = [];
  await runInSlices(rows.length, index => entries.push(reader.readEntry(rows[index]!)));
  const data = await encodePart({ header, descriptions }, entries.sort(compareByAddress));
  const identity = Buffer.from(JSON.stringify({ data } satisfies Reply<CatalogPart>));
  return { identity, gzip: await promisify(gzip)(identity, { level: 9 }) };
}

/** A row's block depends only on the row, so blocks of different versions can be combined. */
const groupRowsByBlock = memoizeWeakly(async ({ data, reader }: Snapshot) => {
  const rowsByBlock = new Map<number, number[]>();
  await runInSlices(data.encodedEntries.length, row =>
    appendToGroup(rowsByBlock, Number(reader.readZip(row)) % BLOCK_COUNT, row),
  );
  return rowsByBlock;
});

const getBlockEncoder = memoizeWeakly((snapshot: Snapshot) =>
  memoize(async (blockIndex: number) => {
    const rows = (await groupRowsByBlock(snapshot)).get(blockIndex) ?? [];
    return encodeBody(snapshot, rows, blockIndex === 0 ? snapshot.data.descriptions : {});
  }),
);

const getChangesEncoder = memoizeWeakly((snapshot: Snapshot) =>
  memoize(async (afterRunId: number) => {
    const changes = snapshot.changedIds.filter(({ runId }) => runId > afterRunId);
    if (changes.length > MAX_CHANGED_RESTAURANTS) return null;
    const rows = changes.map(({ id }) => snapshot.reader.findRow(id)!);
    return encodeBody(snapshot, rows, selectDescriptions(snapshot.descriptions, afterRunId));
  }),
);

export function getCatalogBlock(snapshot: Snapshot, blockIndex: number): Promise<EncodedBody> {
  if (snapshot.runId === 0) throw createNotFoundError('catalog');
  return getBlockEncoder(snapshot)(blockIndex);
}

/** Returns every restaurant that changed after version `since`. */
export async function getCatalogChanges(
  { db }: Context,
  snapshot: Snapshot,
  since: string,
): Promise<EncodedBody> {
  const runVersion = getRunVersion(since);
  const run = snapshot.recentRuns.find(({ version }) => version === runVersion);
  const body = run && (await getChangesEncoder(snapshot)(run.id));
  if (body) return body;

  // For a few seconds after an import, another replica can be ahead of this one.
  if (!run && ((await findRunIdByVersion(db, runVersion)) ?? 0) > snapshot.runId) {
    throw createError('recordsLoading');
  }
  throw new HttpError(410, 'VERSION_GONE', 'That version cannot be updated. Download every block.');
}
