import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useServices } from '../../contexts';
import { waitAtMost } from '../../services';
import type { SwipeComponents } from '../../types';

const LOAD_TIMEOUT_MS = 2000;

/** Without swiping, a favorite is still removed with its heart. */
const FALLBACK_COMPONENTS: SwipeComponents = { Root: View, Pressable, Swipeable: null };

/** Returns null while loading. */
export function useSwipeComponents(): SwipeComponents | null {
  const { device } = useServices();
  const [components, setComponents] = useState<SwipeComponents | null>(null);
  useEffect(() => {
    void waitAtMost(device.loadSwipeComponents(), LOAD_TIMEOUT_MS)
      .catch(() => undefined)
      .then(loaded => setComponents(loaded ?? FALLBACK_COMPONENTS));
  }, [device]);
  return components;
}
