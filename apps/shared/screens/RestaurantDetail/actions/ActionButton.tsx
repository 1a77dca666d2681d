import { StyleSheet } from 'react-native';
import { AppText, Icon, type IconDefinition, Touchable } from '../../../components';
import { type ColorName, RADIUS, SPACING } from '../../../constants';
import { useTheme } from '../../../contexts';
import { useTextLayout } from '../../../hooks';

interface ActionButtonProps {
  icon: IconDefinition;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionButton({
  icon,
  label,
  color = 'accent',
  isDisabled,
  onPress,
}: ActionButtonProps) {
  const { colors } = useTheme();
  const { isStacked } = useTextLayout();
  const contentColor = isDisabled ? 'secondary' : color;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isStacked && styles.twoPerRow,
        isDisabled && styles.disabled,
        { backgroundColor: colors.surface },
      ]}
    >
      <Icon icon={icon} size={20} color={contentColor} />
      <AppText variant="captionStrong" color={contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  twoPerRow: { minWidth: '47%' },
  disabled: { opacity: 0.5 },
});
