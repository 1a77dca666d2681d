import { GestureHandlerRootView, Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeComponents } from './types';

/** In a module of its own, so that the web entry point can leave it out of its first download. */
export const SWIPE_COMPONENTS: SwipeComponents = {
  Root: GestureHandlerRootView,
  Pressable: Pressable as SwipeComponents['Pressable'],
  Swipeable,
};
