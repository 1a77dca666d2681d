import { TermColumn } from '../columns';
import { mapValues } from '../core';
import { compareText } from '../records';
import type { Inspection, Page, Restaurant, RestaurantDetail, SearchQuery } from '../schemas';
import { createSearchEngine, type SearchMatch } from '../search';
import { addressKey } from '../text';
import type { CatalogData } from './catalog.data';
import { createEntryReader } from './entry.reader';
import { createFeedQuery } from './feed.query';
import type { IndexColumns } from './index.columns';
import { buildPage, getPageRange } from './page.util';
import { createRowFilter } from './row.filter';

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
  const searchRows = createSearchEngine(columns);

  function searchRestaurants(query: SearchQuery): Page<SearchHit> {
    const { q, lat, lng } = query;
    const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const range = getPageRange(query);
    const matchesFilters = createRowFilter(columns, query);
    const { rows, total } = searchRows({ q, position, matchesFilters }, range);
    const hits = rows.map(({ row, match }) => ({ restaurant: reader.readRestaurant(row), match }));
    return buildPage(hits, range.offset, total);
  }

  function findRestaurant(id: string): Restaurant | undefined {
    const row = reader.findRow(id);
    return row === undefined ? undefined : reader.readRestaurant(row);
  }

  function listNeighborRows(row: number): number[] {
    const rows = columns.terms.address.findRows(addressKey(reader.readRestaurant(row)) ?? '');
    return Array.from(rows).filter(otherRow => otherRow !== row);
  }

  function findDetail(id: string): RestaurantDetail | undefined {
    const row = reader.findRow(id);
    if (row === undefined) return undefined;
    return {
      neighborCount: listNeighborRows(row).length,
      inspections: reader.readInspections(row),
      ...reader.readRestaurant(row),
    };
  }

  /** An inspection's id starts with its restaurant's id. */
  function findInspection(id: string): Inspection | undefined {
    const row = reader.findRow(id.split('-')[0]!);
    if (row === undefined) return undefined;
    return reader.readInspections(row).find(inspection => inspection.id === id);
  }

  /** Returns the other listed restaurants at the address of restaurant `id`, by name. */
  function findNeighbors(id: string): Restaurant[] | undefined {
    const row = reader.findRow(id);
    if (row === undefined) return undefined;
    return listNeighborRows(row)
      .map(reader.readRestaurant)
      .sort((a, b) => compareText(getNameSortKey(a), getNameSortKey(b)) || compareText(a.id, b.id));
  }

  return {
    data,
    header: data.header,
    /** The number of listed restaurants. */
    restaurantCount: data.numbers.listed.reduce((sum, isListed) => sum + isListed, 0),
    reader,
    searchRestaurants,
    findRestaurant,
    findDetail,
    findInspection,
    findNeighbors,
    listGradeEvents: createFeedQuery(columns, reader),
  };
}

export type Catalog = ReturnType<typeof openCatalog>;
