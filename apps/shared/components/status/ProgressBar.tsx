import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts';

const MIN_VISIBLE_PERCENT = 5;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const width = `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={{ backgroundColor: colors.border }}
    >
      <View style={[styles.fill, { width, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { height: 3 } });
