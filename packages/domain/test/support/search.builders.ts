import { buildCatalog, buildEntry } from './catalog.builders';

export const PLACES = {
  astoria: { borough: 'Queens', nta: 'QN70', lat: 40.764, lng: -73.922 },
  bedStuy: { borough: 'Brooklyn', nta: 'BK75', lat: 40.687, lng: -73.947 },
  chelsea: { borough: 'Manhattan', nta: 'MN13', lat: 40.7424, lng: -74.005 },
  flushing: { borough: 'Queens', nta: 'QN22', lat: 40.76, lng: -73.83 },
  timesSquare: { borough: 'Manhattan', nta: 'MN17', lat: 40.758, lng: -73.9855 },
  unionSquare: { borough: 'Manhattan', nta: 'MN13', lat: 40.736, lng: -73.9905 },
  upperWestSide: { borough: 'Manhattan', nta: 'MN12', lat: 40.787, lng: -73.975 },
  woodside: { borough: 'Queens', nta: 'QN63', lat: 40.746, lng: -73.903 },
};

/** Returns a search over the restaurants of `fieldsByKey`, whose results name them by key. */
export async function buildSearch(fieldsByKey) {
  const keys = Object.keys(fieldsByKey);
  const catalog = await buildCatalog(
    keys.map((key, index) => buildEntry({ id: String(index + 1), ...fieldsByKey[key] })),
  );
  return (q, options = {}) => {
    const { data, interpretation } = catalog.searchRestaurants({ q, ...options });
    return {
      keys: data.map(({ restaurant }) => keys[Number(restaurant.id) - 1]),
      matches: data.map(({ match }) => match),
      interpretation,
    };
  };
}
