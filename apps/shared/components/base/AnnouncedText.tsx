import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface AnnouncedTextProps extends AppTextProps {
  children: string;
  role?: 'status' | 'alert';
}

/** Text that screen readers speak when it appears or changes. A browser uses `role` for that. */
export function AnnouncedText({ children, role = 'status', ...props }: AnnouncedTextProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <AppText role={role} {...props}>
      {children}
    </AppText>
  );
}
