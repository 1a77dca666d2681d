import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';
import { ICONS, SPACING, TRANSITION_MS } from '../../constants';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface CollapsibleProps extends PropsWithChildren {
  header: ReactNode;
  isInitiallyExpanded?: boolean;
}

export function Collapsible({ header, isInitiallyExpanded = false, children }: CollapsibleProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // Keeps the content mounted until the collapse animation ends.
  const [wasExpanded] = useDebounce(isExpanded, TRANSITION_MS);
  const [contentHeight, setContentHeight] = useState(0);

  const progress = useDerivedValue(() =>
    withTiming(isExpanded ? 1 : 0, { duration: TRANSITION_MS }),
  );
  const containerStyle = useAnimatedStyle(() => ({ height: contentHeight * progress.get() }));
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 180}deg` }],
  }));

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.headerContent}>{header}</View>
        <Animated.View style={chevronStyle}>
          <Icon icon={ICONS.chevronDown} size={14} />
        </Animated.View>
      </Touchable>
      <Animated.View style={[styles.container, containerStyle]}>
        {(isExpanded || wasExpanded) && (
          <View
            style={styles.content}
            onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
          >
            {children}
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerContent: { flex: 1, paddingVertical: SPACING.md },
  container: { overflow: 'hidden' },
  content: { position: 'absolute', left: 0, right: 0, paddingBottom: SPACING.md },
});
