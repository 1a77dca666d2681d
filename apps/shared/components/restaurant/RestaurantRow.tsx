import { getHighlight, getStanding, isAwarded, type Listing } from '@placard/domain';
import {
  formatName,
  formatCuisine,
  formatDistance,
  formatDistanceFromPlace,
  formatHighlight,
  formatLocality,
  formatShortGrade,
  formatStreetAddress,
  joinFacts,
  type SearchPlace,
  speakStanding,
  type Translate,
} from '@placard/messages';
import { memo, type ReactNode } from 'react';
import { useToday, useTranslate } from '../../contexts';
import { AppText } from '../base/AppText';
import { BadgeRow, type BadgeRowProps } from './BadgeRow';
import { HighlightLine } from './HighlightLine';

export interface RestaurantRowProps extends Omit<BadgeRowProps, 'title' | 'labelParts'> {
  restaurant: Listing & { distanceMeters?: number | null };
  /** Where `distanceMeters` is measured from, if that needs saying. */
  distanceOrigin?: SearchPlace | null;
  /** An extra line. `accessibilityDetail` is its text for screen readers. */
  children?: ReactNode;
  accessibilityDetail?: string;
  /** Keeps the name clear of a button that lies over the row's top right corner. */
  nameMarginRight?: number;
}

function getDistanceLabel(
  t: Translate,
  meters?: number | null,
  origin?: SearchPlace | null,
): string | null {
  if (typeof meters !== 'number') return null;
  return origin ? formatDistanceFromPlace(t, meters, origin) : formatDistance(t, meters);
}

function getLastGradeLabel(t: Translate, restaurant: Listing): string | null {
  const { currentGrade } = restaurant;
  if (getStanding(restaurant) !== 'Closed' || !isAwarded(currentGrade)) return null;
  return t('common.lastGrade', { grade: formatShortGrade(t, currentGrade) });
}

/** Returns null where the highlight states the standing. */
function getGradeAccessibilityLabel(t: Translate, restaurant: Listing): string | null {
  const { currentGrade } = restaurant;
  if (getStanding(restaurant) !== currentGrade) return null;
  return speakStanding(t, currentGrade);
}

export const RestaurantRow = memo(function RestaurantRow({
  restaurant,
  distanceOrigin,
  children,
  accessibilityDetail,
  nameMarginRight,
  ...props
}: RestaurantRowProps) {
  const t = useTranslate();
  const today = useToday();
  const name = formatName(t, restaurant);
  const address = formatStreetAddress(t, restaurant);
  const locality = formatLocality(t, restaurant);
  const distance = getDistanceLabel(t, restaurant.distanceMeters, distanceOrigin);
  const lastGrade = getLastGradeLabel(t, restaurant);
  const highlight = getHighlight(restaurant);
  const highlightText = highlight ? formatHighlight(t, highlight, today) : '';
  const captionLines = [
    distanceOrigin ? address : joinFacts([address, distance]),
    joinFacts([formatCuisine(t, restaurant.cuisine), locality]),
    // On its own line, so that wrapping cannot separate the distance from its origin.
    distanceOrigin && distance,
    lastGrade,
  ];
  const labelParts = [
    name,
    getGradeAccessibilityLabel(t, restaurant),
    highlightText,
    lastGrade,
    accessibilityDetail,
    address,
    locality,
    distance,
  ];
  const title = (
    <AppText variant="rowTitle" style={{ marginRight: nameMarginRight }}>
      {name}
    </AppText>
  );

  return (
    <BadgeRow restaurant={restaurant} title={title} labelParts={labelParts} {...props}>
      <AppText variant="caption" color="secondary">
        {captionLines.filter(Boolean).join('\n')}
      </AppText>
      {children}
      {highlight && <HighlightLine highlight={highlight} text={highlightText} />}
    </BadgeRow>
  );
});
