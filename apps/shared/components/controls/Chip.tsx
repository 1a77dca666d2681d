import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';
import { Icon, type IconDefinition } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconDefinition;
}

export function Chip({ label, isSelected, onPress, role = 'radio', icon }: ChipProps) {
  const { colors } = useTheme();
  const labelColor = isSelected ? 'background' : 'text';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {icon && <Icon icon={icon} size={13} color={isSelected ? labelColor : 'accent'} />}
        <AppText variant="captionStrong" color={labelColor}>
          {label}
        </AppText>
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
});
