import type { ScoreComparison as Comparison } from '@placard/domain';
import { formatCuisine } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';

interface ScoreComparisonProps {
  comparison: Comparison;
  cuisine: string | null;
}

function Average({ label, score }: { label: string; score: number }) {
  return (
    <View accessible style={styles.average}>
      <AppText variant="name">{score}</AppText>
      <AppText variant="caption" color="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ScoreComparison({ comparison, cuisine }: ScoreComparisonProps) {
  const t = useTranslate();
  const { inspectionCount, average, cuisineAverage, cityAverage } = comparison;
  const cuisineLabel = formatCuisine(t, cuisine);
  return (
    <View testID="score-comparison" style={styles.container}>
      <AppText variant="captionStrong">
        {t('detail.comparison.title', { count: inspectionCount })}
      </AppText>
      <View style={styles.averages}>
        <Average label={t('detail.comparison.restaurant')} score={average} />
        {cuisineLabel !== null && cuisineAverage !== null && (
          <Average label={cuisineLabel} score={cuisineAverage} />
        )}
        <Average label={t('detail.comparison.city')} score={cityAverage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.xs },
  averages: { flexDirection: 'row', gap: SPACING.sm },
  average: { flex: 1, alignItems: 'center' },
  label: { textAlign: 'center' },
});
