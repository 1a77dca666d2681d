import type { SearchColumns } from '../search.columns';
import { COST, SIMILAR_WORD_COST } from '../search.costs';
import type { Interpretation, Match, StreetCosts, Tolerance } from '../search.types';
import type { NameMatcher } from './name.matcher';

/** One storefront can be listed under house numbers this far apart. */
const MAX_SAME_BUILDING_GAP = 10;
const MAX_COUNTED_HOUSE_GAP = 400;
const LOCAL_PHONE_NUMBERS = 1e7;

/** Matches the interpretations that have a street, an address or a phone number. */
export function createAddressMatcher({ terms, numbers }: SearchColumns, names: NameMatcher) {
  /** Returns undefined if `row` is on none of `streets`. */
  function getStreetCost(row: number, streets: StreetCosts): number | undefined {
    const { termIds, rowStarts } = terms.street;
    for (let index = rowStarts[row]!; index < rowStarts[row + 1]!; index++) {
      const cost = streets.get(termIds[index]!);
      if (cost !== undefined) return cost;
    }
  }

  function getLocalityCost(row: number, { zip, borough }: Interpretation): number {
    const differsIn = (name: 'zip' | 'borough', value: string | undefined) =>
      Number(value !== undefined && terms[name].getFirstTerm(row) !== value);
    return differsIn('zip', zip) + differsIn('borough', borough) * COST.otherLocality;
  }

  function matchStreet(what: string[], streets: StreetCosts, tolerance: Tolerance): Match[] {
    const matches: Match[] = [];
    const addOnStreet = ({ row, wordCost, cost }: Match) => {
      const streetCost = getStreetCost(row, streets);
      if (streetCost !== undefined)
        matches.push({
          row,
          wordCost: wordCost + Math.min(streetCost, COST.unfinishedOnly),
          cost: cost + streetCost,
        });
    };
    const streetRows = Array.from(streets.keys(), streetId => terms.street.getRows(streetId));
    if (what.length > 0) {
      names.matchName(what, tolerance, streetRows).forEach(addOnStreet);
    } else {
      const rows = new Set(streetRows.flatMap(list => Array.from(list)));
      rows.forEach(row => addOnStreet({ row, wordCost: 0, cost: 0 }));
    }
    return matches;
  }

  /** Every row matches, since the address or the number identifies it. The name only ranks them. */
  function rankByName(rows: number[], what: string[]): Match[] {
    const getNameDifference =
      what.length > 0 && rows.length > 0 ? names.createNameComparer(what) : () => 0;
    return rows.map(row => {
      const cost = Math.round(getNameDifference(row) * COST.otherName);
      return { row, wordCost: cost, cost };
    });
  }

  /** Matches the same street under other house numbers, the closest numbers first. */
  function matchOtherHouses(
    { what, house = '' }: Interpretation,
    streets: StreetCosts,
    tolerance: Tolerance,
  ) {
    return matchStreet(what, streets, tolerance).map(({ row, wordCost, cost }) => {
      const gap = Math.abs(
        parseInt(terms.house.getFirstTerm(row) ?? '0', 10) - parseInt(house, 10),
      );
      const isSameBuilding = what.length > 0 && gap <= MAX_SAME_BUILDING_GAP;
      if (isSameBuilding) return { row, wordCost, cost: cost + COST.otherHouse };
      return {
        row,
        wordCost: wordCost + SIMILAR_WORD_COST,
        cost: cost + COST.otherAddress + Math.ceil(Math.sqrt(Math.min(gap, MAX_COUNTED_HOUSE_GAP))),
      };
    });
  }

  function matchAddress(
    interpretation: Interpretation,
    streets: StreetCosts,
    tolerance: Tolerance,
  ): Match[] {
    const { what, house = '' } = interpretation;
    const rows = Array.from(terms.house.findRows(house)).filter(
      row => getStreetCost(row, streets) !== undefined,
    );
    const matches = rankByName(rows, what);
    const hasName = matches.some(({ cost }) => cost < COST.otherName);
    for (const match of matches) {
      const isFirstNumber = terms.house.getFirstTerm(match.row) === house;
      match.cost += getStreetCost(match.row, streets)! + (isFirstNumber ? 0 : COST.synonym);
    }
    if (!hasName && (what.length > 0 || tolerance !== 'exact')) {
      matches.push(
        ...matchOtherHouses(interpretation, streets, 'exact').filter(
          ({ row }) => !rows.includes(row),
        ),
      );
    }
    for (const match of matches) match.cost += getLocalityCost(match.row, interpretation);
    return matches;
  }

  /** `digits` is a whole number, its start, or its last seven digits. */
  function listPhoneRows(digits: string): number[] {
    const { phone: phones } = numbers;
    const number = Number(digits);
    const rows: number[] = [];
    // 0 marks a row without a phone.
    if (number === 0) return rows;
    if (digits.length === 10) {
      for (let row = phones.indexOf(number); row >= 0; row = phones.indexOf(number, row + 1))
        rows.push(row);
      return rows;
    }
    const scale = 10 ** (10 - digits.length);
    const [lowest, highest] = [number * scale, (number + 1) * scale - 1];
    const isLocalNumber = digits.length === 7;
    for (let row = 0, rowCount = phones.length; row < rowCount; row++) {
      const phone = phones[row]!;
      if (
        (phone >= lowest && phone <= highest) ||
        (isLocalNumber && phone % LOCAL_PHONE_NUMBERS === number)
      )
        rows.push(row);
    }
    return rows;
  }

  const matchPhone = (what: string[], digits: string) =>
    rankByName(
      listPhoneRows(digits),
      what.filter(word => /[a-z]/.test(word)),
    );

  return { matchStreet, matchAddress, matchPhone };
}
