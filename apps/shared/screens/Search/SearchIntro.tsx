import { formatCuisine, formatSearchScope, type Translate } from '@placard/messages';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Icon, TextButton, Touchable } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { useMeta, useOpenFaq } from '../../hooks';
import { GradeLegend } from './GradeLegend';

const listExamples = (t: Translate) => [
  { query: t('search.examples.food'), icon: ICONS.utensils },
  { query: t('search.examples.landmark'), icon: ICONS.pin },
  { query: t('search.examples.corner'), icon: ICONS.signpost },
  { query: t('search.examples.venue'), icon: ICONS.store },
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
  const t = useTranslate();
  const restaurantCount = useMeta()?.restaurantCount;
  const openFaq = useOpenFaq();
  return (
    <View style={styles.container}>
      <IntroSection title={t('search.intro.examplesTitle')}>
        <View>
          {listExamples(t).map(({ query, icon }) => (
            <Touchable key={query} onPress={() => onSelectQuery(query)} style={styles.example}>
              <Icon icon={icon} color="accent" />
              <AppText style={styles.exampleText}>{query}</AppText>
              <Icon icon={ICONS.chevronRight} size={13} />
            </Touchable>
          ))}
        </View>
      </IntroSection>
      <IntroSection title={t('search.intro.cuisinesTitle')}>
        <View style={styles.cuisines}>
          {FEATURED_CUISINES.map(cuisine => (
            <Chip
              key={cuisine}
              role="button"
              label={formatCuisine(t, cuisine) ?? cuisine}
              onPress={() => onSelectCuisine(cuisine)}
            />
          ))}
        </View>
      </IntroSection>
      <IntroSection title={t('search.intro.gradesTitle')}>
        <GradeLegend />
        <TextButton label={t('search.intro.gradesLink')} onPress={() => openFaq('scores')} />
        <AppText variant="caption" color="secondary">
          {formatSearchScope(t, restaurantCount)}
        </AppText>
      </IntroSection>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, padding: SPACING.lg },
  section: { gap: SPACING.xs },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  exampleText: { flex: 1, paddingVertical: SPACING.xs },
  cuisines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
