import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Directory, Reply } from '@placard/domain';
import { DIRECTORY_FORMAT, encodeDirectory } from '@placard/domain/directory';
import { notFound } from '../../support/errors';
import type { Snapshot } from './snapshot.loader';

async function compressResponses({ listed, lastRefreshedAt, recordDate }: Snapshot) {
  const allBlocks = await encodeDirectory(listed);
  const header = {
    format: DIRECTORY_FORMAT,
    lastRefreshedAt,
    recordDate,
    blockCount: allBlocks.length,
  };
  const compressResponse = (blocks: string[]) =>
    promisify(gzip)(JSON.stringify({ data: { ...header, blocks } } satisfies Reply<Directory>), {
      level: 9,
    });

  const byBlock: Buffer[] = [];
  for (const block of allBlocks) byBlock.push(await compressResponse([block]));
  return { byBlock, complete: await compressResponse(allBlocks) };
}

const responsesBySnapshot = new WeakMap<Snapshot, ReturnType<typeof compressResponses>>();

/** Returns the gzipped response for `blockIndex`, or for all blocks if it is undefined. */
export async function getGzippedDirectory(
  snapshot: Snapshot,
  blockIndex?: number,
): Promise<Buffer> {
  const responses = responsesBySnapshot.get(snapshot) ?? compressResponses(snapshot);
  responsesBySnapshot.set(snapshot, responses);
  const { complete, byBlock } = await responses;
  const response = blockIndex === undefined ? complete : byBlock[blockIndex];
  if (!response) throw notFound('block');
  return response;
}
