import type { CalendarDate, Finding, VisitMark } from '@placard/domain';
import { formatDate } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { SPACING } from '../../../constants';
import { VisitDot } from './VisitDot';

const MARK_LABELS: [VisitMark, string][] = [
  ['cited', 'Cited'],
  ['notCited', 'Not cited'],
  ['partial', 'Partial visit, not cited'],
];

interface FindingsLegendProps {
  /** Oldest first, and not empty. */
  visitDates: CalendarDate[];
  findings: Finding[];
}

export function FindingsLegend({ visitDates, findings }: FindingsLegendProps) {
  const firstDate = formatDate(visitDates[0]!);
  const usedLabels = MARK_LABELS.filter(([mark]) =>
    findings.some(({ marks }) => marks.includes(mark)),
  );
  return (
    <View>
      <AppText variant="caption" color="secondary">
        {findings.length > 0
          ? `One mark for each visit from ${firstDate} on, oldest first.`
          : `Covers every visit from ${firstDate} on.`}
      </AppText>
      <View aria-hidden style={styles.keys}>
        {usedLabels.map(([mark, label]) => (
          <View key={mark} style={styles.key}>
            <VisitDot mark={mark} />
            <AppText variant="caption" color="secondary">
              {label}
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
