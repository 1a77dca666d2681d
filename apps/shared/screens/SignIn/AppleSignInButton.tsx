import { Button } from '../../components';
import { ICONS, LAYOUT, RADIUS } from '../../constants';
import { useServices, useTheme } from '../../contexts';

const LABEL = 'Sign in with Apple';

export function AppleSignInButton({ onPress }: { onPress: () => void }) {
  const { Button: SystemButton } = useServices().device.apple;
  const { isDark } = useTheme();
  if (!SystemButton) {
    return <Button label={LABEL} variant="inverse" icon={ICONS.apple} onPress={onPress} />;
  }
  return (
    <SystemButton
      label={LABEL}
      isDark={isDark}
      height={LAYOUT.buttonHeight}
      cornerRadius={RADIUS.control}
      onPress={onPress}
    />
  );
}
