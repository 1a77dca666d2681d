import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Directory, Reply } from '@placard/domain';
import { DIRECTORY_FORMAT, encodeDirectory } from '@placard/domain/directory';
import type { Snapshot } from './snapshot.loader';

const packed = new WeakMap<Snapshot, Promise<Buffer>>();

async function pack({ listed, lastRefreshedAt, recordDate }: Snapshot): Promise<Buffer> {
  const blocks = await encodeDirectory(listed);
  const reply: Reply<Directory> = {
    data: { format: DIRECTORY_FORMAT, lastRefreshedAt, recordDate, blocks },
  };
  return promisify(gzip)(JSON.stringify(reply), { level: 9 });
}

/** The offline directory's whole reply, gzipped once for each import. */
export function gzippedDirectory(snapshot: Snapshot): Promise<Buffer> {
  let reply = packed.get(snapshot);
  if (!reply) packed.set(snapshot, (reply = pack(snapshot)));
  return reply;
}
