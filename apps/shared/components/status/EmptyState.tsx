import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { useTextLayout } from '../../hooks';
import { AnnouncedText } from '../base/AnnouncedText';
import { AppText } from '../base/AppText';
import { Icon, type IconDefinition } from '../base/Icon';

const ACTIONS_WIDTH = 280;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconDefinition;
  iconColor?: ColorName;
  title: string;
  message?: string;
}

/** `children` are the buttons for the next step. */
export function EmptyState({ icon, iconColor, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  const { fontScale } = useTextLayout();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.surface }]}>
        <Icon icon={icon} size={28} color={iconColor} />
      </View>
      <AnnouncedText variant="section" style={styles.centered}>
        {title}
      </AnnouncedText>
      {message !== undefined && (
        <AppText color="secondary" style={styles.centered}>
          {message}
        </AppText>
      )}
      <View style={[styles.actions, { maxWidth: ACTIONS_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 48,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: SPACING.sm,
    borderRadius: 36,
  },
  centered: { width: '100%', maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', gap: SPACING.sm, marginTop: SPACING.md },
});
