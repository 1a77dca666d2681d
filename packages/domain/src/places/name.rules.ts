import { BOROUGHS } from '../core';
import { AREAS, LANDMARKS } from '../gazetteer';
import { FILLER_WORDS, findChainWords, foldWords, standardWord, tradingName } from '../text';
import { DESCRIPTOR_WORDS, STANDARD_SPELLINGS } from './descriptor.data';

/**
 * - `equal`: they differ only in spelling.
 * - `variant`: one adds descriptors or a location to the other, or is a part of a joint name.
 * - `related`: one adds other words, or they have different descriptors.
 */
type NameRelation = 'equal' | 'variant' | 'related' | 'unrelated';

const standardizeWords = (words: string[]) =>
  words
    .filter(word => !FILLER_WORDS.has(word))
    .map(word => STANDARD_SPELLINGS.get(word) ?? standardWord(word));

/** Standard words without the s of a plural or a possessive. */
const listStems = (words: string[]) =>
  standardizeWords(words).map(word => word.replace(/(..)s$/, '$1'));

const getSpellingKey = (name: string) => standardizeWords(foldWords(tradingName(name))).join('');

/** Returns each name of "A / B" or "A DBA B". The slash of "24/7" separates nothing. */
export function splitJointName(name: string): string[] {
  return tradingName(name)
    .split(/\bd\/?b\/?a\b|(?<!\d)\/|\/(?!\d)/i)
    .map(part => part.trim())
    .filter(part => foldWords(part).length > 0);
}

/** Returns the stems of the whole name and of each part, a chain's under its shortest name too. */
function listNameForms(name: string): string[][] {
  return [...new Set([tradingName(name), ...splitJointName(name)])]
    .map(foldWords)
    .flatMap(words => [words, findChainWords(words) ?? []])
    .map(listStems)
    .filter(stems => stems.length > 0);
}

// Built on first use, because the app loads this module and never matches.
let locationKeys: Set<string> | undefined;

function isLocation(stems: string[]): boolean {
  locationKeys ??= new Set(
    [...AREAS, ...LANDMARKS]
      .flatMap(({ name, aliases }) => [name, ...aliases])
      .concat(BOROUGHS, 'New York', 'New York City')
      .map(name => listStems(foldWords(name)).join('')),
  );
  return locationKeys.has(stems.join(''));
}

function removeLocationSuffix(stems: string[]): string[] {
  const suffixIndex = stems.findIndex((_, index) => index > 0 && isLocation(stems.slice(index)));
  return suffixIndex === -1 ? stems : stems.slice(0, suffixIndex);
}

const isDescriptor = (stem: string) => DESCRIPTOR_WORDS.has(stem);

/** The identifying part of a name. It is empty for a name such as "Coffee Shop". */
const getBrandKey = (stems: string[]) => stems.filter(stem => !isDescriptor(stem)).join('');

const hasSameBrand = (base: string[], other: string[]) =>
  getBrandKey(base) !== '' && getBrandKey(base) === getBrandKey(other);

function isVariant(base: string[], extended: string[]): boolean {
  const descriptors = base.filter(isDescriptor);
  return [extended, removeLocationSuffix(extended)].some(
    stems =>
      stems.join('') === base.join('') ||
      (hasSameBrand(base, stems) && descriptors.every(stem => stems.includes(stem))),
  );
}

function isRelated(base: string[], extended: string[]): boolean {
  if (hasSameBrand(base, removeLocationSuffix(extended))) return true;
  return getBrandKey(base) !== '' && base.every(stem => extended.includes(stem));
}

export function compareNames(first: string, second: string): NameRelation {
  const firstKey = getSpellingKey(first);
  if (firstKey !== '' && firstKey === getSpellingKey(second)) return 'equal';

  const [firstForms, secondForms] = [listNameForms(first), listNameForms(second)];
  const hasPair = (predicate: typeof isVariant) =>
    firstForms.some(a => secondForms.some(b => predicate(a, b) || predicate(b, a)));
  if (hasPair(isVariant)) return 'variant';
  return hasPair(isRelated) ? 'related' : 'unrelated';
}
