import { StyleSheet } from 'react-native';
import { type ColorName, SPACING } from '../../constants';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accent' }: TextButtonProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: SPACING.sm },
});
