import { useCallback, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_MS } from '../constants';

/** A shorter scroll, such as the tremor of a resting finger, does not move the header. */
const MIN_SCROLL_DISTANCE = 24;

/** Excludes overscroll, so that the bounce at the end of a list is not read as a scroll up. */
function getClampedOffset({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  return Math.max(0, Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height));
}

/**
 * The state of a header that collapses on a scroll down and expands on a scroll up. The header
 * moves by transforms over a list whose size never changes, so collapsing causes no scroll event.
 * Give the list `onScroll`, and `collapsibleHeight` as its `headerOverlap`.
 */
export function useHeaderCollapse() {
  const [titleHeight, setTitleHeight] = useState(0);
  const [filtersHeight, setFiltersHeight] = useState(0);
  const collapsibleHeight = titleHeight + filtersHeight;
  const previousOffsetRef = useRef(0);
  const isCollapsed = useSharedValue(false);
  const progress = useDerivedValue(() =>
    withTiming(isCollapsed.get() ? 1 : 0, { duration: TRANSITION_MS }),
  );

  const onScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      const offset = getClampedOffset(event.nativeEvent);
      const distance = offset - previousOffsetRef.current;
      // Collapsing near the top would uncover the list's padding.
      const isNearTop = offset <= collapsibleHeight;
      if (!isNearTop && Math.abs(distance) < MIN_SCROLL_DISTANCE) return;
      previousOffsetRef.current = offset;
      isCollapsed.set(!isNearTop && distance > 0);
    },
    [collapsibleHeight, isCollapsed],
  );

  return useMemo(
    () => ({
      progress,
      titleHeight,
      collapsibleHeight,
      setTitleHeight,
      setFiltersHeight,
      onScroll,
      expandHeader: () => isCollapsed.set(false),
    }),
    [progress, titleHeight, collapsibleHeight, onScroll, isCollapsed],
  );
}

export type HeaderCollapse = ReturnType<typeof useHeaderCollapse>;
