import { type Finding, getThemeTier } from '@placard/domain';
import { formatShortDate, formatTheme } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { type ColorName, FINDING_ICONS, SPACING } from '../../../constants';
import { useToday, useTranslate } from '../../../contexts';
import { useOpenReport } from '../history/useOpenReport';
import { VisitDot } from './VisitDot';

function getColor({ theme, isRecent }: Finding): ColorName {
  const tier = getThemeTier(theme);
  if (!isRecent || tier === 'upkeep') return 'secondary';
  return tier === 'serious' ? 'danger' : 'caution';
}

export function FindingRow({ finding }: { finding: Finding }) {
  const t = useTranslate();
  const openReport = useOpenReport();
  const { theme, marks, lastCitedIn } = finding;
  const color = getColor(finding);
  const date = formatShortDate(t, lastCitedIn.date, useToday());
  const citedCount = marks.filter(mark => mark === 'cited').length;

  return (
    <Touchable
      aria-label={t('detail.findings.rowLabel', {
        theme: formatTheme(t, theme),
        citedCount,
        count: marks.length,
        date,
      })}
      onPress={() => openReport(lastCitedIn)}
      style={styles.row}
    >
      <Icon icon={FINDING_ICONS[theme]} size={18} color={color} />
      <View style={styles.lines}>
        <AppText variant="bodyStrong">{formatTheme(t, theme)}</AppText>
        <AppText variant="caption" color={color}>
          {t('detail.findings.lastCited', { date })}
        </AppText>
      </View>
      <View style={styles.dots}>
        {marks.map((mark, index) => (
          <VisitDot key={index} mark={mark} color={color} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  lines: { flex: 1 },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '42%',
  },
});
