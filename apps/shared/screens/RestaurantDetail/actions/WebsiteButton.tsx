import { isWebAddress, type Restaurant } from '@placard/domain';
import { displayName } from '@placard/messages';
import { ICONS } from '../../../constants';
import { useServices } from '../../../contexts';
import { useOpenUrl, useStackNavigation } from '../../../hooks';
import { usePlace } from '../ratings/usePlace';
import { ActionButton } from './ActionButton';

/** Stays in place, disabled, until the ratings give a website, so the other buttons never move. */
export function WebsiteButton({ restaurant }: { restaurant: Restaurant }) {
  const { device } = useServices();
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const url = usePlace(restaurant)?.website ?? '';
  if (restaurant.placeId === null) return null;

  function openWebsite() {
    if (device.WebView) navigation.navigate('Website', { url, title: displayName(restaurant) });
    else openUrl(url);
  }

  return (
    <ActionButton
      icon={ICONS.globe}
      label="Website"
      isDisabled={!isWebAddress(url)}
      onPress={openWebsite}
    />
  );
}
