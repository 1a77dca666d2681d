import { BAND_RANGES, LETTERS } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AdaptiveRow, AppText, GradeBadge } from '../../components';
import { SPACING } from '../../constants';
import { useTranslate } from '../../contexts';

export function GradeLegend() {
  const t = useTranslate();
  return (
    <AdaptiveRow style={styles.legend}>
      {LETTERS.map(letter => (
        <View key={letter} accessible style={styles.grade}>
          <View style={styles.rank}>
            <GradeBadge standing={letter} size="small" />
            <AppText variant="bodyStrong">{t(`search.ranks.${letter}`)}</AppText>
          </View>
          <AppText variant="caption" color="secondary">
            {t('search.pointRange', { range: BAND_RANGES[letter] })}
          </AppText>
        </View>
      ))}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.sm, marginTop: SPACING.sm },
  grade: { flexGrow: 1, gap: SPACING.xs },
  rank: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
