import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, InlineError } from '../../components';
import { SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { useMeta, useStackNavigation, useUser } from '../../hooks';
import { AlertsRow } from './AlertsRow';

export function AccountCard() {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { isSignedIn, user, query } = useUser();
  const canSendMail = useMeta()?.features.mail;

  if (!isSignedIn) {
    return (
      <Card variant="grouped">
        <AppText variant="section">{t('account.signIn.title')}</AppText>
        <AppText color="secondary">{t('account.profile.accountBenefit')}</AppText>
        <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
      </Card>
    );
  }
  return (
    <Card variant="grouped" layout="rows">
      <View style={styles.identity}>
        <AppText variant="caption" color="secondary">
          {user?.usesApple ? t('account.profile.signedInWithApple') : t('account.profile.signedIn')}
        </AppText>
        {user && <AppText variant="rowTitle">{user.email ?? t('account.profile.noEmail')}</AppText>}
        {query.isLoadingError && (
          <InlineError error={query.error} onRetry={query.refetch} isRounded />
        )}
      </View>
      {canSendMail && !!user?.email && <AlertsRow user={user} />}
    </Card>
  );
}

const styles = StyleSheet.create({ identity: { gap: 2, paddingVertical: SPACING.lg } });
