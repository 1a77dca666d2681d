import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import type { Device } from '../types';
import { createCityApi } from './api/city.api';
import { createHttpClient } from './api/http.client';
import { createMemberApi } from './api/member.api';
import { createDirectoryService } from './directory/directory.service';
import { createDirectoryStorage } from './directory/directory.storage';
import { createListingUpdates } from './directory/listing-updates.store';
import { createSessionService } from './member/session.service';
import { createQueries } from './queries/query.options';
import { createQueryPersistence } from './queries/query.persistence';
import { createBoundedStorage } from './storage/bounded.storage';
import { createRetryingStorage } from './storage/persisted.store';
import { createAppearanceStore } from './stores/appearance.store';
import { createFeedbackDraft } from './stores/feedback-draft.store';
import { createRecentSearches } from './stores/recent-searches.store';
import { createToasts } from './stores/toast.store';

/** The composition root: builds every store and client for one instance of the app. */
export function createServices(device: Device, apiUrl: string) {
  // Separate databases, so that clearing or corrupting a cache cannot affect user data.
  const queryStorage = createBoundedStorage(createAsyncStorage('placard-queries'));
  const directoryDatabase = createAsyncStorage('placard-directory');
  const userStorage = createRetryingStorage(createAsyncStorage('placard'), () =>
    Promise.allSettled([queryStorage.clear(), directoryDatabase.clear()]),
  );

  // Requests are always attempted, because their outcome is what determines the offline state.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const queryPersistence = createQueryPersistence(queryClient, queryStorage);

  async function clearMemberData(): Promise<void> {
    const memberQueries = [queries.user, queries.favorites];
    await Promise.all(memberQueries.map(({ queryKey }) => queryPersistence.removeQuery(queryKey)));
  }

  const listingUpdates = createListingUpdates(
    createRetryingStorage(directoryDatabase, () => queryStorage.clear()),
    (): string => directory.store.getState().directory?.manifest.lastRefreshedAt ?? '',
  );
  const session = createSessionService(device.tokenStore, clearMemberData);
  const httpClient = createHttpClient(apiUrl);
  const cityApi = createCityApi(httpClient, listingUpdates.recordRestaurants);
  const memberApi = createMemberApi(httpClient, session, listingUpdates.recordRestaurants);
  const queries = createQueries(cityApi, memberApi);
  const directory = createDirectoryService(cityApi, createDirectoryStorage(directoryDatabase));
  const recentSearches = createRecentSearches(userStorage, device.clock);
  const feedbackDraft = createFeedbackDraft(userStorage);
  const appearanceStore = createAppearanceStore(userStorage);

  /** Loads what the first screen needs from storage. Never rejects. */
  async function restoreState() {
    const stores = [
      appearanceStore,
      recentSearches.store,
      feedbackDraft.store,
      listingUpdates.store,
    ];
    await Promise.all([
      session.restoreSession(),
      ...stores.map(async store => store.persist.rehydrate()),
    ]);
  }

  return {
    device,
    apiUrl,
    memberApi,
    queryClient,
    queryStorage,
    queryPersistence,
    queries,
    session,
    directory,
    listingUpdates,
    recentSearches,
    feedbackDraft,
    appearanceStore,
    connectionStore: httpClient.connectionStore,
    toasts: createToasts(),
    restoreState,
  };
}

export type Services = ReturnType<typeof createServices>;
