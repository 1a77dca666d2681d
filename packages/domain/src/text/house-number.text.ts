import type { Listing } from '../schemas';

type Address = Pick<Listing, 'building' | 'street' | 'borough'>;

/** The most that the two ends of one storefront's range of house numbers differ by. */
const MAX_RANGE_WIDTH = 16;

/** Numbers of these lengths exist. A longer one is a range that lost its hyphen. */
function getMaxDigitCount({ street, borough }: Address): number {
  if (borough === 'Queens' || borough === null) return 5;
  return borough === 'Manhattan' && / (street|st)$/i.test(street ?? '') ? 3 : 4;
}

/** Reads `end` as a whole number ("5592", "5594") or as the last digits of one ("1695", "97"). */
function readRange(start: string, end: string): [string, string] | null {
  const fullEnd = start.slice(0, Math.max(0, start.length - end.length)) + end;
  const width = Number(fullEnd) - Number(start);
  return width > 0 && width <= MAX_RANGE_WIDTH && width % 2 === 0 ? [start, fullEnd] : null;
}

/** Returns both ends if the building is a range of house numbers, such as 55925594 or 140-142. */
export function parseHouseRange(address: Address): [string, string] | null {
  const { building, borough } = address;
  const [, start, end] = /^(\d+) ?[-/] ?(\d+)$/.exec(building ?? '') ?? [];
  // In Queens a hyphen is part of a single number.
  if (start && end) return borough === 'Queens' || borough === null ? null : readRange(start, end);
  if (!building || !/^\d+$/.test(building) || building.length <= getMaxDigitCount(address))
    return null;
  // Brooklyn's numbers reach five digits in Canarsie and Bay Ridge.
  if (borough === 'Brooklyn' && /^1[0-3]\d{3}$/.test(building)) return null;

  for (let startLength = 2; startLength <= building.length - 2; startLength++) {
    const range = readRange(building.slice(0, startLength), building.slice(startLength));
    if (range) return range;
  }
  return null;
}

/** A house number without Queens' hyphen; empty where the city has only a stand-in such as "0". */
export function houseNumber(building: string | null): string {
  return /^[1-9]\d*[a-z]?/.exec(building?.toLowerCase().replace(/-/g, '') ?? '')?.[0] ?? '';
}

/** Returns the address's house number, or the start of its range. */
export function getFirstHouseNumber(address: Address): string {
  return parseHouseRange(address)?.[0] ?? houseNumber(address.building);
}

/** Returns each number that the address is typed with: both ends of a range, and 764 for 764A. */
export function listHouseNumbers(address: Address): string[] {
  const number = houseNumber(address.building);
  const numbers = [...(parseHouseRange(address) ?? []), number, number.replace(/[a-z]$/, '')];
  return numbers.filter(
    (candidate, index) => candidate !== '' && numbers.indexOf(candidate) === index,
  );
}
