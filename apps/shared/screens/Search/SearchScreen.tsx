import { parseFilters, QUERY_LENGTH } from '@placard/domain';
import { useCallback, useMemo } from 'react';
import { TabScreen } from '../../components';
import { useServices } from '../../contexts';
import { useManualRefresh } from '../../hooks';
import type { TabScreenProps } from '../../types';
import { SplitView } from '../SplitView/SplitView';
import { useSelection } from '../SplitView/useSelection';
import { NearMeBanner } from './NearMeBanner';
import { SearchField } from './SearchField';
import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';
import { useNearMe } from './useNearMe';
import { useSearchInput } from './useSearchInput';

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>) {
  const { addSearch } = useServices().recentSearches;
  const input = useSearchInput({ navigation, route });
  const { closeRecents } = input;
  const nearMe = useNearMe();
  const { selectedId, openRestaurant } = useSelection();
  const refresh = useManualRefresh();

  const filters = useMemo(() => parseFilters(route.params), [route.params]);
  const sort = route.params?.sort === 'cleanest' ? ('cleanest' as const) : undefined;
  const { position } = nearMe;
  const q = input.query.length >= QUERY_LENGTH.min ? input.query : undefined;
  const criteria = useMemo(
    () => ({ q, sort, ...filters, ...position }),
    [q, sort, filters, position],
  );

  const openResult = useCallback(
    (id: string) => {
      if (q) addSearch(q);
      closeRecents();
      openRestaurant(id);
    },
    [q, addSearch, closeRecents, openRestaurant],
  );

  return (
    <SplitView>
      <TabScreen title="Placard" refresh={refresh}>
        <SearchField input={input} />
        <SearchFilters
          filters={filters}
          sort={sort}
          isNearMeOn={nearMe.isOn}
          onToggleNearMe={nearMe.toggleNearMe}
          onChange={closeRecents}
        />
        <NearMeBanner status={nearMe.status} />
        <SearchResults
          criteria={criteria}
          refresh={refresh}
          selectedId={selectedId}
          onOpen={openResult}
          areRecentsOpen={input.areRecentsOpen}
          onSelectRecent={input.submitQuery}
        />
      </TabScreen>
    </SplitView>
  );
}
