import { type Listing, QUERY_LENGTH } from '@placard/domain';
import { useCallback, useMemo } from 'react';
import { parseFilters, TabScreen } from '../../components';
import { useServices } from '../../contexts';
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

  const { borough, grade } = parseFilters(route.params);
  const { position } = nearMe;
  const q = input.query.length >= QUERY_LENGTH.min ? input.query : undefined;
  const criteria = useMemo(() => ({ q, borough, grade, position }), [q, borough, grade, position]);

  const openResult = useCallback(
    (listing: Listing) => {
      if (q) addSearch(q);
      closeRecents();
      openRestaurant(listing);
    },
    [q, addSearch, closeRecents, openRestaurant],
  );

  return (
    <SplitView>
      <TabScreen title="Placard">
        <SearchField input={input} />
        <SearchFilters
          borough={borough}
          grade={grade}
          isNearMeOn={nearMe.isOn}
          onToggleNearMe={nearMe.toggleNearMe}
          onChange={closeRecents}
        />
        <NearMeBanner status={nearMe.status} />
        <SearchResults
          criteria={criteria}
          selectedId={selectedId}
          onOpen={openResult}
          areRecentsOpen={input.areRecentsOpen}
          onSelectRecent={input.submitQuery}
        />
      </TabScreen>
    </SplitView>
  );
}
