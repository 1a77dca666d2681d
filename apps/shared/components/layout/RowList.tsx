import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { SPACING } from '../../constants';
import { useBottomInset } from '../../hooks';

interface RowListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

/** About two rows. Every off-screen row that is mounted delays the paint of new results. */
const DRAW_DISTANCE = 180;
const NO_SCROLL_ANCHORING = { disabled: true };

// React Native Web dismisses the keyboard on programmatic scrolls too, which would interrupt typing.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export function RowList<Item>({ scrollResetKey, ...props }: RowListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomInset() + SPACING.lg;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}
