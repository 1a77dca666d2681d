import { type Borough, type Grade, metersApart, type Position } from '../core';
import type { Listing } from '../schemas';
import { foldWords } from '../text';
import { buildCorpus } from './search.corpus';
import { Matcher } from './search.matcher';
import { matchPhone } from './search.phone';
import { LAST_IN_TIE, Ranking } from './search.ranking';
import { MAX_WORDS } from './search.tokens';

export interface SearchCriteria {
  q?: string;
  borough?: Borough;
  grade?: Grade;
  position?: Position;
}

export interface SearchHit<T> {
  restaurant: T;
  /** Found only by correcting a word or leaving one out, so perhaps another place. */
  similar: boolean;
  distanceMeters: number | null;
}

export interface SearchIndex<T> {
  search(
    criteria: SearchCriteria,
    offset: number,
    limit: number,
  ): { hits: SearchHit<T>[]; total: number };
}

const EXACT = { typingCost: 0, fullCost: 0 };

/** The one search of the server and the phone. Matches that tie keep the order given here. */
export async function buildSearchIndex<T extends Listing>(
  restaurants: readonly T[],
): Promise<SearchIndex<T>> {
  const corpus = await buildCorpus(restaurants);
  const matcher = new Matcher(corpus);
  const ranking = new Ranking(corpus.size);

  function distance(row: number, from: Position | undefined) {
    const lat = corpus.lats[row]!;
    return from && lat ? metersApart(lat - from.lat, corpus.lngs[row]! - from.lng) : null;
  }

  function collect({ q, borough, grade, position }: SearchCriteria) {
    const accept = (row: number, similar: boolean, match: typeof EXACT) => {
      if (borough && restaurants[row]!.borough !== borough) return;
      if (grade && restaurants[row]!.currentGrade !== grade) return;
      if (ranking.has(row)) return;
      if (position)
        ranking.add(row, similar, match.typingCost, distance(row, position) ?? LAST_IN_TIE);
      // With nothing to match, the most recently inspected come first.
      else
        ranking.add(row, similar, match.fullCost, q ? 0 : LAST_IN_TIE - corpus.inspectedOn[row]!);
    };

    if (!q) {
      for (let row = 0; row < corpus.size; row++) {
        if (!position || corpus.lats[row]) accept(row, false, EXACT);
      }
      return;
    }
    const phoneRows = matchPhone(q, corpus);
    if (phoneRows?.length) {
      for (const row of phoneRows) accept(row, false, EXACT);
      return;
    }
    const words = foldWords(q).slice(0, MAX_WORDS);
    if (words.length > 0) matcher.match(words, { accept });
  }

  return {
    search(criteria, offset, limit) {
      ranking.clear();
      collect(criteria);
      const hits = ranking.page(offset, limit).map(({ row, similar }) => ({
        restaurant: restaurants[row]!,
        similar,
        distanceMeters: distance(row, criteria.position),
      }));
      return { hits, total: ranking.count };
    },
  };
}
