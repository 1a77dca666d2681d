import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content clear of a notch or a navigation bar in landscape. */
export function useSideInsetStyle() {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
