import type { PlaceInfo, Restaurant } from '@placard/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components';
import { SPACING, TYPOGRAPHY } from '../../../constants';
import { useTextLayout } from '../../../hooks';
import { OpeningStatus } from './OpeningStatus';
import { RatingLines } from './RatingLines';
import { RatingsSheet } from './RatingsSheet';
import { TemporaryClosure } from './TemporaryClosure';
import { usePlace } from './usePlace';

function hasContent({ rating, reviewCount, priceLevel, hours, temporarilyClosed }: PlaceInfo) {
  return [rating, reviewCount, priceLevel, hours, temporarilyClosed].some(Boolean);
}

/**
 * The ratings block. Beside the grade badge, its height is reserved from the first render,
 * so a late or failed response moves nothing. Only a temporary closure can need more lines.
 */
export function RatingsSlot({ restaurant }: { restaurant: Restaurant }) {
  const place = usePlace(restaurant);
  const { fontScale, isNarrow, isStacked } = useTextLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (restaurant.placeId === null) return null;

  const lineCount = isNarrow ? 5 : 3;
  // Under a stacked badge, an empty slot would be a gap of a quarter of the screen.
  const minHeight = isStacked ? 0 : lineCount * TYPOGRAPHY.caption.lineHeight * fontScale;
  return (
    <View style={[styles.slot, { minHeight }]}>
      {place && hasContent(place) && (
        <>
          <Touchable testID="ratings" onPress={() => setIsSheetVisible(true)}>
            <RatingLines place={place} isNarrow={isNarrow} />
            {place.hours && <OpeningStatus hours={place.hours} restaurant={restaurant} />}
            {place.temporarilyClosed && <TemporaryClosure sourceName={place.source.name} />}
          </Touchable>
          <RatingsSheet
            place={place}
            isVisible={isSheetVisible}
            onClose={() => setIsSheetVisible(false)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { marginTop: SPACING.xs } });
