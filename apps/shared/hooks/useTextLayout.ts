import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../constants';

/** Says how much text fits on a line. Enlarged text counts as a narrower screen. */
export function useTextLayout() {
  const { width, fontScale } = useWindowDimensions();
  const relativeWidth = Math.min(width, LAYOUT.listPaneWidth) / fontScale;
  return {
    fontScale,
    /** A line that fits on most phones can wrap. */
    isNarrow: relativeWidth < LAYOUT.unwrappedMinWidth,
    /** Parts that share a line need a line each. */
    isStacked: relativeWidth < LAYOUT.unstackedMinWidth,
  };
}
