import type { Listing } from '@placard/domain';
import { formatName } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { ICONS, LAYOUT, PRESSED_OPACITY, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import type { SwipeComponents } from '../../types';

export const REMOVE_HEART_WIDTH = LAYOUT.touchTarget + SPACING.sm;

interface RemoveHeartProps extends Pick<SwipeComponents, 'Pressable'> {
  restaurant: Listing;
  onPress: () => void;
}

/** Lies over a row's top right corner. */
export function RemoveHeart({ restaurant, onPress, Pressable }: RemoveHeartProps) {
  const t = useTranslate();
  return (
    <View style={styles.corner}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={t('favorites.removeNamedFromFavorites', {
          name: formatName(t, restaurant),
        })}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon icon={ICONS.heart} size={20} color="danger" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: REMOVE_HEART_WIDTH,
    height: LAYOUT.buttonHeight,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
