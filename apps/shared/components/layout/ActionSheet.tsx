import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../controls/Button';
import { Sheet } from './Sheet';

interface ActionSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  actions: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
}

export function ActionSheet(props: ActionSheetProps) {
  const t = useTranslate();
  const { isVisible, title, message, actions, closeLabel, onClose, children } = props;
  const insets = useSafeAreaInsets();

  function runAction(action: ButtonProps) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet label={title} isVisible={isVisible} onClose={onClose}>
      <ScrollView
        bounces={false}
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
        <Button label={closeLabel ?? t('common.cancel')} variant="plain" onPress={onClose} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  centered: { textAlign: 'center' },
});
