const NEAR_ME =
  /\b(?:(?:near|close to|around|next to) (?:me|here|my location)|near ?by|nearest|closest)\b/gi;

/** Separates a phrase such as "near me" from the rest of a query. */
export function splitNearMe(query: string): { text: string; asksForNearMe: boolean } {
  const text = query.replace(NEAR_ME, ' ');
  return { text: text.replace(/\s+/g, ' ').trim(), asksForNearMe: text !== query };
}
