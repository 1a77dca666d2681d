import { DAY_MS, type Meta } from '@placard/domain';
import type { Catalog } from '@placard/domain/catalog';

/** Longer than the interval at which /meta is polled, and much shorter than a day. */
const CONFIRMATION_LIFETIME_MS = 3_600_000;

export type ServerVersion = Pick<Meta, 'catalogFormat' | 'catalogVersion' | 'lastRefreshedAt'>;

export interface CatalogState {
  /** The device's copy. */
  catalog: Catalog | null;
  /** What the server last reported in this launch. `checkedAt` is device time in epoch milliseconds. */
  server: (ServerVersion & { checkedAt: number }) | null;
  /** From 0 to 1 during a full download, else null. */
  progress: number | null;
  /** Null unless a copy is in storage. */
  storedByteCount: number | null;
  problem: 'downloadFailed' | 'storageFailed' | 'unknownFormat' | null;
  /** The number of consecutive failed downloads. */
  failureCount: number;
  /** What answered the last query. `outdatedDevice` is a copy that was known to be behind. */
  lastSource: 'device' | 'outdatedDevice' | 'api';
}

export function isBehind({ catalog, server }: CatalogState): boolean {
  return server !== null && server.catalogVersion !== catalog?.header.version;
}

/** The only rule that decides whether the device's copy or the API answers a query. */
export function chooseSource(state: CatalogState, canServerAnswer: boolean): 'device' | 'api' {
  return state.catalog && (!isBehind(state) || !canServerAnswer) ? 'device' : 'api';
}

/** True if screens show a copy that could be mistaken for today's, so they must give its date. */
export function needsDateLabel(state: CatalogState, isOffline: boolean, now: Date): boolean {
  const { catalog, server, lastSource } = state;
  if (!catalog) return false;
  const isOld = now.getTime() - Date.parse(catalog.header.lastRefreshedAt ?? '') > DAY_MS;
  if (isBehind(state)) {
    return isOffline || lastSource === 'outdatedDevice' || (isOld && lastSource === 'device');
  }
  const isConfirmed =
    server !== null && now.getTime() - server.checkedAt < CONFIRMATION_LIFETIME_MS;
  return isOld && !isConfirmed;
}
