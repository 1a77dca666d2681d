import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts';
import { applyCatalog, applyFavoriteAction } from '../services';
import { useRunningActions } from './useMemberAction';
import { useIsSignedIn } from './useSession';

/** The server's list with running actions applied, so a failed action rolls back by itself. */
export function useFavorites() {
  const services = useServices();
  const isSignedIn = useIsSignedIn();
  const catalog = useStore(services.catalog.store, state => state.catalog);
  const query = useQuery({
    ...services.queries.favorites,
    enabled: isSignedIn,
    refetchOnMount: false,
  });
  const runningActions = useRunningActions();
  const favorites = useMemo(() => {
    if (!isSignedIn) return [];
    return runningActions.reduce(applyFavoriteAction, applyCatalog(query.data ?? [], catalog));
  }, [isSignedIn, runningActions, query.data, catalog]);
  return { favorites, query };
}
