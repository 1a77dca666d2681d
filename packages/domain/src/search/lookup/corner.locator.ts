import {
  appendToGroup,
  type Borough,
  findLowerBound,
  getDistanceMeters,
  getOffsetMeters,
  type Position,
} from '../../core';
import type { SearchColumns } from '../search.columns';
import type { StreetCosts } from '../search.types';
import { getRowPosition } from './position.grid';

/** Streets whose nearest restaurants are farther apart than this are taken not to cross. */
const MAX_GAP_METERS = 700;
/** A gap this small is as good as none when choosing among boroughs. */
const ADJACENT_METERS = 150;
/** A street's direction is taken between two of its restaurants at least this far apart. */
const MIN_BASELINE_METERS = 150;

interface StreetPoint extends Position {
  streetId: number;
}

function groupByBorough(columns: SearchColumns, streets: StreetCosts) {
  const groups = new Map<number | undefined, StreetPoint[]>();
  streets.forEach((_, streetId) => {
    columns.terms.street.getRows(streetId).forEach(row => {
      const { lat, lng } = getRowPosition(columns, row);
      if (lat !== 0)
        appendToGroup(groups, columns.terms.borough.getFirstTermId(row), { lat, lng, streetId });
    });
  });
  return groups;
}

/** Sorts `minorPoints` by latitude, so that each of `majorPoints` is compared with few of them. */
function findClosestPair(majorPoints: StreetPoint[], minorPoints: StreetPoint[]) {
  minorPoints.sort((a, b) => a.lat - b.lat || a.lng - b.lng || a.streetId - b.streetId);
  let pair: { major: StreetPoint; minor: StreetPoint } | undefined;
  let gapMeters = MAX_GAP_METERS;
  const metersPerDegree = getOffsetMeters(1, 0);
  for (const major of majorPoints) {
    const latRadius = gapMeters / metersPerDegree;
    let index = findLowerBound(minorPoints, ({ lat }) => lat >= major.lat - latRadius);
    for (
      ;
      index < minorPoints.length && minorPoints[index]!.lat <= major.lat + latRadius;
      index++
    ) {
      const distance = getDistanceMeters(major, minorPoints[index]!);
      if (distance >= gapMeters || minorPoints[index]!.streetId === major.streetId) continue;
      gapMeters = distance;
      pair = { major, minor: minorPoints[index]! };
    }
  }
  return pair && { ...pair, gapMeters };
}

/** Returns the point nearest to `target` on the line through `origin` and its neighbor in `points`. */
function projectOntoStreet(target: Position, origin: Position, points: Position[]): Position {
  const distantPoints = points.filter(
    point => getDistanceMeters(point, origin) >= MIN_BASELINE_METERS,
  );
  if (distantPoints.length === 0) return origin;
  const neighbor = distantPoints.reduce((nearest, point) =>
    getDistanceMeters(point, origin) < getDistanceMeters(nearest, origin) ? point : nearest,
  );

  // The law of cosines gives the projection as a fraction of the baseline.
  const baselineSquared = getDistanceMeters(origin, neighbor) ** 2;
  const fraction =
    (getDistanceMeters(origin, target) ** 2 +
      baselineSquared -
      getDistanceMeters(neighbor, target) ** 2) /
    (2 * baselineSquared);
  return {
    lat: origin.lat + fraction * (neighbor.lat - origin.lat),
    lng: origin.lng + fraction * (neighbor.lng - origin.lng),
  };
}

/**
 * Estimates where two streets cross from the coordinates of their restaurants. If they cross in
 * several boroughs, the one with more restaurants on them wins.
 */
export function locateCorner(
  columns: SearchColumns,
  first: StreetCosts,
  second: StreetCosts,
  borough: Borough | undefined,
) {
  const secondGroups = groupByBorough(columns, second);
  const candidates = Array.from(groupByBorough(columns, first)).flatMap(
    ([boroughId, firstPoints]) => {
      if (borough && boroughId !== columns.terms.borough.findTermId(borough)) return [];
      const secondPoints = secondGroups.get(boroughId) ?? [];
      const isFirstMajor = firstPoints.length >= secondPoints.length;
      const [majorPoints, minorPoints] = isFirstMajor
        ? [firstPoints, secondPoints]
        : [secondPoints, firstPoints];
      const pair = findClosestPair(majorPoints, minorPoints);
      if (!pair) return [];
      const { major, minor, gapMeters } = pair;
      return {
        position: projectOntoStreet(minor, major, majorPoints),
        streetIds: isFirstMajor
          ? [major.streetId, minor.streetId]
          : [minor.streetId, major.streetId],
        gapMeters: Math.max(gapMeters, ADJACENT_METERS),
        restaurantCount: minorPoints.length,
      };
    },
  );
  return candidates.sort(
    (a, b) => a.gapMeters - b.gapMeters || b.restaurantCount - a.restaurantCount,
  )[0];
}
