import { BAND_RANGES, LETTERS, type RestaurantDetail } from '@placard/domain';
import { formatDate, formatPoints, joinWithCommas, type Translate } from '@placard/messages';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Section } from '../../../components';
import { SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { buildChartPoints, type ChartPoint } from './chart.points';
import { ScoreComparison } from './ScoreComparison';
import { PLOT_PADDING, ScorePlot } from './ScorePlot';

function describePoint(t: Translate, { date, score, isFull, isClosure }: ChartPoint): string {
  const parts = [
    score !== null && formatPoints(t, score),
    !isFull && t('detail.history.partialVisit'),
    isClosure && t('detail.chart.closed'),
  ];
  return t('detail.chart.point', { date: formatDate(t, date), facts: joinWithCommas(t, parts) });
}

export const ScoreChartSection = memo(function ScoreChartSection({
  detail,
}: {
  detail: RestaurantDetail;
}) {
  const t = useTranslate();
  const [width, setWidth] = useState(0);
  const { inspections, comparison, cuisine } = detail;
  const points = buildChartPoints(inspections);
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last || first === last) return null;

  return (
    <Section title={t('detail.chart.title')}>
      <Card>
        {comparison && <ScoreComparison comparison={comparison} cuisine={cuisine} />}
        <View
          accessible
          role="img"
          aria-label={points.map(point => describePoint(t, point)).join('; ')}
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
        <View style={styles.legend}>
          <AppText variant="caption" color="secondary" style={styles.caption}>
            {t('detail.chart.caption', {
              startDate: formatDate(t, first.date),
              endDate: formatDate(t, last.date),
            })}
          </AppText>
          {points.some(point => !point.isFull && !point.isClosure) && (
            <AppText variant="caption" color="secondary">
              ○ {t('detail.chart.partialVisit')}
            </AppText>
          )}
          {points.some(point => point.isClosure) && (
            <AppText variant="caption" color="danger">
              ◆ {t('detail.chart.closure')}
            </AppText>
          )}
        </View>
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
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  caption: { width: '100%' },
});
