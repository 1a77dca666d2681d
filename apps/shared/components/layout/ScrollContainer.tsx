import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../constants';
import { useBottomInset } from '../../hooks';

/** A scrolling column of readable width that ends above the tab bar or home indicator. */
export function ScrollContainer(props: ScrollViewProps) {
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...CONTENT_COLUMN,
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
});
