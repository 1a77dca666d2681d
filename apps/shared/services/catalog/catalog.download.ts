import type { CatalogPart } from '@placard/domain';
import { BLOCK_COUNT, CATALOG_FORMAT } from '@placard/domain/catalog';
import { hasErrorCode } from '../api/api.error';
import type { CityApi } from '../api/city.api';
import type { CatalogStorage } from './catalog.storage';

export class UnknownFormatError extends Error {}

export function requireKnownFormat(format: number): void {
  if (format !== CATALOG_FORMAT) {
    throw new UnknownFormatError(`Catalog format is ${format}, expected ${CATALOG_FORMAT}`);
  }
}

export function createCatalogDownloader(cityApi: CityApi, storage: CatalogStorage) {
  /** Resolves to null if the server cannot update `version`, which then needs a full download. */
  async function fetchChanges(version: string): Promise<CatalogPart | null> {
    try {
      const changes = await cityApi.fetchCatalogChanges(version);
      requireKnownFormat(changes.format);
      return changes;
    } catch (error) {
      if (hasErrorCode(error, 'VERSION_GONE')) return null;
      throw error;
    }
  }

  async function fetchBlock(index: number): Promise<CatalogPart> {
    const block = await cityApi.fetchCatalogBlock(index);
    requireKnownFormat(block.format);
    await storage.writeBlock(index, block);
    return block;
  }

  /** A download can span imports. These changes bring all of `blocks` to one version. */
  async function fetchBlockChanges(blocks: CatalogPart[], versions: string[]) {
    const allChanges: CatalogPart[] = [];
    for (const version of versions) {
      const changes = await fetchChanges(version);
      if (!changes) {
        for (const [index, block] of blocks.entries()) {
          if (block.header.version === version) await storage.removeBlock(index);
        }
        throw new Error(`The blocks of version ${version} cannot be updated`);
      }
      allChanges.push(changes);
    }
    if (listVersions(allChanges).length > 1) {
      throw new Error(
        `The changes end at several versions: ${listVersions(allChanges).join(', ')}`,
      );
    }
    return allChanges;
  }

  /** Returns the parts of a whole catalog, reusing the blocks that an earlier attempt stored. */
  async function fetchAllParts(serverVersion: string, onProgress: (fraction: number) => void) {
    const blocks: CatalogPart[] = [];
    for (let index = 0; index < BLOCK_COUNT; index++) {
      onProgress(index / BLOCK_COUNT);
      blocks.push((await storage.readBlock(index)) ?? (await fetchBlock(index)));
    }
    const versions = listVersions(blocks);
    if (versions.every(version => version === serverVersion)) return blocks;
    return [...blocks, ...(await fetchBlockChanges(blocks, versions))];
  }

  return { fetchChanges, fetchAllParts };
}

function listVersions(parts: CatalogPart[]): string[] {
  return Array.from(new Set(parts.map(part => part.header.version)));
}
