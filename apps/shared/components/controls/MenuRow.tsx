import { StyleSheet } from 'react-native';
import { ICONS, SPACING } from '../../constants';
import { AppText } from '../base/AppText';
import { Icon, type IconDefinition } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface MenuRowProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
}

export function MenuRow({ icon, label, onPress }: MenuRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon icon={icon} size={18} color="accent" />
      <AppText style={styles.label}>{label}</AppText>
      <Icon icon={ICONS.chevronRight} size={13} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  label: { flex: 1 },
});
