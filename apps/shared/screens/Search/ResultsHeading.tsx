import { hasFilters, type SearchPage } from '@placard/domain';
import { formatResultsHeading, type ResultsSummary } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AnnouncedText, AppText, Touchable } from '../../components';
import { LAYOUT, SPACING } from '../../constants';
import type { SearchCriteria } from '../../services';

function getOrder({ q, lat, sort }: SearchCriteria): ResultsSummary['order'] {
  if (sort) return sort === 'best' ? null : sort;
  if (lat !== undefined) return 'nearest';
  return q ? null : 'latest';
}

interface ResultsHeadingProps {
  firstPage: SearchPage;
  criteria: SearchCriteria;
  isLoading: boolean;
  onClearFilters: () => void;
}

export function ResultsHeading({
  firstPage,
  criteria,
  isLoading,
  onClearFilters,
}: ResultsHeadingProps) {
  const heading = formatResultsHeading({
    interpretation: firstPage.interpretation,
    total: firstPage.total,
    areAllSimilar: firstPage.data.every(result => result.similar),
    filters: criteria,
    order: getOrder(criteria),
  });
  return (
    <View style={styles.container}>
      <AnnouncedText variant="captionStrong" color="secondary" style={styles.heading}>
        {isLoading ? 'Searching…' : heading}
      </AnnouncedText>
      {hasFilters(criteria) && (
        <Touchable aria-label="Clear filters" onPress={onClearFilters} style={styles.clear}>
          <AppText variant="captionStrong" color="accent">
            Clear
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.lg,
  },
  heading: { flex: 1, paddingVertical: SPACING.xs },
  clear: { alignItems: 'flex-end', justifyContent: 'center' },
});
