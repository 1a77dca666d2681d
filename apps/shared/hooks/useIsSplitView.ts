import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../constants';

export const useIsSplitView = () => useWindowDimensions().width >= LAYOUT.splitViewMinWidth;
