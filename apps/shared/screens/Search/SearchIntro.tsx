import { formatCuisine, formatSearchScope } from '@placard/messages';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Icon, TextButton, Touchable } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useMeta, useOpenFaq } from '../../hooks';
import { GradeLegend } from './GradeLegend';

const EXAMPLES = [
  { query: 'thai astoria', icon: ICONS.utensils },
  { query: 'pizza near times square', icon: ICONS.pin },
  { query: '5th ave & 23rd', icon: ICONS.signpost },
  { query: 'chelsea market', icon: ICONS.store },
];

const FEATURED_CUISINES = ['Pizza', 'Chinese', 'Coffee/Tea', 'Mexican', 'Japanese', 'Italian'];

function IntroSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="rowTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface SearchIntroProps {
  onSelectQuery: (query: string) => void;
  onSelectCuisine: (cuisine: string) => void;
}

export function SearchIntro({ onSelectQuery, onSelectCuisine }: SearchIntroProps) {
  const restaurantCount = useMeta()?.restaurantCount;
  const openFaq = useOpenFaq();
  return (
    <View style={styles.container}>
      <IntroSection title="Search by what and where">
        <View>
          {EXAMPLES.map(({ query, icon }) => (
            <Touchable key={query} onPress={() => onSelectQuery(query)} style={styles.example}>
              <Icon icon={icon} color="accent" />
              <AppText style={styles.exampleText}>{query}</AppText>
              <Icon icon={ICONS.chevronRight} size={13} />
            </Touchable>
          ))}
        </View>
      </IntroSection>
      <IntroSection title="Browse a cuisine">
        <View style={styles.cuisines}>
          {FEATURED_CUISINES.map(cuisine => (
            <Chip
              key={cuisine}
              role="button"
              label={formatCuisine(cuisine) ?? cuisine}
              onPress={() => onSelectCuisine(cuisine)}
            />
          ))}
        </View>
      </IntroSection>
      <IntroSection title="A is the best grade">
        <GradeLegend />
        <TextButton label="How grades work" onPress={() => openFaq('scores')} />
        <AppText variant="caption" color="secondary">
          {formatSearchScope(restaurantCount)}
        </AppText>
      </IntroSection>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, padding: SPACING.lg },
  section: { gap: SPACING.xs },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  exampleText: { flex: 1 },
  cuisines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
