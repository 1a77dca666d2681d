import type { PlaceInfo, Restaurant } from '@placard/domain';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../../components';
import { SPACING, TYPOGRAPHY } from '../../../constants';
import { OpeningStatus } from './OpeningStatus';
import { RatingLines } from './RatingLines';
import { RatingsSheet } from './RatingsSheet';
import { TemporaryClosure } from './TemporaryClosure';
import { usePlace } from './usePlace';

/** Below this window width, at the default text size, a line of the block can wrap. */
const MIN_UNWRAPPED_WIDTH = 375;

function hasContent({ rating, reviewCount, priceLevel, hours, temporarilyClosed }: PlaceInfo) {
  return [rating, reviewCount, priceLevel, hours, temporarilyClosed].some(Boolean);
}

/**
 * The ratings block, in the space beside the grade badge. Its height is reserved from the first
 * render, so a late or failed response moves nothing. Only a temporary closure can need more lines.
 */
export function RatingsSlot({ restaurant }: { restaurant: Restaurant }) {
  const place = usePlace(restaurant);
  const { width, fontScale } = useWindowDimensions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (restaurant.placeId === null) return null;

  const isNarrow = width / fontScale < MIN_UNWRAPPED_WIDTH;
  const lineCount = isNarrow ? 5 : 3;
  return (
    <View
      style={[styles.slot, { minHeight: lineCount * TYPOGRAPHY.caption.lineHeight * fontScale }]}
    >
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
