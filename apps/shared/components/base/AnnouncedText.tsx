import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface AnnouncedTextProps extends AppTextProps {
  children: string;
  /** Spoken in place of `children`, for text that changes as time passes. */
  announcement?: string;
  role?: 'status' | 'alert';
}

/**
 * Text that screen readers speak when it appears or changes on the focused screen. A browser uses
 * `role` for that.
 */
export function AnnouncedText({
  children,
  announcement = children,
  role = 'status',
  ...props
}: AnnouncedTextProps) {
  // Undefined outside a screen, as in a toast.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!navigation || navigation.isFocused())
      AccessibilityInfo.announceForAccessibility(announcement);
  }, [navigation, announcement]);
  return (
    <AppText role={role} {...props}>
      {children}
    </AppText>
  );
}
