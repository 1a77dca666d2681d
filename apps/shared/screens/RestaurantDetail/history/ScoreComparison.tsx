import type { ScoreComparison as Comparison } from '@placard/domain';
import { formatCuisine } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { useTextLayout } from '../../../hooks';

interface ScoreComparisonProps {
  comparison: Comparison;
  cuisine: string | null;
}

function Average({ label, score }: { label: string; score: number }) {
  const { isNarrow } = useTextLayout();
  return (
    <View accessible style={isNarrow ? styles.averageRow : styles.averageColumn}>
      <AppText variant="name">{score}</AppText>
      <AppText
        variant="caption"
        color="secondary"
        style={isNarrow ? styles.rowLabel : styles.columnLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

export function ScoreComparison({ comparison, cuisine }: ScoreComparisonProps) {
  const t = useTranslate();
  const { inspectionCount, average, cuisineAverage, cityAverage } = comparison;
  const { isNarrow } = useTextLayout();
  const cuisineLabel = formatCuisine(t, cuisine);
  return (
    <View testID="score-comparison" style={styles.container}>
      <AppText variant="captionStrong">
        {t('detail.comparison.title', { count: inspectionCount })}
      </AppText>
      <View style={!isNarrow && styles.columns}>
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
  columns: { flexDirection: 'row', gap: SPACING.sm },
  averageColumn: { flex: 1, alignItems: 'center' },
  columnLabel: { textAlign: 'center' },
  averageRow: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.md },
  rowLabel: { flex: 1 },
});
