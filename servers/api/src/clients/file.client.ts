import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Bytes, CitySource } from './city.source';

const CHUNK_BYTES = 64 * 1024;

async function* readBytes(path: string): Bytes {
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  try {
    // A failure of either stream reaches whoever reads the last one.
    yield* /\.gz$/i.test(path)
      ? pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
      : file;
  } catch (cause) {
    throw new Error(`Cannot read ${basename(path)} to its end`, { cause });
  }
}

/** A saved export, `.csv` or `.csv.gz`. */
export function openCityFile(path: string): CitySource {
  return { name: basename(path), documents: () => [readBytes(path)] };
}
