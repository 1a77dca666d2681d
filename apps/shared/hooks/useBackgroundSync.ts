import { focusManager, type Query, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts';
import { hasErrorCode, prefetchFavoriteDetails } from '../services';
import { useFavorites } from './useFavorites';
import { useIsOffline } from './useIsOffline';
import { useUser } from './useSession';

const OFFLINE_POLL_INTERVAL_MS = 4000;
const RECONNECT_STALE_TIME_MS = 60_000;
const ONLINE_POLL_INTERVAL_MS = 600_000;
/** Leaves the network and the JavaScript thread to the first screen. */
const DIRECTORY_SYNC_DELAY_MS = 1000;

/** Refetching every query would loop while one route is unreachable and another responds. */
function shouldRefetchOnReconnect(query: Query): boolean {
  const { error } = query.state;
  return error
    ? hasErrorCode(error, 'NETWORK_ERROR')
    : query.isStaleByTime(RECONNECT_STALE_TIME_MS);
}

function useConnectionRecovery() {
  const { device, connectionStore, queryClient, queries } = useServices();

  useEffect(
    () =>
      device.watchNetwork(isConnected => {
        if (!isConnected) connectionStore.setState({ isOffline: true });
        else if (connectionStore.getState().isOffline) void queryClient.prefetchQuery(queries.meta);
      }),
    [device, connectionStore, queryClient, queries],
  );

  useEffect(
    () =>
      connectionStore.subscribe((state, previous) => {
        if (!previous.isOffline || state.isOffline) return;
        void queryClient.refetchQueries(
          { type: 'active', predicate: shouldRefetchOnReconnect },
          { cancelRefetch: false },
        );
      }),
    [connectionStore, queryClient],
  );
}

function useForegroundRefetch() {
  const { session } = useServices();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void session.restoreSession();
    });
    return () => subscription.remove();
  }, [session]);
}

function useDirectorySync() {
  const { queries, directory } = useServices();
  const isOffline = useIsOffline();
  // While offline, polling /meta is also what detects that the API is reachable again.
  const refetchInterval = isOffline ? OFFLINE_POLL_INTERVAL_MS : ONLINE_POLL_INTERVAL_MS;
  const { data: meta, dataUpdatedAt } = useQuery({ ...queries.meta, refetchInterval });

  useEffect(() => void directory.loadDirectory(), [directory]);

  useEffect(() => {
    if (!meta || isOffline) return;
    const timer = setTimeout(() => void directory.syncDirectory(meta), DIRECTORY_SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [directory, meta, dataUpdatedAt, isOffline]);
}

function useFavoritesPrefetch() {
  const services = useServices();
  const favorites = useFavorites().query.data;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!favorites || isOffline) return;
    const controller = new AbortController();
    // A failure stops this pass. The next list change or reconnection starts another.
    prefetchFavoriteDetails(services, favorites, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [services, favorites, isOffline]);
}

/** Keeps app-wide data current. Mount it once. */
export function useBackgroundSync() {
  useConnectionRecovery();
  useForegroundRefetch();
  useDirectorySync();
  useFavoritesPrefetch();
  useUser();
}
