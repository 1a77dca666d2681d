import { hasFilters, mapValues } from '../core';
import type { Listing, SearchInterpretation } from '../schemas';
import { createRegionIndex } from './lookup/region.index';
import { createStreetIndex } from './lookup/street.index';
import { findBestMatch } from './match/match.set';
import { createQueryMatcher, type MatchedInterpretation } from './match/query.matcher';
import { findQueriedFood } from './match/word.expander';
import { createQueryParser } from './parse/query.parser';
import { createRowFilter } from './row.filter';
import type { SearchColumns } from './search.columns';
import type { RowPage, SearchRequest } from './search.types';
import { sortMatches } from './sort/match.sorter';
import { groupIntoTiers, isSimilar } from './sort/match.tiers';
import { createRowBrowser } from './sort/row.browser';

type ReadRestaurant = (row: number) => Listing;

function getCuisine({ interpretation: { what } }: MatchedInterpretation): string | null {
  const food = findQueriedFood(what);
  return food && !food.isDish ? food.cuisines[0]! : null;
}

function getPlace(
  { terms }: SearchColumns,
  readRestaurant: ReadRestaurant,
  { interpretation, matches }: MatchedInterpretation,
): SearchInterpretation['place'] {
  const { region, streets, house } = interpretation;
  if (!streets) return region?.place ?? null;
  const { row } = findBestMatch(matches)!;
  const { building, street } = readRestaurant(row);
  const isAtAddress =
    house !== undefined && terms.house.hasTerm(row, terms.house.findTermId(house));
  return isAtAddress
    ? { kind: 'address', name: `${building} ${street}` }
    : { kind: 'street', name: street! };
}

/** Returns the search function for `columns`. Its stages are parse, match, filter and sort. */
export function createSearchEngine(columns: SearchColumns, readRestaurant: ReadRestaurant) {
  // Most queries read all of these columns. Indexing them within one query would exceed a frame.
  const { nameWords, nameKey, cuisine, street } = columns.terms;
  for (const column of [nameWords, nameKey, cuisine, street]) column.buildIndex();

  const parseQuery = createQueryParser(
    createStreetIndex(columns.terms.street.terms),
    createRegionIndex(columns),
  );
  const matchQuery = createQueryMatcher(columns);
  const browseRows = createRowBrowser(columns);

  return function searchRows(request: SearchRequest): RowPage {
    const query = request.q ? parseQuery(request.q) : null;
    if (!query) return browseRows(request);

    const results = matchQuery(query);
    let tiers = groupIntoTiers(results);

    if (hasFilters(request.filters)) {
      const matchesFilters = createRowFilter(columns, request.filters);
      tiers = mapValues(tiers, matches => matches.filter(({ row }) => matchesFilters(row)));
    }

    const [best] = results;
    const [firstMatch] = tiers.good;
    const interpretation = {
      cuisine: best ? getCuisine(best) : null,
      place: best ? getPlace(columns, readRestaurant, best) : null,
      matchCount: firstMatch && isSimilar(firstMatch) ? 0 : tiers.good.length + tiers.weak.length,
    };
    return { ...sortMatches(columns, tiers, best?.interpretation.region, request), interpretation };
  };
}
