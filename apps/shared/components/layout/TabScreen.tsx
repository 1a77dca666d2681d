import type { PropsWithChildren } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, ICONS, LAYOUT, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import type { ManualRefresh } from '../../hooks';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';

function RefreshButton({ refreshing, onRefresh }: ManualRefresh) {
  const t = useTranslate();
  if (refreshing)
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.refreshing')}
        style={styles.spinner}
      />
    );
  return (
    <IconButton
      icon={ICONS.refresh}
      label={t('common.refresh')}
      color="accent"
      onPress={onRefresh}
    />
  );
}

export interface TabTitleProps {
  title: string;
  /** Rendered as a button in a browser, which has no pull-to-refresh. */
  refresh?: ManualRefresh;
}

export function TabTitle({ title, refresh }: TabTitleProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      {refresh && Platform.OS === 'web' && <RefreshButton {...refresh} />}
    </View>
  );
}

interface TabScreenProps extends PropsWithChildren<TabTitleProps> {
  /** Aligns the title with the column of a ScrollContainer. */
  isColumn?: boolean;
}

export function TabScreen({ isColumn, children, ...titleProps }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={isColumn && CONTENT_COLUMN}>
        <TabTitle {...titleProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  spinner: { width: LAYOUT.touchTarget },
});
