import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, RecentSearchRow } from '../../components';
import { SPACING } from '../../constants';
import { useServices, useTheme } from '../../contexts';

const MAX_SUGGESTIONS = 10;

export function RecentSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  const { colors } = useTheme();
  const { searches } = useStore(useServices().recentSearches.store);
  if (searches.length === 0) return null;
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <AppText variant="captionStrong" color="secondary">
        Recent searches
      </AppText>
      {searches.slice(0, MAX_SUGGESTIONS).map(({ query }) => (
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
