import { isWebAddress, type Restaurant } from '@placard/domain';
import { formatName } from '@placard/messages';
import { ICONS } from '../../../constants';
import { useServices, useTranslate } from '../../../contexts';
import { useOpenUrl, useStackNavigation } from '../../../hooks';
import { usePlace } from '../ratings/usePlace';
import { ActionButton } from './ActionButton';

/** Stays in place, disabled, until the ratings give a website, so the other buttons never move. */
export function WebsiteButton({ restaurant }: { restaurant: Restaurant }) {
  const t = useTranslate();
  const { device } = useServices();
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const url = usePlace(restaurant)?.website ?? '';
  if (restaurant.placeId === null) return null;

  function openWebsite() {
    if (device.WebView) navigation.navigate('Website', { url, title: formatName(t, restaurant) });
    else openUrl(url);
  }

  return (
    <ActionButton
      icon={ICONS.globe}
      label={t('detail.actions.website')}
      isDisabled={!isWebAddress(url)}
      onPress={openWebsite}
    />
  );
}
