import { metersApart, type Position, type SortOrder } from '../core';
import type { SearchResult } from '../schemas';
import { foldWords } from '../text';
import { getCleanlinessRank } from './cleanliness.rank';
import type { SearchColumns } from './search.columns';
import { openCorpus } from './search.corpus';
import { Matcher } from './search.matcher';
import { matchPhone } from './search.phone';
import { LAST_IN_TIE, Ranking } from './search.ranking';
import { MAX_WORDS } from './search.tokens';

interface SearchRequest {
  q?: string;
  position?: Position;
  sort?: SortOrder;
  matchesFilters: (row: number) => boolean;
}

export type SearchMatch = Pick<SearchResult, 'similar' | 'distanceMeters'>;

const EXACT = { typingCost: 0, fullCost: 0 };

/** Returns the search function for `columns`. Matches that tie are ordered by row index. */
export function createSearchEngine(columns: SearchColumns) {
  const corpus = openCorpus(columns);
  const matcher = new Matcher(corpus);
  const ranking = new Ranking(corpus.size);

  function getDistance(row: number, from: Position | undefined) {
    const lat = corpus.lat[row]!;
    return from && lat ? metersApart(lat - from.lat, corpus.lng[row]! - from.lng) : null;
  }

  function collectMatches({ q, position, sort, matchesFilters }: SearchRequest) {
    const accept = (row: number, similar: boolean, match: typeof EXACT) => {
      if (!matchesFilters(row) || ranking.has(row)) return;
      if (sort === 'cleanest') ranking.add(row, similar, 0, getCleanlinessRank(columns, row));
      else if (position)
        ranking.add(row, similar, match.typingCost, getDistance(row, position) ?? LAST_IN_TIE);
      // With nothing to match, the most recently inspected come first.
      else
        ranking.add(
          row,
          similar,
          match.fullCost,
          q ? 0 : LAST_IN_TIE - corpus.lastInspectionDay[row]!,
        );
    };

    if (!q) {
      for (let row = 0; row < corpus.size; row++) {
        if (position ? corpus.lat[row] : corpus.listed[row]) accept(row, false, EXACT);
      }
      return;
    }
    const phoneRows = matchPhone(q, corpus.phone);
    if (phoneRows?.length) {
      for (const row of phoneRows) accept(row, false, EXACT);
      return;
    }
    const words = foldWords(q).slice(0, MAX_WORDS);
    if (words.length > 0) matcher.match(words, { accept });
  }

  return function searchRows(request: SearchRequest, range: { offset: number; limit: number }) {
    ranking.clear();
    collectMatches(request);
    const rows = ranking.page(range.offset, range.limit).map(({ row, similar }) => ({
      row,
      match: { similar, distanceMeters: getDistance(row, request.position) } satisfies SearchMatch,
    }));
    return { rows, total: ranking.count };
  };
}
