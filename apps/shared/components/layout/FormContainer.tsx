import { useHeaderHeight } from '@react-navigation/elements';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { ScrollContainer } from './ScrollContainer';

/**
 * Keeps the focused field above the keyboard. iOS insets the scroll view itself. Android does not
 * resize an edge-to-edge window, so it needs the padding.
 */
export function FormContainer({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.container}
    >
      <ScrollContainer automaticallyAdjustKeyboardInsets>{children}</ScrollContainer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
