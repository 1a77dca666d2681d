import { TermColumn } from '../columns';
import { mapValues } from '../core';
import { compareText } from '../records';
import type { Restaurant, RestaurantDetail, SearchQuery } from '../schemas';
import { createSearchEngine, type SearchMatch } from '../search';
import type { CatalogData } from './catalog.data';
import { createComparisonQuery } from './comparison.query';
import { createEntryReader } from './entry.reader';
import { createFeedQuery } from './feed.query';
import type { IndexColumns } from './index.columns';
import { createNearbyQueries } from './nearby.query';
import { buildPage, getPageRange } from './page.util';

export interface SearchHit {
  restaurant: Restaurant;
  match: SearchMatch;
}

const getNameSortKey = ({ name }: Restaurant) => name?.toUpperCase() ?? '~';

/**
 * Answers every query about one version of the city, on the server and on the device. Rows are
 * sorted by restaurant id, and every list breaks ties by row, so each order is total.
 */
export function openCatalog(data: CatalogData) {
  const columns: IndexColumns = {
    rowCount: data.encodedEntries.length,
    terms: mapValues(data.terms, column => new TermColumn(column)),
    numbers: data.numbers,
  };
  const reader = createEntryReader(data);
  const searchRows = createSearchEngine(columns, reader.readRestaurant);
  const nearby = createNearbyQueries(columns, reader);
  const getComparison = createComparisonQuery(columns);

  /** Turns a query on a row into one on a restaurant id, which gives undefined for an unknown id. */
  function createIdQuery<Result>(queryRow: (row: number) => Result) {
    return (id: string): Result | undefined => {
      const row = reader.findRow(id);
      return row === undefined ? undefined : queryRow(row);
    };
  }

  function searchRestaurants(query: SearchQuery) {
    const { q = '', lat, lng } = query;
    const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const sort = query.sort ?? (position ? 'nearest' : 'best');
    const { offset, limit } = getPageRange(query);
    const { hits, total, interpretation } = searchRows({
      q,
      filters: query,
      position,
      sort,
      offset,
      limit,
    });
    const data = hits.map(({ row, match }): SearchHit => ({
      restaurant: reader.readRestaurant(row),
      match,
    }));
    return { ...buildPage(data, offset, total), interpretation };
  }

  function listNeighborRows(row: number): number[] {
    const rows = columns.terms.address.getRowsLike(row);
    return Array.from(rows).filter(otherRow => otherRow !== row);
  }

  function readDetail(row: number): RestaurantDetail {
    const restaurant = reader.readRestaurant(row);
    return {
      neighborCount: listNeighborRows(row).length,
      comparison: getComparison(row, restaurant.cuisine),
      inspections: reader.readInspections(row),
      ...restaurant,
    };
  }

  /** Returns the other listed restaurants at the address of `row`, by name. */
  function listNeighbors(row: number): Restaurant[] {
    return listNeighborRows(row)
      .map(reader.readRestaurant)
      .sort((a, b) => compareText(getNameSortKey(a), getNameSortKey(b)) || compareText(a.id, b.id));
  }

  return {
    data,
    header: data.header,
    /** The number of listed restaurants. */
    restaurantCount: columns.terms.listed.findRows('listed').length,
    reader,
    searchRestaurants,
    findRestaurant: createIdQuery(reader.readRestaurant),
    findDetail: createIdQuery(readDetail),
    findNeighbors: createIdQuery(listNeighbors),
    findAlternatives: createIdQuery(nearby.listAlternatives),
    findBranches: createIdQuery(row => nearby.listBranches(row, listNeighborRows(row))),
    findInspection: reader.findInspection,
    listGradeEvents: createFeedQuery(columns, reader),
  };
}

export type Catalog = ReturnType<typeof openCatalog>;
