import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { type HeaderCollapse, useIsPhoneLandscape } from '../../hooks';
import { TabTitle, type TabTitleProps } from './TabScreen';

interface SlidingLayerProps extends Pick<ViewProps, 'children' | 'onFocus' | 'onLayout' | 'style'> {
  progress: HeaderCollapse['progress'];
  /** How far up the layer is when the header is collapsed. */
  distance: number;
}

function SlidingLayer({ progress, distance, style, ...props }: SlidingLayerProps) {
  const backgroundColor = useTheme().colors.background;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -distance * progress.get() }],
  }));
  return (
    <Animated.View {...props} style={[styles.layer, { backgroundColor }, style, slideStyle]} />
  );
}

interface CollapseProps extends PropsWithChildren {
  collapse: HeaderCollapse;
}

interface CollapsingTabScreenProps extends CollapseProps, TabTitleProps {
  /** Stays on screen, between the title and the filters. */
  field: ReactNode;
  filters: ReactNode;
}

/** A tab screen whose title and filters slide away as its list scrolls. */
export function CollapsingTabScreen(props: CollapsingTabScreenProps) {
  const { title, refresh, field, filters, collapse, children } = props;
  const { progress, titleHeight, collapsibleHeight, expandHeader } = collapse;
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const isPhoneLandscape = useIsPhoneLandscape();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <View style={[styles.screen, { marginTop: insets.top }]}>
      <SlidingLayer
        progress={progress}
        distance={titleHeight}
        onFocus={expandHeader}
        onLayout={event => collapse.setTitleHeight(event.nativeEvent.layout.height)}
      >
        {isPhoneLandscape ? (
          <View style={styles.titleSpacer} />
        ) : (
          <TabTitle title={title} refresh={refresh} />
        )}
      </SlidingLayer>
      <SlidingLayer progress={progress} distance={titleHeight} style={styles.field}>
        {field}
        <Animated.View style={[styles.separator, { backgroundColor: colors.border }, fadeStyle]} />
      </SlidingLayer>
      <SlidingLayer
        progress={progress}
        distance={collapsibleHeight}
        onFocus={expandHeader}
        onLayout={event => collapse.setFiltersHeight(event.nativeEvent.layout.height)}
      >
        {filters}
      </SlidingLayer>
      {children}
    </View>
  );
}

/** Keeps banners on screen at the lower edge of the header. Render it just before the list. */
export function HeaderBanners({ collapse, children }: CollapseProps) {
  return (
    <SlidingLayer progress={collapse.progress} distance={collapse.collapsibleHeight}>
      {children}
    </SlidingLayer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  layer: { zIndex: 1 },
  titleSpacer: { height: SPACING.xs },
  // The filters slide under the field.
  field: { zIndex: 2, paddingTop: SPACING.xs },
  separator: { height: StyleSheet.hairlineWidth },
});
