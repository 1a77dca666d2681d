import { DAY_MS, inSlices, type Listing, type Meta } from '@placard/domain';
import { decodeDirectory, DIRECTORY_FORMAT } from '@placard/domain/directory';
import { buildSearchIndex, type SearchIndex } from '@placard/domain/search';
import { createStore } from 'zustand';
import type { CityApi } from '../api/city.api';
import type { DirectoryManifest, DirectoryStorage } from './directory.storage';

export interface LoadedDirectory {
  manifest: DirectoryManifest;
  listingsById: Map<string, Listing>;
}

interface DirectoryState {
  directory: LoadedDirectory | null;
  searchIndex: SearchIndex<Listing> | null;
  /** True until the stored directory is indexed, or is found to be missing. */
  isLoading: boolean;
}

type ServerVersion = Pick<Meta, 'source' | 'lastRefreshedAt'>;

function isCheckDue(manifest: DirectoryManifest | undefined, server: ServerVersion): boolean {
  if (!server.lastRefreshedAt) return false;
  if (!manifest) return true;
  const isOtherDatabase =
    server.source !== manifest.source || server.lastRefreshedAt < manifest.lastRefreshedAt;
  // The absolute value covers a device clock that was set back.
  return isOtherDatabase || Math.abs(Date.now() - manifest.checkedAt) >= DAY_MS;
}

/** Keeps every listed restaurant on the device, with a search index over them. */
export function createDirectoryService(
  cityApi: Pick<CityApi, 'fetchDirectory'>,
  storage: DirectoryStorage,
) {
  const store = createStore<DirectoryState>(() => ({
    directory: null,
    searchIndex: null,
    isLoading: true,
  }));
  let initialLoad: Promise<void> | undefined;
  let isSyncing = false;

  async function activateDirectory(manifest: DirectoryManifest, listings: Listing[]) {
    const listingsById = new Map<string, Listing>();
    await inSlices(listings.length, index => {
      const listing = listings[index]!;
      listingsById.set(listing.id, listing);
    });
    // Published before the index, so cached screens get the newer standings without waiting for it.
    store.setState({ directory: { manifest, listingsById } });
    store.setState({ searchIndex: await buildSearchIndex(listings) });
  }

  async function activateStoredDirectory() {
    try {
      const stored = await storage.readDirectory();
      if (stored) await activateDirectory(stored.manifest, await decodeDirectory(stored.blocks));
    } catch {
      // A corrupt directory stays unloaded, so the next sync downloads it without an ETag.
    }
    store.setState({ isLoading: false });
  }

  const loadDirectory = () => (initialLoad ??= activateStoredDirectory());

  async function downloadDirectory(source: string) {
    const current = store.getState().directory;
    const response = await cityApi.fetchDirectory(current?.manifest.etag);
    const checkedAt = Date.now();
    if (!response) {
      if (!current) return;
      const manifest = { ...current.manifest, source, checkedAt };
      store.setState({ directory: { ...current, manifest } });
      return storage.writeManifest(manifest);
    }

    const { format, lastRefreshedAt, blocks } = response.directory;
    if (format !== DIRECTORY_FORMAT || !lastRefreshedAt) return;
    const listings = await decodeDirectory(blocks);
    const blockLengths = blocks.map(block => block.length);
    const manifest = {
      format,
      etag: response.etag,
      source,
      lastRefreshedAt,
      checkedAt,
      blockLengths,
    };
    // With full storage, the new directory is still used until the app exits.
    await storage.writeDirectory(manifest, blocks).catch(() => undefined);
    await activateDirectory(manifest, listings);
  }

  /** Never rejects. After a failure the check is still due, so the next call retries. */
  async function syncDirectory(server: ServerVersion) {
    await loadDirectory();
    if (isSyncing || !isCheckDue(store.getState().directory?.manifest, server)) return;
    isSyncing = true;
    await downloadDirectory(server.source).catch(() => undefined);
    isSyncing = false;
  }

  return { store, loadDirectory, syncDirectory };
}
