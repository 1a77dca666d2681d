import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { AppText, Card, RecentSearchRow, Section, TextButton } from '../../components';
import { useServices, useTranslate } from '../../contexts';
import { useClearSearches } from '../../hooks';
import type { TabScreenProps } from '../../types';

export function RecentSearchesSection() {
  const t = useTranslate();
  const navigation = useNavigation<TabScreenProps<'Profile'>['navigation']>();
  const { store, addSearch } = useServices().recentSearches;
  const clearSearches = useClearSearches();
  const { searches } = useStore(store);

  function repeatSearch(query: string) {
    addSearch(query);
    navigation.navigate('Search', { q: query });
  }

  if (searches.length === 0) {
    return (
      <Section title={t('account.recentSearches.title')}>
        <Card variant="grouped">
          <AppText color="secondary">{t('account.recentSearches.empty')}</AppText>
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={t('account.recentSearches.title')}
      accessory={<TextButton label={t('account.recentSearches.clear')} onPress={clearSearches} />}
    >
      <Card variant="grouped" layout="rows">
        {searches.map(({ query }) => (
          <RecentSearchRow key={query} query={query} onSelect={repeatSearch} />
        ))}
      </Card>
    </Section>
  );
}
