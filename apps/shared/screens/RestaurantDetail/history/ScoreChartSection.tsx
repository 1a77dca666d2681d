import { BAND_RANGES, LETTERS, type RestaurantDetail } from '@placard/domain';
import { countOf, formatDate } from '@placard/messages';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Section } from '../../../components';
import { SPACING } from '../../../constants';
import { buildChartPoints, type ChartPoint } from './chart.points';
import { ScoreComparison } from './ScoreComparison';
import { PLOT_PADDING, ScorePlot } from './ScorePlot';

function describePoint({ date, score, isFull, isClosure }: ChartPoint): string {
  const parts = [
    score !== null && countOf(score, 'point'),
    !isFull && 'partial visit',
    isClosure && 'closed',
  ];
  return `${formatDate(date)}: ${parts.filter(Boolean).join(', ')}`;
}

export const ScoreChartSection = memo(function ScoreChartSection({
  detail,
}: {
  detail: RestaurantDetail;
}) {
  const [width, setWidth] = useState(0);
  const { inspections, comparison, cuisine } = detail;
  const points = buildChartPoints(inspections);
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last || first === last) return null;

  return (
    <Section title="Scores over time">
      <Card>
        {comparison && <ScoreComparison comparison={comparison} cuisine={cuisine} />}
        <View
          accessible
          role="img"
          aria-label={points.map(describePoint).join('; ')}
          style={styles.chart}
        >
          <View style={styles.axis}>
            {LETTERS.map(letter => (
              <AppText
                key={letter}
                variant="captionStrong"
                color={`band${letter}`}
                allowFontScaling={false}
              >
                {letter} {BAND_RANGES[letter]}
              </AppText>
            ))}
          </View>
          <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            <ScorePlot points={points} width={width} />
          </View>
        </View>
        <AppText variant="caption" color="secondary">
          {formatDate(first.date)} to {formatDate(last.date)}. Lower is better.
          {points.some(point => !point.isFull && !point.isClosure) && ' ○\u00a0Partial\u00a0visit'}
          {points.some(point => point.isClosure) && (
            <AppText variant="caption" color="danger">
              {' ◆\u00a0Closure'}
            </AppText>
          )}
        </AppText>
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, marginVertical: -PLOT_PADDING },
  axis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
    marginVertical: PLOT_PADDING,
  },
  plot: { flex: 1 },
});
