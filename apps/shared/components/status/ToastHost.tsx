import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CARD_SHADOW, LAYOUT, RADIUS, SPACING } from '../../constants';
import { useServices, useTheme } from '../../contexts';
import { useKeyboardHeight } from '../../hooks';
import { AnnouncedText } from '../base/AnnouncedText';
import { TextButton } from '../controls/TextButton';
import { AdaptiveRow } from '../layout/AdaptiveRow';

const TOAST_DURATION_MS = 7000;
const TAB_BAR_CLEARANCE = 72;

export function ToastHost() {
  const { device, toasts } = useServices();
  const { store, hideToast } = toasts;
  const { toast } = useStore(store);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottom = insets.bottom + Math.max(TAB_BAR_CLEARANCE, keyboardHeight + SPACING.sm);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action } = toast;

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <device.WindowOverlay>
      <View style={[styles.container, { bottom }]}>
        <AdaptiveRow style={[styles.toast, { backgroundColor: colors.text }]}>
          <AnnouncedText role="alert" color="background" style={styles.message}>
            {message}
          </AnnouncedText>
          {action && <TextButton label={action.label} color="background" onPress={runAction} />}
        </AdaptiveRow>
      </View>
    </device.WindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    width: '100%',
    maxWidth: LAYOUT.listPaneWidth,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
});
