import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../contexts';

export function useIsSignedIn(): boolean {
  return useStore(useServices().session.store, state => state.token !== null);
}

export function useUser() {
  const isSignedIn = useIsSignedIn();
  const query = useQuery({
    ...useServices().queries.user,
    enabled: isSignedIn,
    refetchOnMount: false,
  });
  return { isSignedIn, user: isSignedIn ? query.data : undefined, query };
}
