import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, LAYOUT, RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';
import { Icon, type IconDefinition } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { label: 'onFill', fill: 'accentFill' },
  destructive: { label: 'onFill', fill: 'dangerFill' },
  inverse: { label: 'background', fill: 'text' },
  outlined: { label: 'accent', border: 'border' },
  plain: { label: 'accent' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconDefinition;
  isLoading?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isLoading }: ButtonProps) {
  const { colors } = useTheme();
  const { label: labelColor, fill, border }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={labelColor} />}
      <AppText variant="rowTitle" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: LAYOUT.buttonHeight,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
