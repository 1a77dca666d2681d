import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants';
import { Icon, type IconDefinition } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
