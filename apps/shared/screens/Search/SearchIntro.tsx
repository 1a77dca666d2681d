import { BAND_RANGES, LETTERS } from '@placard/domain';
import { countOf } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, GradeBadge, TextButton } from '../../components';
import { SPACING } from '../../constants';
import { useMeta, useOpenFaq } from '../../hooks';

export function SearchIntro() {
  const restaurantCount = useMeta()?.restaurantCount;
  const openFaq = useOpenFaq();
  const scope = restaurantCount ? countOf(restaurantCount, 'restaurant') : 'restaurants';
  return (
    <View style={styles.container}>
      <View style={styles.grades}>
        {LETTERS.map(letter => (
          <View key={letter} style={styles.grade}>
            <GradeBadge standing={letter} />
            <AppText variant="caption" color="secondary" style={styles.centered}>
              {BAND_RANGES[letter]} points
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="name" style={styles.centered}>
        What did the inspector find?
      </AppText>
      <AppText color="secondary" style={styles.centered}>
        Health grades and full reports for {scope} in New York City.
      </AppText>
      <TextButton label="How grades work" onPress={() => openFaq('scores')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl, paddingTop: 56 },
  grades: { flexDirection: 'row', width: '100%', maxWidth: 300, marginBottom: SPACING.lg },
  grade: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
