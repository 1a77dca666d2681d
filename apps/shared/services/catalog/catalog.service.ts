import type { Clock } from '@placard/domain';
import {
  applyParts,
  type CatalogData,
  EMPTY_CATALOG_DATA,
  openCatalog,
} from '@placard/domain/catalog';
import { createStore } from 'zustand';
import type { CityApi } from '../api/city.api';
import {
  createCatalogDownloader,
  requireKnownFormat,
  UnknownFormatError,
} from './catalog.download';
import { type CatalogState, isBehind, type ServerVersion } from './catalog.state';
import type { CatalogStorage } from './catalog.storage';

/** The share of `progress` that is network transfer. The rest is indexing. */
const TRANSFER_SHARE = 0.5;

/** Loads the stored catalog, and keeps it at the version that the server reports. */
export function createCatalogService(cityApi: CityApi, storage: CatalogStorage, clock: Clock) {
  const downloader = createCatalogDownloader(cityApi, storage);
  const store = createStore<CatalogState>(() => ({
    catalog: null,
    server: null,
    progress: null,
    storedByteCount: null,
    problem: null,
    failureCount: 0,
    lastSource: 'device',
  }));
  let isDownloadEnabled = false;
  let initialLoad: Promise<void> | undefined;
  let verification = Promise.resolve();
  let lastSync = Promise.resolve();

  /** With full storage, the catalog still answers from memory until the app exits. */
  async function saveCatalog(data: CatalogData) {
    try {
      store.setState({ storedByteCount: await storage.writeCatalog(data) });
    } catch {
      store.setState({ problem: 'storageFailed' });
    }
  }

  async function discardCorruptCatalog() {
    store.setState({ catalog: null, storedByteCount: null });
    await storage.removeCatalog().catch(() => undefined);
    void syncCatalog();
  }

  async function openStoredCatalog() {
    const stored = await storage.readCatalog();
    if (!stored) return;
    store.setState({ catalog: openCatalog(stored.data), storedByteCount: stored.byteCount });
    verification = stored
      .verifyChecksums()
      .then(
        () => (stored.isIndexRebuilt ? saveCatalog(stored.data) : undefined),
        discardCorruptCatalog,
      );
  }

  /** Never rejects. */
  const loadCatalog = () => (initialLoad ??= openStoredCatalog().catch(discardCorruptCatalog));

  async function downloadCatalog(serverVersion: string): Promise<CatalogData> {
    const parts = await downloader.fetchAllParts(serverVersion, fraction =>
      store.setState({ progress: TRANSFER_SHARE * fraction }),
    );
    return applyParts(EMPTY_CATALOG_DATA, parts, appliedCount => {
      // Sorting and storing the index count as one more part.
      const fraction = appliedCount / (parts.length + 1);
      store.setState({ progress: TRANSFER_SHARE + (1 - TRANSFER_SHARE) * fraction });
    });
  }

  /** Resolves to null if a full download is needed and is not enabled. */
  async function fetchNextVersion(serverVersion: string): Promise<CatalogData | null> {
    const version = store.getState().catalog?.header.version;
    const changes = version && (await downloader.fetchChanges(version));
    // Changes must not be applied to a corrupt copy, which would then be stored as valid.
    await verification;
    const { catalog } = store.getState();
    if (catalog && changes) return applyParts(catalog.data, [changes]);
    return isDownloadEnabled ? downloadCatalog(serverVersion) : null;
  }

  async function updateCatalog() {
    const state = store.getState();
    const { server } = state;
    if (!server?.catalogVersion || !isBehind(state) || state.problem === 'unknownFormat') return;
    requireKnownFormat(server.catalogFormat);
    const data = await fetchNextVersion(server.catalogVersion);
    if (!data) return;

    // A proxy or a replica can serve /meta and the catalog from different imports. The later wins.
    const { version: catalogVersion, lastRefreshedAt } = data.header;
    const { catalog, server: latestReport } = store.getState();
    const reported = latestReport ?? server;
    const isNewVersion = catalogVersion !== catalog?.header.version;
    const isLatest = (lastRefreshedAt ?? '') >= (reported.lastRefreshedAt ?? '');
    store.setState({
      catalog: isNewVersion ? openCatalog(data) : catalog,
      server: isLatest ? { ...reported, catalogVersion, lastRefreshedAt } : reported,
      failureCount: isLatest ? 0 : state.failureCount + 1,
      problem: null,
      lastSource: 'device',
    });
    if (isNewVersion) await saveCatalog(data);
  }

  function recordFailure(error: unknown) {
    if (error instanceof UnknownFormatError) return store.setState({ problem: 'unknownFormat' });
    store.setState(({ failureCount }) => ({
      problem: 'downloadFailed',
      failureCount: failureCount + 1,
    }));
  }

  /** Runs after any sync in progress. Never rejects. */
  function syncCatalog(): Promise<void> {
    lastSync = lastSync
      .then(loadCatalog)
      .then(updateCatalog)
      .catch(recordFailure)
      .finally(() => store.setState({ progress: null }));
    return lastSync;
  }

  function setServerVersion({ catalogFormat, catalogVersion, lastRefreshedAt }: ServerVersion) {
    const { server, problem } = store.getState();
    const isNewFormat = catalogFormat !== server?.catalogFormat;
    store.setState({
      server: { catalogFormat, catalogVersion, lastRefreshedAt, checkedAt: clock().getTime() },
      problem: isNewFormat && problem === 'unknownFormat' ? null : problem,
    });
    return syncCatalog();
  }

  /** Until this is called, a stored copy is updated but no full download starts. */
  function enableDownload() {
    if (isDownloadEnabled) return;
    isDownloadEnabled = true;
    void syncCatalog();
  }

  return { store, loadCatalog, setServerVersion, enableDownload };
}

export type CatalogService = ReturnType<typeof createCatalogService>;
