import { Button } from '../../components';
import { ICONS, LAYOUT, RADIUS } from '../../constants';
import { useServices, useTheme, useTranslate } from '../../contexts';

export function AppleSignInButton({ onPress }: { onPress: () => void }) {
  const t = useTranslate();
  const { Button: SystemButton } = useServices().device.apple;
  const { isDark } = useTheme();
  const label = t('account.signIn.apple');
  if (!SystemButton) {
    return <Button label={label} variant="inverse" icon={ICONS.apple} onPress={onPress} />;
  }
  return (
    <SystemButton
      label={label}
      isDark={isDark}
      height={LAYOUT.buttonHeight}
      cornerRadius={RADIUS.control}
      onPress={onPress}
    />
  );
}
