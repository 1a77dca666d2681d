import { deriveTrackRecord, type Favorite } from '@placard/domain';
import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../queries/query.keys';
import type { QueryPersistence } from '../queries/query.persistence';

const LAYOUT_VERSION_KEY = 'layout-version';
const LAYOUT_VERSION = '2';

interface Version1Query {
  data: unknown;
  dataUpdatedAt: number;
}

interface MigrationContext {
  userDatabase: AsyncStorage;
  responseDatabase: AsyncStorage;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
}

/** Layout 1 had no track record. Its fields stay empty until the catalog or the API supplies them. */
function upgradeFavorite({ restaurant, ...favorite }: Favorite): Favorite {
  return {
    ...favorite,
    lastSeenInspectionDate: restaurant.lastInspectionDate,
    newInspection: false,
    restaurant: {
      ...restaurant,
      ...deriveTrackRecord([], restaurant, null),
      placeId: null,
      neighborhood: null,
    },
  };
}

async function copyMemberQueries({
  responseDatabase,
  queryClient,
  queryPersistence,
}: MigrationContext) {
  for (const queryKey of [QUERY_KEYS.user, QUERY_KEYS.favorites]) {
    const json = await responseDatabase.getItem(`v1:${hashKey(queryKey)}`);
    if (json === null) continue;
    const { data, dataUpdatedAt } = JSON.parse(json) as Version1Query;
    const upgraded =
      queryKey === QUERY_KEYS.favorites ? (data as Favorite[]).map(upgradeFavorite) : data;
    queryClient.setQueryData(queryKey, upgraded, { updatedAt: dataUpdatedAt });
    await queryPersistence.saveAccountQuery(queryKey);
    // The first screen then restores and refetches it, as on any other launch.
    queryClient.removeQueries({ queryKey });
  }
}

/**
 * Upgrades layout 1, which kept the member's queries in the response cache and had a directory
 * database. The session and the user's stores are the same in both layouts.
 */
export async function migrateStorage(context: MigrationContext): Promise<void> {
  const { userDatabase, responseDatabase } = context;
  if ((await userDatabase.getItem(LAYOUT_VERSION_KEY)) === LAYOUT_VERSION) return;
  // First, to free the space that the copies need.
  await createAsyncStorage('placard-directory').clear();
  // The server has the originals of these queries, so a corrupt one is dropped.
  await copyMemberQueries(context).catch(() => undefined);
  await responseDatabase.clear();
  await userDatabase.setItem(LAYOUT_VERSION_KEY, LAYOUT_VERSION);
}
