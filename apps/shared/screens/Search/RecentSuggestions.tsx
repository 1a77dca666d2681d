import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, ChipRow, RecentSearchRow } from '../../components';
import { SPACING } from '../../constants';
import { useServices, useTheme, useTranslate } from '../../contexts';
import { RecentSearchChip } from './RecentSearchChip';

const MAX_SUGGESTIONS = 10;

interface RecentSuggestionsProps {
  /** One scrolling row instead of a list, which leaves room for the results below. */
  isCompact: boolean;
  onSelect: (query: string) => void;
}

export function RecentSuggestions({ isCompact, onSelect }: RecentSuggestionsProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { searches } = useStore(useServices().recentSearches.store);
  if (searches.length === 0) return null;

  const suggestions = searches.slice(0, MAX_SUGGESTIONS);
  if (isCompact) {
    return (
      <ChipRow>
        {suggestions.map(({ query }) => (
          <RecentSearchChip key={query} query={query} onSelect={onSelect} />
        ))}
      </ChipRow>
    );
  }
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <AppText variant="captionStrong" color="secondary">
        {t('search.recent')}
      </AppText>
      {suggestions.map(({ query }) => (
        <RecentSearchRow key={query} query={query} onSelect={onSelect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
