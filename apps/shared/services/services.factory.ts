import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import type { Device } from '../types';
import { createCityApi } from './api/city.api';
import { createHttpClient } from './api/http.client';
import { createMemberApi, createSessionApi } from './api/member.api';
import { createCatalogService } from './catalog/catalog.service';
import { createCatalogStorage } from './catalog/catalog.storage';
import { createFeedbackService } from './feedback.service';
import { createLanguageService } from './language.service';
import { createMailLanguageService } from './member/mail-language.service';
import { createMemberService } from './member/member.service';
import { createSessionService } from './member/session.service';
import { createAccountQueries } from './queries/account.queries';
import { createCityQueries } from './queries/city.queries';
import { createCitySource } from './queries/city.source';
import { invalidateOnNewVersion } from './queries/query.invalidation';
import { QUERY_KEYS } from './queries/query.keys';
import { createQueryPersistence } from './queries/query.persistence';
import { createRetryingStorage } from './storage/persisted.store';
import { migrateStorage } from './storage/storage.migration';
import { createAlertOffer } from './stores/alert-offer.store';
import { createAppearanceStore } from './stores/appearance.store';
import { createEmailConfirmation } from './stores/email-confirmation.store';
import { createFeedFilterStore } from './stores/feed-filter.store';
import { createRecentSearches } from './stores/recent-searches.store';
import { createSheets } from './stores/sheet.store';
import { createToasts } from './stores/toast.store';

/** The composition root: builds every store and client for one instance of the app. */
export function createServices(device: Device, apiUrl: string) {
  // Separate databases, so that clearing or corrupting a cache cannot affect user data.
  const userDatabase = createAsyncStorage('placard');
  const responseDatabase = createAsyncStorage('placard-queries');
  const catalogDatabase = createAsyncStorage('placard-catalog');

  async function clearCaches(): Promise<void> {
    await Promise.allSettled([responseDatabase.clear(), catalogDatabase.clear()]);
    catalog.store.setState({ storedByteCount: null, problem: 'storageFailed' });
  }
  const userStorage = createRetryingStorage(userDatabase, clearCaches);
  const databases = { userDatabase, userStorage, responseDatabase };

  // Requests are always attempted, because their outcome is what determines the offline state.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const httpClient = createHttpClient(apiUrl);
  const cityApi = createCityApi(httpClient);
  const catalog = createCatalogService(
    cityApi,
    createCatalogStorage(catalogDatabase),
    device.clock,
  );
  const queryPersistence = createQueryPersistence(queryClient, catalog, databases);
  invalidateOnNewVersion(queryClient, catalog);

  const session = createSessionService(device.tokenStore, () =>
    queryPersistence.removeMemberQueries(),
  );
  const language = createLanguageService(userStorage, device);
  const getTranslator = () => language.store.getState().t;
  const toasts = createToasts();
  const sessionApi = createSessionApi(httpClient);
  const mailLanguage = createMailLanguageService({
    queryClient,
    getToken: session.getToken,
    getLanguage: () => language.store.getState().language,
    putLanguage: sessionApi.setLanguage,
  });
  const member = createMemberService({
    device,
    storage: userStorage,
    session,
    sessionApi,
    queryClient,
    toasts,
    getTranslator,
    clearPersonalData,
    onAccountDeleted: userId => alertOffer.removeOffer(userId),
  });
  const memberApi = createMemberApi(httpClient, {
    getToken: session.getToken,
    handleUnauthorized: member.handleUnauthorized,
  });
  const queries = {
    ...createAccountQueries(cityApi, memberApi, catalog),
    ...createCityQueries(createCitySource(catalog, httpClient), cityApi, device.clock),
  };
  const recentSearches = createRecentSearches(userStorage, device.clock);
  const feedback = createFeedbackService(userStorage, toasts, getTranslator, draft =>
    memberApi.sendFeedback({ ...draft, appVersion: device.appVersion }),
  );
  const appearanceStore = createAppearanceStore(userStorage);
  const feedFilterStore = createFeedFilterStore(userStorage);
  const alertOffer = createAlertOffer(userStorage);
  const emailConfirmation = createEmailConfirmation();

  async function clearPersonalData(): Promise<void> {
    recentSearches.clearSearches();
    feedback.clearDraft();
    feedFilterStore.setState({ neighborhood: null });
    alertOffer.clearLastSave();
    emailConfirmation.clearOutcome();
    // Cached responses reveal what the member searched for and opened.
    queryClient.removeQueries({ queryKey: QUERY_KEYS.search });
    await queryPersistence.removeResponses();
  }

  /** Loads what the first screen needs from storage. Rejects only if no messages can be loaded. */
  async function restoreState() {
    await migrateStorage({ ...databases, queryClient, queryPersistence }).catch(() => undefined);
    const stores = [
      appearanceStore,
      recentSearches.store,
      feedback.draftStore,
      member.store,
      feedFilterStore,
      alertOffer.offeredStore,
    ];
    await Promise.all([
      session.restoreSession(),
      language.restoreLanguage(),
      ...stores.map(async store => store.persist.rehydrate()),
    ]);
  }

  return {
    device,
    apiUrl,
    memberApi,
    queryClient,
    queryPersistence,
    queries,
    session,
    member,
    catalog,
    recentSearches,
    feedback,
    emailConfirmation,
    appearanceStore,
    feedFilterStore,
    alertOffer,
    connectionStore: httpClient.connectionStore,
    toasts,
    sheets: createSheets(),
    language,
    mailLanguage,
    restoreState,
  };
}

export type Services = ReturnType<typeof createServices>;
