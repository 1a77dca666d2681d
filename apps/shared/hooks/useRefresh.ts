import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '../contexts';

/** Tracks a user-initiated refresh, so that background refetches show no spinner. */
export function useManualRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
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
