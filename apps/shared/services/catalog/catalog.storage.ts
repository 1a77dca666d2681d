import type { CatalogPart } from '@placard/domain';
import {
  CATALOG_FORMAT,
  type CatalogData,
  deserializeCatalog,
  serializeCatalog,
} from '@placard/domain/catalog';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import CRC32 from 'crc-32';

interface ChunkDescriptor {
  length: number;
  checksum: number;
}

interface Manifest {
  format: number;
  chunks: ChunkDescriptor[];
}

const MANIFEST_KEY = 'manifest';

const describeChunk = (text: string): ChunkDescriptor => ({
  length: text.length,
  checksum: CRC32.str(text),
});

/** Keys derive from the content, so writing a new version never overwrites the stored one. */
const getChunkKey = ({ length, checksum }: ChunkDescriptor) => `chunk:${length}:${checksum}`;

const getBlockKey = (index: number) => `block:${CATALOG_FORMAT}:${index}`;

/** Nearly all characters are ASCII, so the length approximates the size in bytes. */
const getByteCount = ({ chunks }: Manifest) => chunks.reduce((sum, { length }) => sum + length, 0);

/** Stores one catalog version in small chunks, and the blocks of an unfinished download. */
export function createCatalogStorage(storage: AsyncStorage) {
  async function readChunk(descriptor: ChunkDescriptor): Promise<string> {
    const key = getChunkKey(descriptor);
    const text = await storage.getItem(key);
    if (text?.length !== descriptor.length) throw new Error(`${key} has length ${text?.length}`);
    return text;
  }

  /**
   * Resolves to null if no catalog of this format is stored, and rejects if it is truncated.
   * Checksums take longer than loading, so the caller runs `verifyChecksums` afterwards.
   */
  async function readCatalog() {
    const manifest = JSON.parse((await storage.getItem(MANIFEST_KEY)) ?? 'null') as Manifest | null;
    if (manifest?.format !== CATALOG_FORMAT) return null;
    const { chunks } = manifest;

    async function verifyChecksums() {
      for (const descriptor of chunks) {
        const { checksum } = describeChunk(await readChunk(descriptor));
        if (checksum !== descriptor.checksum) {
          throw new Error(`${getChunkKey(descriptor)} has checksum ${checksum}`);
        }
      }
    }

    const result = await deserializeCatalog(chunks.length, index => readChunk(chunks[index]!));
    return { ...result, byteCount: getByteCount(manifest), verifyChecksums };
  }

  async function removeKeysExcept(retainedKeys: Set<string>) {
    await storage.removeMany((await storage.getAllKeys()).filter(key => !retainedKeys.has(key)));
  }

  /**
   * The manifest is written last, so a failed or interrupted write leaves the previous version
   * readable. Resolves to the stored size in bytes.
   */
  async function writeCatalog(data: CatalogData): Promise<number> {
    const previousKeys = new Set(await storage.getAllKeys());
    const manifest: Manifest = { format: CATALOG_FORMAT, chunks: [] };
    try {
      for (const text of serializeCatalog(data)) {
        const descriptor = describeChunk(text);
        await storage.setItem(getChunkKey(descriptor), text);
        manifest.chunks.push(descriptor);
      }
      await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    } catch (error) {
      await removeKeysExcept(previousKeys);
      throw error;
    }
    await removeKeysExcept(new Set([MANIFEST_KEY, ...manifest.chunks.map(getChunkKey)]));
    return getByteCount(manifest);
  }

  /** Resolves to null if the block is missing, unreadable or corrupt. */
  async function readBlock(index: number): Promise<CatalogPart | null> {
    const text = await storage.getItem(getBlockKey(index)).catch(() => null);
    const [checksum, json] = text?.split('\n') ?? [];
    return json && CRC32.str(json) === Number(checksum) ? (JSON.parse(json) as CatalogPart) : null;
  }

  /** Never rejects: a block that is not stored is downloaded again after an interruption. */
  async function writeBlock(index: number, block: CatalogPart): Promise<void> {
    const json = JSON.stringify(block);
    await storage.setItem(getBlockKey(index), `${CRC32.str(json)}\n${json}`).catch(() => undefined);
  }

  return {
    readCatalog,
    writeCatalog,
    removeCatalog: () => storage.removeItem(MANIFEST_KEY),
    readBlock,
    writeBlock,
    removeBlock: (index: number) => storage.removeItem(getBlockKey(index)),
  };
}

export type CatalogStorage = ReturnType<typeof createCatalogStorage>;
