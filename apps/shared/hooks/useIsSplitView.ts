import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../constants';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';

export function useIsSplitView(): boolean {
  const { width } = useWindowDimensions();
  const isPhoneLandscape = useIsPhoneLandscape();
  return width >= LAYOUT.splitViewMinWidth && !isPhoneLandscape;
}
