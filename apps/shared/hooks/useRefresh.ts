import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../contexts';
import { QUERY_KEYS } from '../services';

const REFRESHED_KEYS = [QUERY_KEYS.meta, QUERY_KEYS.city, QUERY_KEYS.favorites];

/**
 * Checks the server's version and refetches every query in use. `refreshing` is true only for
 * this user-initiated refresh, so that background refetches show no spinner.
 */
export function useManualRefresh() {
  const { queryClient } = useServices();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(() => {
    const refetches = REFRESHED_KEYS.map(queryKey =>
      queryClient.refetchQueries({ queryKey, type: 'active' }),
    );
    setRefreshing(true);
    void Promise.all(refetches).finally(() => setRefreshing(false));
  }, [queryClient]);

  return useMemo(() => ({ refreshing, onRefresh }), [refreshing, onRefresh]);
}

export type ManualRefresh = ReturnType<typeof useManualRefresh>;

/** Refetches the enabled queries under `queryKey` whenever the screen gains focus. */
export function useRefetchOnFocus(queryKey: QueryKey) {
  const { queryClient } = useServices();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
