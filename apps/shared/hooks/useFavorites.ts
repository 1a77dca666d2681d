import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts';
import { applyFavoriteAction } from '../services';
import { useRunningActions } from './useMemberAction';
import { useIsSignedIn } from './useSession';

/** The server's list with running actions applied, so a failed action rolls back by itself. */
export function useFavorites() {
  const isSignedIn = useIsSignedIn();
  const query = useQuery({
    ...useServices().queries.favorites,
    enabled: isSignedIn,
    refetchOnMount: false,
  });
  const runningActions = useRunningActions();
  const favorites = useMemo(
    () => (isSignedIn ? runningActions.reduce(applyFavoriteAction, query.data ?? []) : []),
    [isSignedIn, runningActions, query.data],
  );
  return { favorites, query };
}
