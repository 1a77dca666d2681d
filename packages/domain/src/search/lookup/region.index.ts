import {
  appendToGroup,
  type Borough,
  BOROUGHS,
  findPrefixRange,
  memoize,
  type Position,
} from '../../core';
import { AREAS, type Landmark, LANDMARKS } from '../../gazetteer';
import { foldWords, getFirstHouseNumber, streetNames } from '../../text';
import type { SearchColumns } from '../search.columns';
import type { Region, StreetCosts } from '../search.types';
import { locateCorner } from './corner.locator';
import { getRowPosition, listRowsWithin } from './position.grid';
import { SPANISH_PLACE_NAMES } from './spanish.words';
import { createSpellingCorrector } from './spelling.corrector';
import { toStreetWord } from './street.aligner';

const LANDMARK_RADIUS_METERS = 400;
const CORNER_RADIUS_METERS = 150;
const MIN_INEXACT_LENGTH = 4;
const CENTER_SAMPLE_COUNT = 64;

const BOROUGH_ALIASES: Record<Borough, string[]> = {
  Manhattan: [],
  Brooklyn: ['bklyn', 'bk'],
  Queens: [],
  Bronx: ['the bronx', 'el bronx', 'bx'],
  'Staten Island': ['staten is', 'isla de staten'],
};

/** A place's key is its words without spaces, so "bed stuy" and "bedstuy" are equal. */
const toKey = (words: string[]) => words.map(toStreetWord).join('');

const BOROUGHS_BY_KEY = new Map(
  BOROUGHS.flatMap(borough =>
    [borough, ...BOROUGH_ALIASES[borough]].map(name => [toKey(foldWords(name)), borough] as const),
  ),
);

export const findBorough = (words: string[]) => BOROUGHS_BY_KEY.get(words.join(''));

/** Finds the regions that words name. A region's rows are listed on its first use. */
export function createRegionIndex(columns: SearchColumns) {
  const { terms } = columns;

  function createRowSetRegion(place: Region['place'], center: Position, rows: number[]): Region {
    const rowSet = new Set(rows);
    return {
      place,
      centers: [center],
      // On Hermes, Int32Array.from reads nothing from a Set.
      rows: new Int32Array(Array.from(rowSet)),
      containsRow: row => rowSet.has(row),
    };
  }

  function estimateCenters(rows: Int32Array): Position[] {
    const positions = Array.from(rows.subarray(0, CENTER_SAMPLE_COUNT), row =>
      getRowPosition(columns, row),
    ).filter(({ lat }) => lat !== 0);
    const getMean = (axis: keyof Position) =>
      positions.reduce((sum, position) => sum + position[axis], 0) / positions.length;
    return positions.length > 0 ? [{ lat: getMean('lat'), lng: getMean('lng') }] : [];
  }

  function createAreaRegion(
    columnName: 'neighborhood' | 'borough' | 'zip',
    name: string,
    centers?: Position[],
  ): Region {
    const column = terms[columnName];
    const termId = column.findTermId(name);
    const rows = column.findRows(name);
    return {
      place: { kind: 'area', name },
      rows,
      containsRow: row => column.hasTerm(row, termId),
      centers: centers ?? estimateCenters(rows),
    };
  }

  function listVenueRows({ addresses, zips, borough }: Landmark): number[] {
    const boroughId = terms.borough.findTermId(borough);
    const addressRows = addresses.flatMap(({ building, street }) => {
      const houseId = terms.house.findTermId(getFirstHouseNumber({ building, street, borough }));
      return Array.from(terms.street.findRows(streetNames(street, borough)[0]!)).filter(
        row =>
          terms.borough.hasTerm(row, boroughId) &&
          (building === null || terms.house.hasTerm(row, houseId)),
      );
    });
    return [...addressRows, ...zips.flatMap(zip => Array.from(terms.zip.findRows(zip)))];
  }

  function createLandmarkRegion(landmark: Landmark): Region {
    const { name, position } = landmark;
    const venueRows = listVenueRows(landmark);
    const nearbyRows = listRowsWithin(columns, position, LANDMARK_RADIUS_METERS);
    const surroundings = createRowSetRegion({ kind: 'landmark', name }, position, [
      ...venueRows,
      ...nearbyRows,
    ]);
    if (venueRows.length === 0) return surroundings;
    return { ...createRowSetRegion({ kind: 'venue', name }, position, venueRows), surroundings };
  }

  const places = [...LANDMARKS, ...AREAS];
  const placesByKey = new Map<string, typeof places>();
  for (const place of places) {
    for (const key of [
      place.name,
      ...place.aliases,
      ...(SPANISH_PLACE_NAMES[place.name] ?? []),
    ].map(name => toKey(foldWords(name)))) {
      // Within a borough, a landmark takes precedence over an area of the same name.
      const isTaken = placesByKey.get(key)?.some(({ borough }) => borough === place.borough);
      if (!isTaken) appendToGroup(placesByKey, key, place);
    }
  }
  const keys = Array.from(placesByKey.keys()).sort();
  const corrector = createSpellingCorrector(keys);

  const getPlaceRegion = memoize((place: (typeof places)[number]): Region => {
    const region =
      'centers' in place
        ? createAreaRegion('neighborhood', place.name, place.centers)
        : createLandmarkRegion(place);
    return { ...region, borough: place.borough };
  });

  /** Returns the places with `key`, the best known first, or only those in `borough` if it has any. */
  function listByKey(key: string, borough: Borough | undefined): Region[] {
    const candidates = placesByKey.get(key) ?? [];
    const inBorough = candidates.filter(place => place.borough === borough);
    return (inBorough.length > 0 ? inBorough : candidates).map(getPlaceRegion);
  }

  /** Accepts an unfinished or misspelled name. */
  function findInexactPlace(words: string[], borough: Borough | undefined): Region | undefined {
    const text = toKey(words);
    if (text.length < MIN_INEXACT_LENGTH) return undefined;
    const { start, end } = findPrefixRange(keys, text);
    const key =
      start < end
        ? keys[start]
        : text.length > MIN_INEXACT_LENGTH && corrector.listOneEditAway(text)[0];
    return key ? listByKey(key, borough)[0] : undefined;
  }

  function findCorner(
    first: StreetCosts,
    second: StreetCosts,
    borough: Borough | undefined,
  ): Region | undefined {
    const corner = locateCorner(columns, first, second, borough);
    if (!corner) return undefined;
    const name = corner.streetIds
      .map(streetId => terms.street.terms[streetId]!.toUpperCase())
      .join(' & ');
    return createRowSetRegion(
      { kind: 'corner', name },
      corner.position,
      listRowsWithin(columns, corner.position, CORNER_RADIUS_METERS),
    );
  }

  /** Returns the busiest of `streets` as a region. */
  function findStreet(streets: StreetCosts): Region | undefined {
    const countRows = (streetId: number) => terms.street.getRows(streetId).length;
    const [streetId = 0] = Array.from(streets.keys()).sort((a, b) => countRows(b) - countRows(a));
    const rows = terms.street.getRows(streetId);
    const [center] = estimateCenters(rows);
    const name = terms.street.terms[streetId]!.toUpperCase();
    return center && createRowSetRegion({ kind: 'street', name }, center, Array.from(rows));
  }

  const getZipRegion = memoize((zip: string) => createAreaRegion('zip', zip));

  return {
    listPlaces: (words: string[], borough?: Borough) => listByKey(toKey(words), borough),
    findInexactPlace,
    findCorner,
    findStreet,
    findZip: (zip: string) =>
      terms.zip.findTermId(zip) === undefined ? undefined : getZipRegion(zip),
    getBoroughRegion: memoize((borough: Borough) => createAreaRegion('borough', borough)),
  };
}

export type RegionIndex = ReturnType<typeof createRegionIndex>;
