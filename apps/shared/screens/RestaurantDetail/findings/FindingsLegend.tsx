import type { CalendarDate, Finding, VisitMark } from '@placard/domain';
import { formatDate } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { VisitDot } from './VisitDot';

const MARKS: VisitMark[] = ['cited', 'notCited', 'partial'];

interface FindingsLegendProps {
  /** Oldest first, and not empty. */
  visitDates: CalendarDate[];
  findings: Finding[];
}

export function FindingsLegend({ visitDates, findings }: FindingsLegendProps) {
  const t = useTranslate();
  const firstDate = formatDate(t, visitDates[0]!);
  const usedMarks = MARKS.filter(mark => findings.some(({ marks }) => marks.includes(mark)));
  return (
    <View>
      <AppText variant="caption" color="secondary">
        {findings.length > 0
          ? t('detail.findings.legend', { date: firstDate })
          : t('detail.findings.coverage', { date: firstDate })}
      </AppText>
      <View aria-hidden style={styles.keys}>
        {usedMarks.map(mark => (
          <View key={mark} style={styles.key}>
            <VisitDot mark={mark} />
            <AppText variant="caption" color="secondary">
              {t(`detail.findings.marks.${mark}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
