import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';

/** A band above a group of rows. */
export function ListHeading({ title, detail }: { title: string; detail?: string }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      style={[styles.band, { backgroundColor: colors.surface }]}
    >
      <AppText variant="captionStrong" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
