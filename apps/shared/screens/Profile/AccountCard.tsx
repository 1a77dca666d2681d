import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, InlineError } from '../../components';
import { SPACING } from '../../constants';
import { useMeta, useStackNavigation, useUser } from '../../hooks';
import { AlertsRow } from './AlertsRow';

export function AccountCard() {
  const navigation = useStackNavigation();
  const { isSignedIn, user, query } = useUser();
  const canSendMail = useMeta()?.features.mail;

  if (!isSignedIn) {
    return (
      <Card variant="grouped">
        <AppText variant="section">Follow your favorites</AppText>
        <AppText color="secondary">
          An account keeps them on every device and shows you when a grade changes.
        </AppText>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </Card>
    );
  }
  return (
    <Card variant="grouped" layout="rows">
      <View style={styles.identity}>
        <AppText variant="caption" color="secondary">
          {user?.usesApple ? 'Signed in with Apple' : 'Signed in'}
        </AppText>
        {user && <AppText variant="rowTitle">{user.email ?? 'No email address shared'}</AppText>}
        {query.isLoadingError && (
          <InlineError error={query.error} onRetry={query.refetch} isRounded />
        )}
      </View>
      {canSendMail && !!user?.email && <AlertsRow user={user} />}
    </Card>
  );
}

const styles = StyleSheet.create({ identity: { gap: 2, paddingVertical: SPACING.lg } });
