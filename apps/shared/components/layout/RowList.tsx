import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { DIMMED_OPACITY, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { useBottomInset } from '../../hooks';

export interface RowListHandle {
  scrollToTop: () => void;
}

interface RowListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<RowListHandle>;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
  /** The rows belong to a previous query, so they are dimmed under a spinner. */
  isOutdated?: boolean;
  /** The list extends this far under a collapsing header, and pads its content by as much. */
  headerOverlap?: number;
}

/** About two rows. Every off-screen row that is mounted delays the paint of new results. */
const DRAW_DISTANCE = 180;
const NO_SCROLL_ANCHORING = { disabled: true };

// React Native Web dismisses the keyboard on programmatic scrolls too, which would interrupt typing.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export function RowList<Item>({
  ref,
  scrollResetKey,
  isOutdated,
  headerOverlap = 0,
  ...props
}: RowListProps<Item>) {
  const t = useTranslate();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomInset() + SPACING.lg;

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: true }),
  }));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={[styles.fill, { marginTop: -headerOverlap }]}>
      <View aria-busy={isOutdated} style={[styles.fill, isOutdated && styles.dimmed]}>
        <FlashList
          ref={listRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          drawDistance={DRAW_DISTANCE}
          onEndReachedThreshold={1}
          progressViewOffset={headerOverlap}
          contentContainerStyle={{ paddingTop: headerOverlap, paddingBottom }}
          {...props}
        />
      </View>
      {isOutdated && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.accent}
          style={[styles.spinner, { marginTop: headerOverlap }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: DIMMED_OPACITY },
  spinner: { position: 'absolute', top: 96, alignSelf: 'center', pointerEvents: 'none' },
});
