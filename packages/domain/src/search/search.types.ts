import type { Borough, Filters, Position, SortOrder } from '../core';
import type { SearchInterpretation, SearchResult } from '../schemas';

export interface SearchRequest {
  q: string;
  filters: Filters;
  position: Position | undefined;
  sort: SortOrder;
  offset: number;
  limit: number;
}

/** A part of the city that orders results without excluding any: inside first, then the nearest. */
export interface Region {
  place: NonNullable<SearchInterpretation['place']>;
  borough?: Borough;
  /** The rows inside it. */
  rows: Int32Array;
  containsRow: (row: number) => boolean;
  centers: Position[];
  /** For a venue: the venue with the streets around it, which "near" means. */
  surroundings?: Region;
}

/** For each street id that the typed words can mean, the cost of that reading. */
export type StreetCosts = ReadonlyMap<number, number>;

/** One way to split a query into what and where. */
export interface Interpretation {
  /** The words that name a restaurant or a food. Empty if the query only says where. */
  what: string[];
  phone?: string;
  /** Without `streets`, the address is not on file, so every match is only similar. */
  house?: string;
  streets?: StreetCosts;
  region?: Region;
  zip?: string;
  borough?: Borough;
  /** How unlikely this split is, before any restaurant is matched. */
  cost: number;
}

/** How far matching may depart from the typed words. Each level includes the one before it. */
export type Tolerance = 'exact' | 'typos' | 'missingWords';

export interface Match {
  row: number;
  /** The cost of how the typed words matched. All branches of a chain have the same. */
  wordCost: number;
  /** That, plus the cost of the name's words that were not typed. */
  cost: number;
}

export type SearchMatch = Pick<SearchResult, 'similar' | 'outsidePlace' | 'distanceMeters'>;

export interface RowPage {
  hits: { row: number; match: SearchMatch }[];
  total: number;
  interpretation: SearchInterpretation;
}
