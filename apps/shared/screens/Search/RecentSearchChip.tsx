import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { DIMMED_OPACITY, ICONS, PINNED_MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { useSearchRemoval } from '../../hooks';

interface RecentSearchChipProps {
  query: string;
  onSelect: (query: string) => void;
}

export function RecentSearchChip({ query, onSelect }: RecentSearchChipProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { isRemoving, startRemoval } = useSearchRemoval(query);
  return (
    <View style={[styles.chip, isRemoving && styles.dimmed]}>
      <View style={[styles.outline, { borderColor: colors.border }]} />
      <Touchable disabled={isRemoving} onPress={() => onSelect(query)} style={styles.query}>
        <Icon icon={ICONS.history} size={13} />
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.text}
        >
          {query}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('common.removeSearch', { query })}
        onPress={startRemoval}
        style={styles.remove}
      >
        <Icon icon={ICONS.close} size={13} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row' },
  dimmed: { opacity: DIMMED_OPACITY },
  // As high as a filter chip, inside the two full-size touch targets.
  outline: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  query: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: SPACING.md },
  text: { maxWidth: 180, marginVertical: SPACING.md },
  remove: { alignItems: 'center', justifyContent: 'center' },
});
