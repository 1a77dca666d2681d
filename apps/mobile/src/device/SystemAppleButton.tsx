import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { AppleButtonProps } from '@placard/shared';

export function SystemAppleButton({
  label,
  isDark,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps) {
  const accessibilityProps = {
    accessible: true,
    accessibilityRole: 'button',
    accessibilityLabel: label,
  };
  return (
    <AppleButton
      {...accessibilityProps}
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={cornerRadius}
      onPress={onPress}
      style={{ height }}
    />
  );
}
