import { BAND_RANGES, countOf, formatDate, type Inspection, LETTERS } from '@placard/domain';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import { AppText, Card, Section } from '../../../components';
import { SPACING } from '../../../constants';
import { useTheme } from '../../../contexts';
import { buildChartPoints, type ChartPoint } from './chart.points';

const BAND_HEIGHT = 40;
const PLOT_HEIGHT = BAND_HEIGHT * LETTERS.length;
/** Keeps markers at the edges of the plot from being clipped. */
const PADDING = 8;

function describePoint({ date, score, isClosure }: ChartPoint): string {
  const parts = [score !== null && countOf(score, 'point'), isClosure && 'closed'];
  return `${formatDate(date)}: ${parts.filter(Boolean).join(', ')}`;
}

function Plot({ points, width }: { points: ChartPoint[]; width: number }) {
  const { colors } = useTheme();
  const getX = (point: ChartPoint) => PADDING * 2 + point.x * (width - PADDING * 4);
  const getY = (point: ChartPoint) => PADDING + (1 - point.y) * PLOT_HEIGHT;
  const scoredPoints = points.filter(point => point.score !== null);
  return (
    <Svg width={width} height={PLOT_HEIGHT + PADDING * 2}>
      {LETTERS.map((letter, index) => (
        <Rect
          key={letter}
          y={PADDING + PLOT_HEIGHT - (index + 1) * BAND_HEIGHT}
          width={width}
          height={BAND_HEIGHT - 1}
          fill={colors[`band${letter}`]}
          fillOpacity={0.16}
        />
      ))}
      <Polyline
        points={scoredPoints.map(point => `${getX(point)},${getY(point)}`).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {points.map(point =>
        point.isClosure ? (
          <Path
            key={point.date}
            d={`M${getX(point)} ${getY(point) - 8} l8 8 l-8 8 l-8 -8 z`}
            fill={colors.danger}
            stroke={colors.background}
          />
        ) : (
          <Circle key={point.date} cx={getX(point)} cy={getY(point)} r={4} fill={colors.text} />
        ),
      )}
    </Svg>
  );
}

export const ScoreChartSection = memo(function ScoreChartSection(props: {
  inspections: Inspection[];
}) {
  const [width, setWidth] = useState(0);
  const points = buildChartPoints(props.inspections);
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last || first === last) return null;

  return (
    <Section title="Scores over time">
      <Card>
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
            <Plot points={points} width={width} />
          </View>
        </View>
        <AppText variant="caption" color="secondary">
          {formatDate(first.date)} to {formatDate(last.date)}. Lower is better.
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
  chart: { flexDirection: 'row', gap: SPACING.sm, marginVertical: -PADDING },
  axis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
    marginVertical: PADDING,
  },
  plot: { flex: 1 },
});
