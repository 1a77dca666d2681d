import { type Finding, getThemeTier } from '@placard/domain';
import { countOf, formatShortDate, THEME_LABELS } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { type ColorName, FINDING_ICONS, SPACING } from '../../../constants';
import { useToday } from '../../../contexts';
import { useOpenReport } from '../history/useOpenReport';
import { VisitDot } from './VisitDot';

function getColor({ theme, isRecent }: Finding): ColorName {
  const tier = getThemeTier(theme);
  if (!isRecent || tier === 'upkeep') return 'secondary';
  return tier === 'serious' ? 'danger' : 'caution';
}

export function FindingRow({ finding }: { finding: Finding }) {
  const openReport = useOpenReport();
  const { theme, marks, lastCitedIn } = finding;
  const color = getColor(finding);
  const date = formatShortDate(lastCitedIn.date, useToday());
  const citedCount = marks.filter(mark => mark === 'cited').length;

  return (
    <Touchable
      aria-label={`${THEME_LABELS[theme]}: cited at ${citedCount} of ${countOf(marks.length, 'visit')}, last on ${date}`}
      onPress={() => openReport(lastCitedIn)}
      style={styles.row}
    >
      <Icon icon={FINDING_ICONS[theme]} size={18} color={color} />
      <View style={styles.lines}>
        <AppText variant="bodyStrong">{THEME_LABELS[theme]}</AppText>
        <AppText variant="caption" color={color}>
          Last cited {date}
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
