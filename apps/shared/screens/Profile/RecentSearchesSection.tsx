import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { AppText, Card, RecentSearchRow, Section, TextButton } from '../../components';
import { useServices } from '../../contexts';
import { useClearSearches } from '../../hooks';
import type { TabScreenProps } from '../../types';

export function RecentSearchesSection() {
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
      <Section title="Recent searches">
        <Card variant="grouped">
          <AppText color="secondary">
            No recent searches. They are kept only on this device.
          </AppText>
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title="Recent searches"
      accessory={<TextButton label="Clear all" onPress={clearSearches} />}
    >
      <Card variant="grouped" layout="rows">
        {searches.map(({ query }) => (
          <RecentSearchRow key={query} query={query} onSelect={repeatSearch} />
        ))}
      </Card>
    </Section>
  );
}
