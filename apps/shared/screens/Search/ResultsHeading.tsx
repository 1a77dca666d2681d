import { hasFilters, type SearchPage } from '@placard/domain';
import { formatResultsHeading, type ResultsSummary } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AnnouncedText, AppText, Touchable } from '../../components';
import { LAYOUT, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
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
  const t = useTranslate();
  const heading = formatResultsHeading(t, {
    interpretation: firstPage.interpretation,
    total: firstPage.total,
    areAllSimilar: firstPage.data.every(result => result.similar),
    filters: criteria,
    order: getOrder(criteria),
  });
  return (
    <View style={styles.container}>
      <AnnouncedText variant="captionStrong" color="secondary" style={styles.heading}>
        {isLoading ? t('search.searching') : heading}
      </AnnouncedText>
      {hasFilters(criteria) && (
        <Touchable aria-label={t('filters.clear')} onPress={onClearFilters} style={styles.clear}>
          <AppText variant="captionStrong" color="accent">
            {t('filters.clearShort')}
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
