import { Dimensions, useWindowDimensions } from 'react-native';
import { LAYOUT } from '../constants';

export function useIsPhoneLandscape(): boolean {
  const { width } = useWindowDimensions();
  // The window's height is not used, because a browser's keyboard reduces it.
  const screen = Dimensions.get('screen');
  const isPhone = Math.min(screen.width, screen.height) < LAYOUT.tabletMinSide;
  return isPhone && width >= LAYOUT.tabletMinSide;
}
