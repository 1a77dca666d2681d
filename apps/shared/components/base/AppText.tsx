import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, TYPOGRAPHY } from '../../constants';
import { useTheme } from '../../contexts';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return <Text {...props} style={[styles[variant], { color: colors[color] }, style]} />;
}

const styles = StyleSheet.create(TYPOGRAPHY);
