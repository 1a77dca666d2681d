import { LETTERS } from '@placard/domain';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../../../contexts';
import type { ChartPoint } from './chart.points';

const BAND_HEIGHT = 40;
const PLOT_HEIGHT = BAND_HEIGHT * LETTERS.length;
/** Keeps markers at the edges of the plot from being clipped. */
export const PLOT_PADDING = 8;

export function ScorePlot({ points, width }: { points: ChartPoint[]; width: number }) {
  const { colors } = useTheme();
  const getX = (point: ChartPoint) => PLOT_PADDING * 2 + point.x * (width - PLOT_PADDING * 4);
  const getY = (point: ChartPoint) => PLOT_PADDING + (1 - point.y) * PLOT_HEIGHT;
  const linePoints = points.filter(point => point.isFull);
  return (
    <Svg width={width} height={PLOT_HEIGHT + PLOT_PADDING * 2}>
      {LETTERS.map((letter, index) => (
        <Rect
          key={letter}
          y={PLOT_PADDING + PLOT_HEIGHT - (index + 1) * BAND_HEIGHT}
          width={width}
          height={BAND_HEIGHT - 1}
          fill={colors[`band${letter}`]}
          fillOpacity={0.16}
        />
      ))}
      <Polyline
        points={linePoints.map(point => `${getX(point)},${getY(point)}`).join(' ')}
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
          <Circle
            key={point.date}
            cx={getX(point)}
            cy={getY(point)}
            r={3.5}
            fill={point.isFull ? colors.text : colors.background}
            stroke={colors.text}
            strokeWidth={1.5}
          />
        ),
      )}
    </Svg>
  );
}
