import { queryOptions } from '@tanstack/react-query';
import type { CityApi } from '../api/city.api';
import type { MemberApi } from '../api/member.api';
import type { CatalogService } from '../catalog/catalog.service';
import { QUERY_KEYS } from './query.keys';

/** The options of the queries that only the API can answer. */
export function createAccountQueries(
  cityApi: CityApi,
  memberApi: MemberApi,
  catalog: CatalogService,
) {
  const meta = queryOptions({
    queryKey: QUERY_KEYS.meta,
    async queryFn() {
      const response = await cityApi.fetchMeta();
      void catalog.setServerVersion(response);
      return response;
    },
  });

  const favorites = queryOptions({
    queryKey: QUERY_KEYS.favorites,
    async queryFn({ client }) {
      const response = await memberApi.fetchFavorites();
      // A row from a newer import must not open a Detail from the older copy.
      const knownRefreshTime = catalog.store.getState().server?.lastRefreshedAt ?? '';
      if (response.some(({ restaurant }) => restaurant.updatedAt > knownRefreshTime)) {
        void client.refetchQueries({ queryKey: meta.queryKey }, { cancelRefetch: false });
      }
      return response;
    },
  });

  const user = queryOptions({ queryKey: QUERY_KEYS.user, queryFn: () => memberApi.fetchUser() });

  return { meta, user, favorites };
}
