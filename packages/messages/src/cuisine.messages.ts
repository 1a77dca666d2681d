import { CUISINES } from '@placard/domain';
import type { Translate } from './translator';

const UNSPECIFIED_CUISINE = /^(Other$|Not Listed)/;

/** "Coffee & Tea" for "Coffee/Tea". A cuisine that is new keeps the city's words; null if it names no food. */
export function formatCuisine(t: Translate, cuisine: string | null): string | null {
  if (!cuisine || UNSPECIFIED_CUISINE.test(cuisine)) return null;
  return CUISINES.includes(cuisine)
    ? t(`cuisines.labels.${cuisine}`, { defaultValue: cuisine })
    : cuisine;
}

/** "15 Thai restaurants", "1 bakery", "No pizza places", "3 restaurants" */
export function formatRestaurantCount(
  t: Translate,
  count: number,
  cuisine: string | null = null,
): string {
  const label = formatCuisine(t, cuisine);
  if (!label) return t('cuisines.restaurantCount', { count });
  return (
    t(`cuisines.counts.${cuisine}`, { count, defaultValue: '' }) ||
    t('cuisines.cuisineCount', { count, cuisine: label })
  );
}
