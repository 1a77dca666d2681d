import type { VisitMark } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../constants';
import { useTheme } from '../../../contexts';

const DOT_SIZE = 10;

/** Each mark has its own shape, so that the grid does not depend on color. */
export function VisitDot({ mark, color = 'secondary' }: { mark: VisitMark; color?: ColorName }) {
  const { colors } = useTheme();
  const borderColor = colors[mark === 'cited' ? color : 'secondary'];
  return <View style={[styles.dot, styles[mark], { borderColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  cited: { height: DOT_SIZE, borderWidth: DOT_SIZE / 2 },
  notCited: { height: DOT_SIZE, borderWidth: 1 },
  partial: { borderWidth: 1 },
});
