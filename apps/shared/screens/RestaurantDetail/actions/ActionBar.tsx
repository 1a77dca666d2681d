import { type Restaurant } from '@placard/domain';
import {
  describeStanding,
  formatName,
  formatFullAddress,
  buildRestaurantLink,
} from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { ICONS, SPACING } from '../../../constants';
import { useServices, useTranslate } from '../../../contexts';
import { useFavorites, useMemberAction, useMeta } from '../../../hooks';
import { ActionButton } from './ActionButton';
import { DirectionsButton } from './DirectionsButton';
import { WebsiteButton } from './WebsiteButton';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface ActionProps {
  restaurant: Restaurant;
}

function SaveButton({ restaurant }: ActionProps) {
  const t = useTranslate();
  const runAction = useMemberAction();
  const favorite = useFavorites().favorites.find(saved => saved.restaurantId === restaurant.id);
  const toggleFavorite = useThrottledCallback(
    () =>
      runAction(
        favorite ? { type: 'removeFavorite', favorite } : { type: 'saveFavorite', restaurant },
      ),
    DOUBLE_TAP_INTERVAL_MS,
    { trailing: false },
  );
  if (!favorite) {
    return (
      <ActionButton
        icon={ICONS.heartOutline}
        label={t('detail.actions.save')}
        onPress={toggleFavorite}
      />
    );
  }
  return (
    <ActionButton
      icon={ICONS.heart}
      label={t('detail.actions.saved')}
      color="danger"
      onPress={toggleFavorite}
    />
  );
}

function ShareButton({ restaurant }: ActionProps) {
  const t = useTranslate();
  const { device, toasts, apiUrl } = useServices();
  const publicUrl = useMeta()?.publicUrl ?? apiUrl;

  async function shareRestaurant() {
    const title = formatName(t, restaurant);
    const text = t('detail.share.text', {
      name: title,
      address: formatFullAddress(t, restaurant),
      standing: describeStanding(t, restaurant),
    });
    const url = buildRestaurantLink(publicUrl, restaurant.id);
    try {
      const result = await device.shareContent({ title, text, url });
      if (result === 'copied') toasts.showToast(t('detail.share.copied'));
    } catch {
      toasts.showToast(t('detail.share.failed', { url }));
    }
  }

  return (
    <ActionButton
      icon={ICONS.share}
      label={t('detail.actions.share')}
      onPress={() => void shareRestaurant()}
    />
  );
}

export function ActionBar({ restaurant }: ActionProps) {
  return (
    <View style={styles.bar}>
      <SaveButton restaurant={restaurant} />
      <DirectionsButton restaurant={restaurant} />
      <WebsiteButton restaurant={restaurant} />
      <ShareButton restaurant={restaurant} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
