import { type Change, type Favorite, getLastSeenState, listChanges } from '@placard/domain';
import { formatName, joinWithCommas, type Translate } from '@placard/messages';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  AppText,
  ChangeLabel,
  getChangeAccessibilityLabel,
  Icon,
  RestaurantRow,
  type RestaurantRowProps,
  Tag,
  Touchable,
} from '../../components';
import { ICONS, LAYOUT, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { useMemberAction } from '../../hooks';
import type { SwipeComponents } from '../../types';
import { REMOVE_HEART_WIDTH, RemoveHeart } from './RemoveHeart';

function speakChanges(t: Translate, changes: Change[]): string {
  if (changes.length === 0) return t('favorites.spokenChanged');
  const labels = changes.map(change => getChangeAccessibilityLabel(t, change));
  return t('favorites.spokenChanges', { changes: labels.join(' ') });
}

interface FavoriteRowProps extends Pick<RestaurantRowProps, 'onOpen' | 'isSelected'> {
  favorite: Favorite;
  swipe: SwipeComponents;
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  swipe: { Pressable, Swipeable },
  ...props
}: FavoriteRowProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const runAction = useMemberAction();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { restaurant, newInspection } = favorite;
  const changes = listChanges(getLastSeenState(favorite), favorite.restaurant);
  // The row's status line already states a closure or a removal from the records.
  const labeledChanges = changes.filter(({ kind }) => kind !== 'closed' && kind !== 'unlisted');
  const hasChanged = changes.length > 0;
  const accessibilityParts = [
    hasChanged && speakChanges(t, labeledChanges),
    newInspection && t('record.newInspection'),
  ];

  const removeFavorite = () => runAction({ type: 'removeFavorite', favorite, canUndo: true });

  const renderRemoveButton = () => (
    <Touchable
      aria-label={t('favorites.removeNamed', { name: formatName(t, restaurant) })}
      onPress={removeFavorite}
      // Reveals the button when it is reached with a keyboard.
      onFocus={() => swipeableRef.current?.openRight()}
      style={[styles.removeButton, { backgroundColor: colors.dangerFill }]}
    >
      <Icon icon={ICONS.trash} size={18} color="onFill" />
      <AppText variant="captionStrong" color="onFill" allowFontScaling={false}>
        {t('favorites.remove')}
      </AppText>
    </Touchable>
  );

  const content = (
    <View>
      <RestaurantRow
        restaurant={restaurant}
        PressableComponent={Pressable}
        nameMarginRight={REMOVE_HEART_WIDTH - SPACING.lg}
        accessibilityDetail={joinWithCommas(t, accessibilityParts)}
        accessibilityActions={[{ name: 'remove', label: t('favorites.removeFromFavorites') }]}
        onAccessibilityAction={removeFavorite}
        {...props}
      >
        {(hasChanged || newInspection) && (
          <View style={styles.changes}>
            {hasChanged && <Tag label={t('favorites.changed')} fill="accentFill" />}
            {newInspection && <Tag label={t('record.newInspection')} fill="accentFill" />}
            {labeledChanges.map(change => (
              <ChangeLabel key={change.kind} change={change} />
            ))}
          </View>
        )}
      </RestaurantRow>
      <RemoveHeart restaurant={restaurant} onPress={removeFavorite} Pressable={Pressable} />
    </View>
  );
  if (!Swipeable) return content;
  return (
    // The key resets the swipe state when FlashList recycles the row.
    <Swipeable
      key={favorite.restaurantId}
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderRemoveButton}
    >
      {content}
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: LAYOUT.swipeActionWidth,
  },
  changes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: 2,
  },
});
