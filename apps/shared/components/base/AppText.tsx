import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, TYPOGRAPHY } from '../../constants';
import { useTheme } from '../../contexts';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text {...props} style={[styles.base, styles[variant], { color: colors[color] }, style]} />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // A phone breaks a word that is wider than its row. A browser needs this to do the same.
  base: { minWidth: 0 },
});
