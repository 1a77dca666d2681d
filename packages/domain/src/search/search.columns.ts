import { type ColumnDefinitions, type Columns, toTerms } from '../columns';
import { FILTERS, mapValues, positionOf, toDayNumber } from '../core';
import type { Listing } from '../schemas';
import { foldWords, getChainKey, listHouseNumbers, listNameKeys, streetNames } from '../text';
import { getCellKey } from './lookup/grid.cells';

interface SearchSource extends Listing {
  windowScores: number[];
}

export const SEARCH_COLUMNS = {
  terms: {
    ...mapValues(FILTERS, ({ getMatches }): ((source: SearchSource) => string[]) => getMatches),
    listed: () => ['listed'],
    /** In the order of the name. */
    nameWords: ({ name }) => foldWords(name ?? ''),
    /** The name without spaces: first without its filler words, then with them. */
    nameKey: ({ name }) => listNameKeys(foldWords(name ?? '')),
    chain: ({ name }) => toTerms(name && getChainKey(name)),
    house: listHouseNumbers,
    street: ({ street, borough }) => (street ? streetNames(street, borough) : []),
    zip: ({ zip }) => toTerms(zip),
    cell(restaurant) {
      const position = positionOf(restaurant);
      return toTerms(position && getCellKey(position));
    },
  },
  numbers: {
    lastInspectionDay: ({ lastInspectionDate: date }) => (date ? toDayNumber(date) : 0),
    scoreSum: ({ windowScores }) => windowScores.reduce((sum, score) => sum + score, 0),
    scoreCount: ({ windowScores }) => windowScores.length,
    closedNow: ({ status }) => Number(status === 'closed'),
    phone: ({ phone }) => Number(phone),
    lat: ({ lat }) => lat ?? 0,
    lng: ({ lng }) => lng ?? 0,
  },
} satisfies ColumnDefinitions<SearchSource>;

export type SearchColumns = Columns<typeof SEARCH_COLUMNS>;
