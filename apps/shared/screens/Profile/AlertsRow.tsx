import { BAND_FLOORS, type User } from '@placard/domain';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { AppText, Banner, Icon } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { useMemberAction, useRunningActions } from '../../hooks';

export function AlertsRow({ user }: { user: User }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const runAction = useMemberAction();
  const runningChange = useRunningActions()
    .filter(action => action.type === 'setAlerts')
    .pop();
  const setAlerts = (enabled: boolean) => runAction({ type: 'setAlerts', enabled });
  // React Native Web has a separate prop for the thumb of a switch that is on.
  const thumbColors = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon icon={ICONS.bell} size={18} color="accent" />
        <AppText style={styles.label}>{t('account.alerts.title')}</AppText>
        <Switch
          accessibilityLabel={t('account.alerts.title')}
          value={runningChange?.enabled ?? user.alerts}
          onValueChange={setAlerts}
          trackColor={{ true: colors.accentFill, false: colors.secondary }}
          style={styles.switch}
          {...thumbColors}
        />
      </View>
      <AppText variant="caption" color="secondary">
        {t('account.alerts.scope', { points: BAND_FLOORS.B })}
      </AppText>
      {user.alerts && !user.emailConfirmed && (
        <Banner
          tone="caution"
          icon={ICONS.envelope}
          message={runningChange ? t('account.alerts.sending') : t('account.alerts.unconfirmed')}
          action={{ label: t('account.alerts.resend'), onPress: () => setAlerts(true) }}
          isRounded
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  // A native switch has an intrinsic size. The web's default is below the minimum target size.
  switch: { height: Platform.select({ web: 28 }) },
});
