import type { Borough, Position } from '../core/city.constants';
import { appendToGroup } from '../core/collection.util';
import { getDistanceMeters } from '../core/position.rules';
import { AREAS, NEIGHBORHOOD_ROWS } from './area.constants';

/** A position farther than this from every candidate center has no neighborhood among them. */
const MAX_CENTER_METERS = 3000;

interface Center extends Position {
  neighborhood: string;
}

interface RestaurantLocation {
  lat: number | null;
  lng: number | null;
  borough: Borough | null;
  nta: string | null;
}

const allCenters: Center[] = [];
const centersByNta = new Map<string | null, Center[]>();
const centersByBorough = new Map<Borough | null, Center[]>();
for (const { name, borough, ntas, centers } of NEIGHBORHOOD_ROWS) {
  for (const { lat, lng } of centers) {
    const center = { lat, lng, neighborhood: name };
    allCenters.push(center);
    appendToGroup(centersByBorough, borough, center);
    for (const nta of ntas) appendToGroup(centersByNta, nta, center);
  }
}

const areaNamesByNeighborhood = new Map<string, string[]>();
for (const { name, neighborhoods } of AREAS) {
  for (const neighborhood of neighborhoods) {
    appendToGroup(areaNamesByNeighborhood, neighborhood, name);
  }
}

function findNearestNeighborhood(position: Position, centers: Center[]): string | null {
  let neighborhood: string | null = null;
  let minMeters = MAX_CENTER_METERS;
  for (const center of centers) {
    const meters = getDistanceMeters(position, center);
    if (meters < minMeters) {
      minMeters = meters;
      neighborhood = center.neighborhood;
    }
  }
  return neighborhood;
}

/**
 * Returns the neighborhood with the nearest center among those of `nta`. If `nta` is null, unknown
 * or has no center in range, the candidates are those of `borough`, or all if that is null.
 */
export function findNeighborhood({ lat, lng, borough, nta }: RestaurantLocation): string | null {
  if (lat === null || lng === null) return null;
  return (
    findNearestNeighborhood({ lat, lng }, centersByNta.get(nta) ?? []) ??
    findNearestNeighborhood({ lat, lng }, centersByBorough.get(borough) ?? allCenters)
  );
}

/** Returns the names of the areas that hold `neighborhood`, outermost first, ending with its own. */
export function getAreaNames(neighborhood: string): string[] {
  return areaNamesByNeighborhood.get(neighborhood) ?? [];
}
