import { dropNearAfterPlace, hasChinese } from './chinese.text';

const PHRASES = [
  /\b(?:(?:near|close to|around|next to) (?:me|here|my location)|near ?by|nearest|closest)\b/,
  /\b(?:m[aá]s )?(?:cerca (?:de (?:m[ií]|aqu[ií]|ac[aá])|m[ií]o)(?![a-z])|cercan[oa]s?\b|cerca\s*$)/,
  /[离離]我(?:最近|近)的?|我?(?:附近|周边|周邊)的?|最近的/,
];
const NEAR_ME = new RegExp(PHRASES.map(({ source }) => source).join('|'), 'gi');

/** Separates a phrase such as "near me", in any of the app's languages, from the rest of a query. */
export function splitNearMe(query: string): { text: string; asksForNearMe: boolean } {
  const source = hasChinese(query) ? dropNearAfterPlace(query) : query;
  const text = source.replace(NEAR_ME, ' ');
  return { text: text.replace(/\s+/g, ' ').trim(), asksForNearMe: text !== source };
}
