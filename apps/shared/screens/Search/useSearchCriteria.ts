import {
  type Filters,
  parseFilters,
  QUERY_LENGTH,
  SORT_ORDERS,
  type SortOrder,
} from '@placard/domain';
import { splitNearMe } from '@placard/domain/text';
import { useCallback, useEffect, useMemo } from 'react';
import { resolveFilterConflicts } from '../../components';
import type { SearchCriteria } from '../../services';
import type { TabScreenProps } from '../../types';
import type { NearMe } from './useNearMe';
import type { SearchInput } from './useSearchInput';

/** Derives the search from `query`, the route's params and Near me, and keeps the three consistent. */
export function useSearchCriteria(
  { navigation, route }: TabScreenProps<'Search'>,
  { query, closeRecents }: SearchInput,
  { position, isOn: isNearMeOn, turnOn, turnOff }: NearMe,
) {
  const { text, asksForNearMe } = useMemo(() => splitNearMe(query), [query]);
  const q = text.length >= QUERY_LENGTH.min ? query : undefined;
  const filters = useMemo(() => resolveFilterConflicts(parseFilters(route.params)), [route.params]);

  const requestedSort = SORT_ORDERS.find(order => order === route.params?.sort);
  // Without a position, `nearest` is invalid and `best` is the default.
  const sortWithoutPosition = requestedSort === 'cleanest' ? requestedSort : undefined;
  const sort = position ? requestedSort : sortWithoutPosition;

  const needsPosition = asksForNearMe || requestedSort === 'nearest';
  useEffect(() => {
    if (needsPosition) turnOn();
  }, [needsPosition, turnOn]);

  const criteria = useMemo<SearchCriteria>(
    () => ({ q, sort, ...filters, ...position }),
    [q, sort, filters, position],
  );

  const changeFilters = useCallback(
    (changes: Filters) => {
      closeRecents();
      navigation.setParams(resolveFilterConflicts({ ...filters, ...changes }));
    },
    [navigation, closeRecents, filters],
  );

  const changeSort = useCallback(
    (order: SortOrder | undefined) => {
      closeRecents();
      // Retries a failed request. The effect above makes the first one.
      if (order === 'nearest' && needsPosition && !isNearMeOn) turnOn();
      navigation.setParams({ sort: order === 'best' && !isNearMeOn ? undefined : order });
    },
    [navigation, closeRecents, needsPosition, isNearMeOn, turnOn],
  );

  const toggleNearMe = useCallback(() => {
    closeRecents();
    if (!isNearMeOn) return turnOn();
    turnOff();
    navigation.setParams({ sort: sortWithoutPosition });
    if (asksForNearMe) navigation.setParams({ q: text || undefined });
  }, [
    navigation,
    closeRecents,
    isNearMeOn,
    turnOn,
    turnOff,
    sortWithoutPosition,
    asksForNearMe,
    text,
  ]);

  const isQueryTooShort = text !== '' && q === undefined;
  return { criteria, isQueryTooShort, changeFilters, changeSort, toggleNearMe };
}
