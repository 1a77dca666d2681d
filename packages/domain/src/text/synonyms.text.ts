import { digitsOf, numberSpellings } from './numbers.text';
import { ADDRESS_WORDS } from './street.text';

const NAME_WORDS = `saint st, and n, doctor dr, mister mr, brothers bros, company co, number no,
  junior jr, barbecue barbeque bbq, delicatessen deli, doughnut donut, doughnuts donuts,
  pizzeria pizza, grille grill, caffe cafe, shoppe shop, hamburgers burgers burger,
  brooklyn bklyn bk, bronx bx`
  .split(/,\s+/)
  .map(group => group.split(' '));

const SYNONYMS = new Map<string, string[]>();
for (const group of [...ADDRESS_WORDS, ...NAME_WORDS]) {
  for (const word of group) SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), ...group]);
}

/** The other ways to write a word. */
export function synonymsOf(word: string): string[] {
  const digits = digitsOf(word);
  const spellings = digits ? numberSpellings(digits) : SYNONYMS.get(word);
  return spellings ? spellings.filter(spelling => spelling !== word) : [];
}
