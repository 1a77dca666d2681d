import type { PlaceInfo } from '@placard/domain';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { Stars } from './Stars';

interface RatingLinesProps {
  place: PlaceInfo;
  /** Lets the credit take a second line. */
  isNarrow: boolean;
}

export function RatingLines({ place, isNarrow }: RatingLinesProps) {
  const t = useTranslate();
  const { rating, reviewCount, priceLevel, source } = place;
  const figures = [rating?.toFixed(1), '$'.repeat(priceLevel ?? 0)].filter(Boolean);
  const credit = reviewCount
    ? t('detail.ratings.reviewCount', { count: reviewCount, source: source.name })
    : t('detail.ratings.source', { source: source.name });
  return (
    <>
      <View style={styles.line}>
        {rating !== null && <Stars rating={rating} imageUrl={source.starsUrl} />}
        <AppText variant="captionStrong" numberOfLines={1}>
          {figures.join(' · ')}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={isNarrow ? 2 : 1}
          style={styles.credit}
        >
          {credit}
        </AppText>
        {source.logoUrl !== null && (
          <Image source={{ uri: source.logoUrl }} resizeMode="contain" style={styles.logo} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  credit: { flexShrink: 1 },
  logo: { width: 46, height: 18 },
});
