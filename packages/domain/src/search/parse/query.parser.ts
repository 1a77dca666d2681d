import { foldWords, splitNearMe, translateChinese } from '../../text';
import type { RegionIndex } from '../lookup/region.index';
import { startsWithDigit } from '../lookup/street.aligner';
import type { StreetIndex } from '../lookup/street.index';
import { isOptionalWord } from '../match/word.expander';
import type { Interpretation } from '../search.types';
import { splitLocality } from './locality.parser';
import { extractSearchText, splitPhone } from './pasted.text';
import { splitInexactPlace, splitPlace } from './place.parser';
import {
  separateAddressWords,
  splitStreet,
  splitUnknownAddress,
  widenStreet,
} from './street.parser';

// These limits bound the time that one query can take.
const MAX_WORDS = 24;
const MAX_REPEATS = 3;
const MAX_NUMBERS = 6;

function limitWords(allWords: string[]): string[] {
  const words: string[] = [];
  let numberCount = 0;
  for (const word of allWords) {
    if (words.length === MAX_WORDS || (startsWithDigit(word) && ++numberCount > MAX_NUMBERS)) break;
    if (words.filter(other => other === word).length < MAX_REPEATS) words.push(word);
  }
  return words;
}

/** The words that join what to where: "tacos near the ...". */
const CONNECTORS = new Set(
  'in near by at on around inside off the corner of and close next to en cerca de del el la'.split(
    ' ',
  ),
);

/** The start of "restaurante de mariscos". */
const SPANISH_LEAD_IN = /^(restaurantes?|lugar(es)?) de /i;

const ANY_RESTAURANT = /^(food (court|hall)|(mejor(es)? )?(comida|restaurantes?)|(donde )?comer)$/;

function trimWhat(what: string[]): string[] {
  let end = what.length;
  while (end > 0 && CONNECTORS.has(what[end - 1]!)) end--;
  const trimmed = what.slice(0, end);
  return trimmed.every(isOptionalWord) || ANY_RESTAURANT.test(trimmed.join(' ')) ? [] : trimmed;
}

export function createQueryParser(streets: StreetIndex, regions: RegionIndex) {
  /** Where nothing more precise is given, the ZIP or the borough is the region. */
  function completeInterpretation(interpretation: Interpretation): Interpretation {
    const { what, zip, borough, house } = interpretation;
    const locality = house
      ? undefined
      : ((zip ? regions.findZip(zip) : undefined) ??
        (borough && regions.getBoroughRegion(borough)));
    const region = interpretation.region ?? locality;
    return region || interpretation.streets
      ? { ...interpretation, region, what: trimWhat(what) }
      : interpretation;
  }

  /** Returns null for a query that asks for nothing in particular, such as "food near me". */
  return function parseQuery(query: string) {
    const nearMe = splitNearMe(extractSearchText(query));
    const { text, phone } = splitPhone(translateChinese(nearMe.text).replace(SPANISH_LEAD_IN, ''));
    const words = limitWords(foldWords(separateAddressWords(text)));
    if (nearMe.asksForNearMe && !phone && trimWhat(words).length === 0) return null;

    const stages = splitLocality(words);
    const lastStage = stages[stages.length - 1]!;
    const placeSplits = stages.flatMap(stage => splitPlace(stage, regions));
    const streetSplits = [lastStage, ...placeSplits].flatMap(base =>
      splitStreet(base, streets, regions),
    );
    const addresses = streetSplits.filter(({ house }) => house);
    const otherSplits = streetSplits.filter(({ house }) => !house);
    const phoneSplits = phone ? [{ what: words, phone, cost: 0 }] : [];
    return {
      interpretations: [
        ...phoneSplits,
        ...addresses,
        ...stages,
        ...placeSplits,
        ...otherSplits,
      ].map(completeInterpretation),
      listInexactInterpretations: () =>
        [
          ...splitInexactPlace(lastStage, regions),
          ...splitUnknownAddress(lastStage),
          ...(addresses.length > 0 ? [] : widenStreet(otherSplits, regions)),
        ].map(completeInterpretation),
    };
  };
}

export type ParsedQuery = NonNullable<ReturnType<ReturnType<typeof createQueryParser>>>;
