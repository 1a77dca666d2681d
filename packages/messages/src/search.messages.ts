import { type Borough, BOROUGHS, type Filters, type SearchInterpretation } from '@placard/domain';
import { formatRestaurantCount } from './cuisine.messages';
import { joinFacts } from './list.messages';
import { formatDistance } from './quantity.messages';
import { formatBorough, formatStreet } from './restaurant.messages';
import type { Translate } from './translator';

export type SearchPlace = NonNullable<SearchInterpretation['place']>;

const PREPOSITIONS: Record<SearchPlace['kind'], 'in' | 'on' | 'at' | 'near'> = {
  area: 'in',
  venue: 'at',
  landmark: 'near',
  corner: 'near',
  street: 'on',
  address: 'at',
};

const AREA_WITH_ARTICLE = /^((East|West) Village|.+ (Side|District|Shore)|Rockaways)$/;
const LANDMARK_WITH_ARTICLE =
  /^(.*Museum.*|High Line|Oculus|United Nations|World Trade Center|Shops .+|.+ (Building|District|Exchange|Zoo|Botanic(al)? Garden))$/;
/** New Yorkers eat "on" the Upper West Side and "on" Staten Island, but "in" Coney Island. */
const AREA_WITH_ON = /^(?!Coney ).+ (Side|Island|Shore)$/;

/** Formats the street alone, so that "100 AVENUE A" does not become "100th Avenue A". */
function formatAddress(address: string): string {
  const [building, ...streetWords] = address.split(' ');
  return `${building} ${formatStreet(streetWords.join(' '))}`;
}

/** The name as it reads inside a sentence: "the Bronx", "5th Avenue & West 23rd Street". */
function formatPlaceName(t: Translate, { kind, name }: SearchPlace): string {
  if (kind === 'address') return formatAddress(name);
  if (kind === 'corner' || kind === 'street') return formatStreet(name);
  const borough = BOROUGHS.find(value => value === name);
  if (borough) return borough === 'Bronx' ? t('results.theBronx') : formatBorough(t, borough);
  const pattern = kind === 'area' ? AREA_WITH_ARTICLE : LANDMARK_WITH_ARTICLE;
  const hasArticle = pattern.test(name) || name.startsWith('The ');
  return hasArticle ? t('results.nameWithArticle', { name: name.replace(/^The /, '') }) : name;
}

function getPreposition({ kind, name }: SearchPlace) {
  return kind === 'area' && AREA_WITH_ON.test(name) ? 'on' : PREPOSITIONS[kind];
}

export interface ResultsSummary {
  interpretation: SearchInterpretation;
  /** Includes the similar results and those outside the place. */
  total: number;
  areAllSimilar: boolean;
  filters: Filters;
  /** Null when the results are ordered by how well they match. */
  order: 'nearest' | 'cleanest' | 'latest' | null;
}

/** Says how the query was read: "15 Thai restaurants in Astoria · nearest first". */
export function formatResultsHeading(t: Translate, summary: ResultsSummary): string {
  const { interpretation, total, areAllSimilar, filters, order } = summary;
  if (areAllSimilar) return t('results.onlySimilar', { count: total });

  const { matchCount, place: queryPlace } = interpretation;
  const areaName = filters.neighborhood ?? filters.borough;
  const place = queryPlace ?? (areaName ? { kind: 'area' as const, name: areaName } : null);
  const hasUnnamedFilter = filters.grade ?? filters.record ?? (queryPlace && areaName);
  // "No restaurants in Astoria" would be false of a query for a name.
  const isNameMissing = matchCount === 0 && interpretation.cuisine === null;
  const cuisine = filters.cuisine ?? interpretation.cuisine;

  let subject = isNameMissing
    ? t('results.noMatch')
    : formatRestaurantCount(t, matchCount, cuisine);
  if (place)
    subject = t(`results.located.${getPreposition(place)}`, {
      subject,
      place: formatPlaceName(t, place),
    });
  if (hasUnnamedFilter) subject = t('results.filtered', { subject });
  return joinFacts([subject, matchCount > 0 && order && t(`results.orders.${order}`)]);
}

/** Introduces the results that are not in `place`. */
export function formatOutsideHeading(t: Translate, place: SearchPlace): string {
  const values = { place: formatPlaceName(t, place) };
  if (place.kind === 'area' || place.kind === 'venue') return t('results.nearestOutside', values);
  if (place.kind === 'street' || place.kind === 'address') return t('results.nearestTo', values);
  return t('results.fartherFrom', values);
}

/** "0.3 mi from Times Square". A bare distance would read as the distance from the user. */
export function formatDistanceFromPlace(t: Translate, meters: number, place: SearchPlace): string {
  const distance = formatDistance(t, meters);
  if (place.kind === 'corner') return t('results.distanceFromCorner', { distance });
  if (place.kind === 'address') return t('results.distanceFromAddress', { distance });
  return t('results.distanceFromPlace', { distance, place: formatPlaceName(t, place) });
}

/** `restaurantCount` is undefined until the server has reported it. */
export function formatSearchScope(t: Translate, restaurantCount: number | undefined): string {
  return restaurantCount
    ? t('results.countedScope', { count: restaurantCount })
    : t('results.scope');
}

/** "Neighborhoods in the Bronx" */
export function formatNeighborhoodsTitle(t: Translate, borough: Borough | undefined): string {
  if (!borough) return t('results.neighborhood');
  const place = { kind: 'area', name: borough } as const;
  const context = getPreposition(place) === 'on' ? 'on' : undefined;
  return t('results.neighborhoodsIn', { context, place: formatPlaceName(t, place) });
}
