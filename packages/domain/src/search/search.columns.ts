import type { ColumnDefinitions, Columns } from '../columns';
import { toDayNumber } from '../core';
import type { Listing } from '../schemas';
import { getNameWords, keyWordsOf, spanOf, tokenizeRestaurant } from './search.tokens';

export const SEARCH_COLUMNS = {
  terms: {
    tokens: restaurant => tokenizeRestaurant(restaurant).map(({ term }) => term),
    /** Parallel to `tokens`. */
    tokenShapes: restaurant =>
      tokenizeRestaurant(restaurant).map(({ kind, field, span }) => `${kind} ${field} ${span}`),
  },
  numbers: {
    listed: () => 1,
    nameWords: restaurant => spanOf(0, getNameWords(restaurant).length),
    nameKeyWords: restaurant => keyWordsOf(getNameWords(restaurant)),
    lastInspectionDay: ({ lastInspectionDate: date }) => (date ? toDayNumber(date) : 0),
    scoreSum: ({ windowScores }) => windowScores.reduce((sum, score) => sum + score, 0),
    scoreCount: ({ windowScores }) => windowScores.length,
    closedNow: ({ status }) => Number(status === 'closed'),
    phone: ({ phone }) => Number(phone),
    lat: ({ lat }) => lat ?? 0,
    lng: ({ lng }) => lng ?? 0,
  },
} satisfies ColumnDefinitions<Listing & { windowScores: number[] }>;

export type SearchColumns = Columns<typeof SEARCH_COLUMNS>;
