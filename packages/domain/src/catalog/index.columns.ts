import { type ColumnDefinitions, type Columns, toTerms } from '../columns';
import { EVENT_KINDS, type EventKind, gradeTrend, toDayNumber } from '../core';
import { getExpiryDay } from '../records';
import type { Restaurant } from '../schemas';
import { SEARCH_COLUMNS } from '../search';
import { addressKey } from '../text';
import type { CatalogEntry } from './entry.types';

/**
 * Increment after a change to any value that the columns below compute, which includes the rules
 * of a restaurant's standing. Devices then rebuild their stored index without a download.
 */
export const INDEX_FORMAT = 2;

interface IndexSource extends Restaurant, Pick<CatalogEntry, 'events'> {
  windowScores: number[];
}

/** For each event kind, the day number of the restaurant's event, or 0. */
const EVENT_DAY_COLUMNS = Object.fromEntries(
  EVENT_KINDS.map(kind => [
    kind,
    ({ events }: IndexSource) => {
      const event = events.find(candidate => candidate.kind === kind);
      return event ? toDayNumber(event.date) : 0;
    },
  ]),
) as Record<EventKind, (source: IndexSource) => number>;

/**
 * Everything that a query reads without decoding an entry. An unlisted restaurant has no terms,
 * and 0 in each number column.
 */
export const INDEX_COLUMNS = {
  terms: {
    ...SEARCH_COLUMNS.terms,
    currentGrade: ({ currentGrade }) => [currentGrade],
    address: restaurant => toTerms(addressKey(restaurant)),
  },
  numbers: {
    ...EVENT_DAY_COLUMNS,
    ...SEARCH_COLUMNS.numbers,
    isDowngraded: ({ events }) =>
      Number(events.some(({ fromGrade, toGrade }) => gradeTrend(fromGrade, toGrade) === 'worse')),
    /** When the data's date passes this day, the row's other columns can change. */
    expiryDay: ({ lastFullInspection }) =>
      lastFullInspection ? getExpiryDay(lastFullInspection.date) : 0,
  },
} satisfies ColumnDefinitions<IndexSource>;

export type IndexColumns = Columns<typeof INDEX_COLUMNS>;
