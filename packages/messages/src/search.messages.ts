import type { Borough, Filters, SearchInterpretation } from '@placard/domain';
import { countOf } from './count.messages';
import { formatRestaurantCount } from './cuisine.messages';
import { formatDistance } from './quantity.messages';
import { formatStreet } from './restaurant.messages';

export type SearchPlace = NonNullable<SearchInterpretation['place']>;

const PREPOSITIONS: Record<SearchPlace['kind'], string> = {
  area: 'in',
  venue: 'at',
  landmark: 'near',
  corner: 'near',
  street: 'on',
  address: 'at',
};

const AREA_WITH_ARTICLE =
  /^(?!The )(.*Bronx|(East|West) Village|.+ (Side|District|Shore)|Rockaways)$/;
const LANDMARK_WITH_ARTICLE =
  /^(?!The )(.*Museum.*|High Line|Oculus|United Nations|World Trade Center|Shops .+|.+ (Building|District|Exchange|Zoo|Botanic(al)? Garden))$/;
/** New Yorkers eat "on" the Upper West Side and "on" Staten Island, but "in" Coney Island. */
const AREA_WITH_ON = /^(?!Coney ).+ (Side|Island|Shore)$/;

const ORDER_LABELS = {
  nearest: 'nearest first',
  cleanest: 'cleanest first',
  latest: 'latest inspections first',
};

/** Formats the street alone, so that "100 AVENUE A" does not become "100th Avenue A". */
function formatAddress(address: string): string {
  const [building, ...streetWords] = address.split(' ');
  return `${building} ${formatStreet(streetWords.join(' '))}`;
}

/** The name as it reads inside a sentence: "the Bronx", "5th Avenue & West 23rd Street". */
function formatPlaceName({ kind, name }: SearchPlace): string {
  if (kind === 'address') return formatAddress(name);
  if (kind === 'corner' || kind === 'street') return formatStreet(name);
  const pattern = kind === 'area' ? AREA_WITH_ARTICLE : LANDMARK_WITH_ARTICLE;
  return pattern.test(name) ? `the ${name}` : name.replace(/^The /, 'the ');
}

function formatPlacePhrase(place: SearchPlace): string {
  const takesOn = place.kind === 'area' && AREA_WITH_ON.test(place.name);
  return `${takesOn ? 'on' : PREPOSITIONS[place.kind]} ${formatPlaceName(place)}`;
}

export interface ResultsSummary {
  interpretation: SearchInterpretation;
  /** Includes the similar results and those outside the place. */
  total: number;
  areAllSimilar: boolean;
  filters: Filters;
  /** Null when the results are ordered by how well they match. */
  order: keyof typeof ORDER_LABELS | null;
}

/** Says how the query was read: "15 Thai restaurants in Astoria · nearest first". */
export function formatResultsHeading(summary: ResultsSummary): string {
  const { interpretation, total, areAllSimilar, filters, order } = summary;
  if (areAllSimilar) return `No exact match · ${countOf(total, 'similar restaurant')}`;

  const { matchCount, place: queryPlace } = interpretation;
  const areaName = filters.neighborhood ?? filters.borough;
  const place = queryPlace ?? (areaName ? { kind: 'area' as const, name: areaName } : null);
  const hasUnnamedFilter = filters.grade ?? filters.record ?? (queryPlace && areaName);
  // "No restaurants in Astoria" would be false of a query for a name.
  const isNameMissing = matchCount === 0 && interpretation.cuisine === null;
  const cuisine = filters.cuisine ?? interpretation.cuisine;

  const sentence = [
    isNameMissing ? 'No match' : formatRestaurantCount(matchCount, cuisine),
    place && formatPlacePhrase(place),
    hasUnnamedFilter && 'with these filters',
  ]
    .filter(Boolean)
    .join(' ');
  return order && matchCount > 0 ? `${sentence} · ${ORDER_LABELS[order]}` : sentence;
}

/** Introduces the results that are not in `place`. */
export function formatOutsideHeading(place: SearchPlace): string {
  const name = formatPlaceName(place);
  if (place.kind === 'area' || place.kind === 'venue') return `Nearest outside ${name}`;
  if (place.kind === 'street' || place.kind === 'address') return `Nearest to ${name}`;
  return `Farther from ${name}`;
}

/** "0.3 mi from Times Square". A bare distance would read as the distance from the user. */
export function formatDistanceFromPlace(meters: number, place: SearchPlace): string {
  const distance = formatDistance(meters);
  if (place.kind === 'corner') return `${distance} from that corner`;
  if (place.kind === 'address') return `${distance} from that address`;
  return `${distance} from ${formatPlaceName(place)}`;
}

/** `restaurantCount` is undefined until the server has reported it. */
export function formatSearchScope(restaurantCount: number | undefined): string {
  const scope = restaurantCount ? countOf(restaurantCount, 'restaurant') : 'restaurants';
  return `Health grades and full reports for ${scope} in New York City.`;
}

/** "Neighborhoods in the Bronx" */
export function formatNeighborhoodsTitle(borough: Borough | undefined): string {
  if (!borough) return 'Neighborhood';
  return `Neighborhoods ${formatPlacePhrase({ kind: 'area', name: borough })}`;
}

/** The accessible name of a control that shows its value: "Cuisine: Thai". */
export function formatSelectionLabel(name: string, value: string | undefined): string {
  return value === undefined ? name : `${name}: ${value}`;
}

export function formatRemoveSearchLabel(query: string): string {
  return `Remove ${query} from recent searches`;
}
