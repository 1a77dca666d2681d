import { type PressableProps, StyleSheet, View } from 'react-native';
import { PINNED_MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';
import { Icon, type IconDefinition } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface ChipProps extends Pick<PressableProps, 'aria-label' | 'aria-expanded' | 'onLayout'> {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
}

export function Chip({
  label,
  isSelected = false,
  onPress,
  role = 'radio',
  icon,
  trailingIcon,
  ...pressableProps
}: ChipProps) {
  const { colors } = useTheme();
  const labelColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {icon && <Icon icon={icon} size={13} color={isSelected ? labelColor : 'accent'} />}
        <AppText
          variant="captionStrong"
          color={labelColor}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={10} color={labelColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
