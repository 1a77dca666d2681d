import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components';
import { ICONS } from '../../../constants';
import { useTranslate } from '../../../contexts';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

function getStarIcon(starNumber: number, rating: number) {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starNumber) return ICONS.starFull;
  return roundedRating === starNumber - 0.5 ? ICONS.starHalf : ICONS.starEmpty;
}

interface StarsProps {
  rating: number;
  /** The provider's own star image, where its terms require one. */
  imageUrl: string | null;
}

export function Stars({ rating, imageUrl }: StarsProps) {
  const t = useTranslate();
  return (
    <View
      accessible
      role="img"
      aria-label={t('detail.ratings.stars', { rating })}
      style={styles.row}
    >
      {imageUrl ? (
        <Image source={{ uri: imageUrl }} resizeMode="contain" style={styles.image} />
      ) : (
        STAR_NUMBERS.map(starNumber => (
          <Icon key={starNumber} icon={getStarIcon(starNumber, rating)} size={12} color="text" />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  image: { width: 79, height: 14 },
});
