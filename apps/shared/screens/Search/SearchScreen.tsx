import { QUERY_LENGTH } from '@placard/domain';
import { useCallback, useMemo } from 'react';
import { CollapsingTabScreen, HeaderBanners, SearchField } from '../../components';
import { useServices, useTranslate } from '../../contexts';
import { type ManualRefresh, useHeaderCollapse, useManualRefresh } from '../../hooks';
import type { TabScreenProps } from '../../types';
import { SplitView } from '../SplitView/SplitView';
import { useSelection } from '../SplitView/useSelection';
import { NearMeBanner } from './NearMeBanner';
import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';
import { type NearMe, useNearMe } from './useNearMe';
import { useSearchCriteria } from './useSearchCriteria';
import { useSearchInput } from './useSearchInput';

function useRefreshWithPosition({ updatePosition }: NearMe): ManualRefresh {
  const { refreshing, onRefresh } = useManualRefresh();
  return useMemo(
    () => ({
      refreshing,
      onRefresh: () => {
        updatePosition();
        onRefresh();
      },
    }),
    [refreshing, onRefresh, updatePosition],
  );
}

export function SearchScreen(screenProps: TabScreenProps<'Search'>) {
  const t = useTranslate();
  const { addSearch } = useServices().recentSearches;
  const input = useSearchInput(screenProps);
  const nearMe = useNearMe();
  const search = useSearchCriteria(screenProps, input, nearMe);
  const { selectedId, openRestaurant } = useSelection();
  const refresh = useRefreshWithPosition(nearMe);
  const collapse = useHeaderCollapse();

  const { closeRecents } = input;
  const { q } = search.criteria;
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
      <CollapsingTabScreen
        title="Placard"
        refresh={refresh}
        collapse={collapse}
        field={
          <SearchField
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={input.text}
            maxLength={QUERY_LENGTH.max}
            onChangeText={input.changeText}
            onFocus={input.openRecents}
            onSubmitEditing={() => input.submitQuery(input.text)}
          />
        }
        filters={
          <SearchFilters
            criteria={search.criteria}
            isNearMeOn={nearMe.isOn}
            onChangeFilters={search.changeFilters}
            onChangeSort={search.changeSort}
            onToggleNearMe={search.toggleNearMe}
          />
        }
      >
        <HeaderBanners collapse={collapse}>
          <NearMeBanner nearMe={nearMe} />
        </HeaderBanners>
        <SearchResults
          criteria={search.criteria}
          isQueryTooShort={search.isQueryTooShort}
          areRecentsOpen={input.areRecentsOpen}
          selectedId={selectedId}
          refresh={refresh}
          collapse={collapse}
          onOpen={openResult}
          onSubmitQuery={input.submitQuery}
          onChangeFilters={search.changeFilters}
        />
      </CollapsingTabScreen>
    </SplitView>
  );
}
