import { Card, MenuRow, ScrollContainer, Section, TabScreen } from '../../components';
import { ICONS } from '../../constants';
import { useServices } from '../../contexts';
import { useIsSignedIn, useRefetchOnFocus, useStackNavigation } from '../../hooks';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { AppearanceSection } from './AppearanceSection';
import { OfflineCopySection } from './OfflineCopySection';
import { RecentSearchesSection } from './RecentSearchesSection';

export function ProfileScreen() {
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  useRefetchOnFocus(useServices().queries.user.queryKey);

  return (
    <TabScreen title="Profile">
      <ScrollContainer>
        <AccountCard />
        <AppearanceSection />
        <OfflineCopySection />
        <Section title="Help">
          <Card variant="grouped" layout="rows">
            <MenuRow
              icon={ICONS.question}
              label="About & FAQ"
              onPress={() => navigation.navigate('About')}
            />
            <MenuRow
              icon={ICONS.comment}
              label="Send feedback"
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
