import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  type ModalProps,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, RADIUS, SPACING } from '../../constants';
import { useServices, useTheme } from '../../contexts';

interface SheetProps extends PropsWithChildren {
  label: string;
  isVisible: boolean;
  /** Otherwise the sheet is as high as its content. */
  isFullHeight?: boolean;
  /** Called for the backdrop, Android's back button and the Escape key. */
  onClose: () => void;
}

/** Longer than UIKit's fade. `onDismiss` is not called for a sheet that unmounts while open. */
const DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;

/** On an iPhone, a Modal supports only portrait by default. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** A modal panel at the bottom of the screen. It ends above the keyboard. */
export function Sheet({ label, isVisible, isFullHeight, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const { sheets } = useServices();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (isVisible) return sheets.registerSheet(() => closeSheet(), DISMISSAL_MS);
  }, [sheets, isVisible]);

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      animationType={animationType}
      onRequestClose={onClose}
      supportedOrientations={ORIENTATIONS}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { backgroundColor: colors.card },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: LAYOUT.sheetMaxWidth,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
    overflow: 'hidden',
  },
  fullHeight: { flex: 1 },
});
