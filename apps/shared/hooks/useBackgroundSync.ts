import { focusManager, type Query, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useLanguage, useServices } from '../contexts';
import { hasErrorCode, QUERY_KEYS } from '../services';
import { useIsOffline } from './useIsOffline';
import { useUser } from './useSession';

const MIN_POLL_INTERVAL_MS = 4000;
const MAX_POLL_INTERVAL_MS = 600_000;
const RECONNECT_STALE_TIME_MS = 60_000;

/** Refetching every query would loop while one route is unreachable and another responds. */
function shouldRefetchOnReconnect(query: Query): boolean {
  const { error } = query.state;
  return error
    ? hasErrorCode(error, 'NETWORK_ERROR')
    : query.isStaleByTime(RECONNECT_STALE_TIME_MS);
}

function useConnectionRecovery() {
  const { device, connectionStore, queryClient, member, mailLanguage } = useServices();

  useEffect(
    () =>
      device.watchNetwork(isConnected => {
        if (!isConnected) return connectionStore.setState({ isOffline: true });
        // A request sent before the connection dropped can hang, so it is replaced.
        const cancelRefetch = connectionStore.getState().isOffline;
        void queryClient.refetchQueries({ queryKey: QUERY_KEYS.meta }, { cancelRefetch });
      }),
    [device, connectionStore, queryClient],
  );

  useEffect(
    () =>
      connectionStore.subscribe((state, previous) => {
        if (!previous.isOffline || state.isOffline) return;
        void member.syncSession();
        void mailLanguage.retryFailedSync();
        void queryClient.refetchQueries(
          { type: 'active', predicate: shouldRefetchOnReconnect },
          { cancelRefetch: false },
        );
      }),
    [connectionStore, queryClient, member, mailLanguage],
  );
}

function useForegroundRefetch() {
  const { member, language, mailLanguage } = useServices();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      void member.syncSession();
      void mailLanguage.retryFailedSync();
      // If the messages cannot be loaded, the current language stays.
      language.followDevice().catch(() => undefined);
    });
    return () => subscription.remove();
  }, [member, language, mailLanguage]);
}

function useSessionSync() {
  const { member, device } = useServices();
  useEffect(() => {
    void member.syncSession();
    return device.appleCredentials?.watchRevocation(() => void member.syncSession());
  }, [member, device]);
}

/**
 * Syncs at launch, at sign-in and on a change of language. `user.language` is not a dependency,
 * because two idle devices with different languages would then overwrite each other.
 */
function useMailLanguageSync() {
  const { mailLanguage } = useServices();
  const language = useLanguage();
  const { user, query } = useUser();
  useEffect(() => {
    void mailLanguage.syncLanguage();
  }, [mailLanguage, language, user?.id, query.isFetchedAfterMount]);
}

/** Each /meta response reports the catalog's version, and retries a failed download. */
function useVersionPolling() {
  const { queries, catalog } = useServices();
  const isOffline = useIsOffline();
  const failureCount = useStore(catalog.store, state => state.failureCount);

  function getPollInterval(): number {
    // While offline, polling is also what detects that the API is reachable again.
    if (isOffline) return MIN_POLL_INTERVAL_MS;
    if (failureCount === 0) return MAX_POLL_INTERVAL_MS;
    return Math.min(MIN_POLL_INTERVAL_MS * 2 ** (failureCount - 1), MAX_POLL_INTERVAL_MS);
  }

  useQuery({ ...queries.meta, refetchInterval: getPollInterval() });
}

function useStoredCityData() {
  const { catalog, queryPersistence } = useServices();
  useEffect(() => {
    void catalog.loadCatalog().then(queryPersistence.removeExpiredResponses);
  }, [catalog, queryPersistence]);
}

/** Keeps app-wide data current. Mount it once. */
export function useBackgroundSync() {
  useStoredCityData();
  useVersionPolling();
  useConnectionRecovery();
  useForegroundRefetch();
  useSessionSync();
  useMailLanguageSync();
  useUser();
}
