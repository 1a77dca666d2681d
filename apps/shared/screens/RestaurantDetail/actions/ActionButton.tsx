import { StyleSheet } from 'react-native';
import { AppText, Icon, type IconDefinition, Touchable } from '../../../components';
import { type ColorName, RADIUS, SPACING } from '../../../constants';
import { useTheme } from '../../../contexts';

interface ActionButtonProps {
  icon: IconDefinition;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function ActionButton({ icon, label, color = 'accent', onPress }: ActionButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: colors.surface }]}>
      <Icon icon={icon} size={20} color={color} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
