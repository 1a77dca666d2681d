import type { Position } from './city.constants';

/** A rough, model-labelled polygon around the five boroughs, clockwise. */
// prettier-ignore
const CITY_OUTLINE: [lat: number, lng: number][] = [
  // Westchester border
  [40.919, -73.919], [40.903, -73.865], [40.912, -73.852], [40.904, -73.839], [40.895, -73.836],
  [40.879, -73.782],
  // Long Island Sound and Nassau border
  [40.86, -73.755], [40.805, -73.775], [40.78, -73.743], [40.753, -73.698], [40.738, -73.698],
  [40.726, -73.706], [40.72, -73.727], [40.68, -73.723], [40.651, -73.722], [40.646, -73.739],
  [40.634, -73.738], [40.625, -73.768], [40.612, -73.757], [40.611, -73.743], [40.595, -73.735],
  // Atlantic Ocean and Raritan Bay
  [40.59, -73.755], [40.575, -73.78], [40.53, -73.94], [40.485, -74.25],
  // Arthur Kill and Kill Van Kull
  [40.51, -74.259], [40.523, -74.248], [40.546, -74.249], [40.559, -74.229], [40.559, -74.216],
  [40.597, -74.203], [40.633, -74.203], [40.646, -74.184], [40.642, -74.142], [40.652, -74.085],
  // Upper Bay, with Liberty and Ellis Islands, and Hudson River
  [40.653, -74.056], [40.692, -74.049], [40.702, -74.04], [40.705, -74.026], [40.757, -74.014],
  [40.826, -73.965], [40.851, -73.953],
];

/** Ray casting: a position is inside if a ray due east of it crosses an odd number of edges. */
export function isInCityBounds({ lat, lng }: Position): boolean {
  const crossedEdges = CITY_OUTLINE.filter(([startLat, startLng], index) => {
    const [endLat, endLng] = CITY_OUTLINE[(index + 1) % CITY_OUTLINE.length]!;
    if (lat < Math.min(startLat, endLat) || lat >= Math.max(startLat, endLat)) return false;
    const edgeFraction = (lat - startLat) / (endLat - startLat);
    return lng < startLng + edgeFraction * (endLng - startLng);
  });
  return crossedEdges.length % 2 === 1;
}
