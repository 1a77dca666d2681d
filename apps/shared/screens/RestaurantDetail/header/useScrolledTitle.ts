import { formatName } from '@placard/messages';
import { useEffect, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useTranslate } from '../../../contexts';
import { useRestaurant, useStackNavigation } from '../../../hooks';

/** The scroll offset at which the first line of the name has left the screen. */
const NAME_BOTTOM_OFFSET = 56;

/** Returns a scroll handler that moves the name of restaurant `id` into the title bar. */
export function useScrolledTitle(id: string) {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { restaurant } = useRestaurant(id, { refetchOnMount: false });
  const name = restaurant && formatName(t, restaurant);
  const [isNameHidden, setIsNameHidden] = useState(false);

  // `title` is the browser tab's title and the next screen's back label.
  useEffect(() => {
    if (name)
      navigation.setOptions({ title: name, headerTitle: isNameHidden ? name : t('detail.title') });
  }, [t, navigation, name, isNameHidden]);

  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsNameHidden(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET);
}
