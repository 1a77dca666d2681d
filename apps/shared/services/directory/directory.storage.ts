import { DIRECTORY_FORMAT } from '@placard/domain/directory';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export interface DirectoryManifest {
  format: number;
  etag: string;
  source: string;
  lastRefreshedAt: string;
  /** Device time, in epoch milliseconds, at which the server last confirmed this version. */
  checkedAt: number;
  blockLengths: number[];
}

const MANIFEST_KEY = 'manifest';

const getBlockKeys = ({ lastRefreshedAt, blockLengths }: DirectoryManifest) =>
  blockLengths.map((_, index) => `block:${lastRefreshedAt}:${index}`);

/** Stores one value per block, which keeps each value far below Android's 2 MB limit. */
export function createDirectoryStorage(storage: AsyncStorage) {
  /** Resolves to null if nothing is stored in the current format. Rejects if it is corrupt. */
  async function readDirectory() {
    const json = await storage.getItem(MANIFEST_KEY);
    const manifest = JSON.parse(json ?? 'null') as DirectoryManifest | null;
    if (manifest?.format !== DIRECTORY_FORMAT) return null;

    const blocks: string[] = [];
    for (const [index, key] of getBlockKeys(manifest).entries()) {
      const block = (await storage.getItem(key)) ?? '';
      const expectedLength = manifest.blockLengths[index];
      if (block.length !== expectedLength) {
        throw new Error(`${key} has length ${block.length}, expected ${expectedLength}`);
      }
      blocks.push(block);
    }
    return { manifest, blocks };
  }

  function writeManifest(manifest: DirectoryManifest) {
    return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  }

  /** The manifest is written last, so an interrupted write leaves the previous version readable. */
  async function writeDirectory(manifest: DirectoryManifest, blocks: string[]) {
    const blockKeys = getBlockKeys(manifest);
    for (const [index, key] of blockKeys.entries()) await storage.setItem(key, blocks[index] ?? '');
    await writeManifest(manifest);
    const storedKeys = await storage.getAllKeys();
    await storage.removeMany(
      storedKeys.filter(key => key.startsWith('block:') && !blockKeys.includes(key)),
    );
  }

  return { readDirectory, writeManifest, writeDirectory };
}

export type DirectoryStorage = ReturnType<typeof createDirectoryStorage>;
