import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants';
import { useIsSplitView } from '../../hooks';

export function ChipRow({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  // A wide screen often has a mouse, which needs a scroll bar to scroll horizontally.
  const isWide = useIsSplitView();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
