import { Card, MenuRow, ScrollContainer, Section, TabScreen } from '../../components';
import { ICONS } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useIsSignedIn, useRefetchOnFocus, useStackNavigation } from '../../hooks';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { AppearanceSection } from './AppearanceSection';
import { LanguageSection } from './LanguageSection';
import { OfflineCopySection } from './OfflineCopySection';
import { RecentSearchesSection } from './RecentSearchesSection';

export function ProfileScreen() {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  useRefetchOnFocus(useServices().queries.user.queryKey);

  return (
    <TabScreen title={t('common.tabs.profile')} isColumn>
      <ScrollContainer>
        <AccountCard />
        <AppearanceSection />
        <LanguageSection />
        <OfflineCopySection />
        <Section title={t('account.profile.help')}>
          <Card variant="grouped" layout="rows">
            <MenuRow
              icon={ICONS.question}
              label={t('common.titles.about')}
              onPress={() => navigation.navigate('About')}
            />
            <MenuRow
              icon={ICONS.comment}
              label={t('account.profile.sendFeedback')}
              onPress={() => navigation.navigate('Feedback')}
            />
          </Card>
        </Section>
        {isSignedIn && <AccountActions />}
        <RecentSearchesSection />
      </ScrollContainer>
    </TabScreen>
  );
}
