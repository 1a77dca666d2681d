import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../controls/Button';

interface ActionSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  actions: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
}

export function ActionSheet(props: ActionSheetProps) {
  const { isVisible, title, message, actions, closeLabel = 'Cancel', onClose, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';

  function runAction(action: ButtonProps) {
    onClose();
    action.onPress();
  }

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      animationType={animationType}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView
          bounces={false}
          style={[styles.sheet, { backgroundColor: colors.card }]}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <AppText role="heading" variant="section" style={styles.centered}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondary" style={styles.centered}>
              {message}
            </AppText>
          )}
          {children}
          {actions.map(action => (
            <Button key={action.label} {...action} onPress={() => runAction(action)} />
          ))}
          <Button label={closeLabel} variant="plain" onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: LAYOUT.listPaneWidth + 60,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  centered: { textAlign: 'center' },
});
