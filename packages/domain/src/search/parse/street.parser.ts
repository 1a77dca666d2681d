import { findBorough, type RegionIndex } from '../lookup/region.index';
import type { StreetIndex, StreetSpan } from '../lookup/street.index';
import { COST } from '../search.costs';
import type { Interpretation } from '../search.types';

const CORNER_CONNECTORS = new Set(['and', 'at', 'x']);
const HOUSE_NUMBER = /^\d+[a-z]?$/;

/** A street that stands alone must be typed in full to outrank the names that contain it. */
const BARE_STREET_FACTOR = 4;

/** Lists the ways to read the words before `end` as a house number: "266", "266 L", "34 02". */
function readHouseNumbers(words: string[], end: number): { start: number; house: string }[] {
  const [previous = '', last = ''] = [words[end - 2], words[end - 1]];
  const readings = HOUSE_NUMBER.test(last) ? [{ start: end - 1, house: last }] : [];
  if (!/^\d+$/.test(previous) || !HOUSE_NUMBER.test(previous + last)) return readings;
  // Two numbers are the halves of a Queens number, or the ends of a range.
  return [
    { start: end - 2, house: previous + last },
    { start: end - 2, house: previous },
    ...readings,
  ];
}

function readAddresses(
  base: Interpretation,
  span: StreetSpan,
  regions: RegionIndex,
): Interpretation[] {
  const trailingWords = base.what.slice(span.end);
  const borough =
    base.borough ?? findBorough(trailingWords) ?? regions.listPlaces(trailingWords)[0]?.borough;
  return readHouseNumbers(base.what, span.start).map(({ start, house }) => ({
    // What follows an address is a unit or a postal town, unless no name comes before it.
    what: start > 0 || borough !== base.borough ? base.what.slice(0, start) : trailingWords,
    house,
    streets: span.streets,
    zip: base.zip,
    borough,
    cost: COST.address + Math.min(trailingWords.length, COST.locality + 1),
  }));
}

function readStreet(
  base: Interpretation,
  { start, end, streets, cost }: StreetSpan,
): Interpretation[] {
  if (start > 0 && end < base.what.length) return [];
  const what = [...base.what.slice(0, start), ...base.what.slice(end)];
  const bareCost = start === 0 ? cost * BARE_STREET_FACTOR : 0;
  return [{ ...base, what, streets, cost: base.cost + COST.street + bareCost }];
}

function readCorners(
  base: Interpretation,
  spans: StreetSpan[],
  regions: RegionIndex,
): Interpretation[] {
  const { what } = base;
  const pairs = spans
    .filter(second => second.end === what.length)
    .flatMap(second => {
      const hasConnector = CORNER_CONNECTORS.has(what[second.start - 1] ?? '');
      return spans
        .filter(first => first.end === second.start - Number(hasConnector))
        .map(first => ({
          first,
          second,
          cost: (first.cost + second.cost) * (hasConnector ? 1 : BARE_STREET_FACTOR),
        }));
    });

  // Locating a corner is slow, so only the longest reading that exists is kept.
  for (const { first, second, cost } of pairs.sort(
    (a, b) => a.first.start - b.first.start || a.cost - b.cost,
  )) {
    // The first of two bare numbers is a house number.
    if (first.end === second.start && HOUSE_NUMBER.test(what[first.end - 1]!)) continue;
    const region = regions.findCorner(
      first.streets,
      second.streets,
      base.borough ?? base.region?.borough,
    );
    if (region)
      return [{ what: what.slice(0, first.start), region, cost: base.cost + COST.corner + cost }];
  }
  return [];
}

/** Reads an address, a corner or a street in `what`. */
export function splitStreet(
  base: Interpretation,
  streets: StreetIndex,
  regions: RegionIndex,
): Interpretation[] {
  const spans = streets.findSpans(base.what);
  return [
    ...(base.region ? [] : spans.flatMap(span => readAddresses(base, span, regions))),
    ...readCorners(base, spans, regions),
    ...spans.flatMap(span => readStreet(base, span)),
  ];
}

/** Reads the street of a name as a region, so that a branch near it is found if none is on it. */
export function widenStreet(splits: Interpretation[], regions: RegionIndex): Interpretation[] {
  const [split] = splits
    .filter(({ what, streets, region }) => what.length > 0 && streets && !region)
    .sort((a, b) => a.what.length - b.what.length);
  const region = split?.streets && regions.findStreet(split.streets);
  return region ? [{ what: split.what, region, cost: split.cost + COST.otherAddress }] : [];
}

/** Reads a name before a house number whose street is not on file. */
export function splitUnknownAddress({ what }: Interpretation): Interpretation[] {
  const index = what.findIndex((word, wordIndex) => wordIndex > 0 && HOUSE_NUMBER.test(word));
  const isAddress = index > 0 && index < what.length - 2;
  return isAddress
    ? [{ what: what.slice(0, index), house: what[index], cost: COST.otherAddress }]
    : [];
}

/** Adds the spaces that "W21st St" and "9ave" lack, and drops the fraction of "94 1/2". */
export function separateAddressWords(text: string): string {
  if (!/\d/.test(text)) return text;
  return text
    .replace(/\b([nsew])(\d+(?:st|nd|rd|th| st))/gi, '$1 $2')
    .replace(/(\d)(ave|avenue|street)\b/gi, '$1 $2')
    .replace(/(\d) 1\/2\b/, '$1');
}
