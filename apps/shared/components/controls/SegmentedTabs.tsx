import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { SPACING, TRANSITION_MS } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

interface SegmentedTabsProps<Value extends string> {
  labels: Record<Value, string>;
  selected: Value;
  onSelect: (value: Value) => void;
}

const WIDE_TAB_MIN_WIDTH = 88;

/** Limits enlarged text, so that a label's longest word still fits in `tabWidth`. */
function getMaxFontScale(isCompact: boolean, tabWidth: number): number {
  if (!isCompact) return 1.5;
  return tabWidth < WIDE_TAB_MIN_WIDTH ? 1.15 : 1.3;
}

/** Labels then wrap alike at every screen width. */
const breakAfterFirstWord = (label: string) => label.replace(' ', '\n');

export function SegmentedTabs<Value extends string>(props: SegmentedTabsProps<Value>) {
  const { labels, selected, onSelect } = props;
  const { colors } = useTheme();
  const values = Object.keys(labels) as Value[];
  const selectedIndex = values.indexOf(selected);
  const isCompact = values.length > 2;
  const [tabWidth, setTabWidth] = useState(0);

  const animatedIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: TRANSITION_MS }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * tabWidth }],
  }));

  return (
    <View
      style={[styles.container, { borderColor: colors.border }]}
      onLayout={event => setTabWidth(event.nativeEvent.layout.width / values.length)}
    >
      <View role="tablist" style={styles.tabs}>
        {values.map(value => (
          <Touchable
            key={value}
            role="tab"
            aria-label={labels[value]}
            aria-selected={value === selected}
            onPress={() => onSelect(value)}
            style={styles.tab}
          >
            <AppText
              variant={isCompact ? 'compactTab' : 'bodyStrong'}
              color={value === selected ? 'accent' : 'secondary'}
              maxFontSizeMultiplier={getMaxFontScale(isCompact, tabWidth)}
              style={styles.label}
            >
              {isCompact ? breakAfterFirstWord(labels[value]) : labels[value]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Animated.View
        style={[
          styles.indicator,
          { width: tabWidth, backgroundColor: colors.accent },
          indicatorStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: SPACING.xs },
  label: { textAlign: 'center' },
  indicator: { height: 3 },
});
