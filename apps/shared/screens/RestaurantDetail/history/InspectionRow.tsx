import { type Inspection, isClosing, isPartialVisit, isReopening } from '@placard/domain';
import { countOf, formatDate, formatInspectionType, STANDING_LABELS } from '@placard/messages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, InlineGrade, Tag, Touchable } from '../../../components';
import { ICONS, SPACING } from '../../../constants';
import { useOpenReport } from './useOpenReport';

export const InspectionRow = memo(function InspectionRow({
  inspection,
}: {
  inspection: Inspection;
}) {
  const openReport = useOpenReport();
  const { date, score, grade, violations } = inspection;
  const type = formatInspectionType(inspection);
  const typeLabel = isPartialVisit(inspection) ? `${type} · partial visit` : type;
  const criticalCount = violations.filter(({ critical }) => critical === 'Critical').length;
  const criticalLabel = `${criticalCount} critical`;
  const scoreLabel = score === null ? 'No score' : countOf(score, 'point');
  const labelParts = [
    formatDate(date),
    typeLabel,
    scoreLabel,
    grade && STANDING_LABELS[grade],
    criticalCount > 0 && criticalLabel,
    isClosing(inspection) && 'Closed',
    isReopening(inspection) && 'Reopened',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openReport(inspection)}
      style={styles.row}
    >
      <View style={styles.lines}>
        <View style={[styles.line, styles.heading]}>
          <AppText variant="rowTitle">{formatDate(date)}</AppText>
          <View style={styles.line}>
            <AppText color={score === null ? 'secondary' : 'text'}>{scoreLabel}</AppText>
            {grade && <InlineGrade grade={grade} />}
          </View>
        </View>
        <AppText variant="caption" color="secondary">
          {typeLabel}
        </AppText>
        <View style={styles.line}>
          {isClosing(inspection) && <Tag label="Closed" fill="dangerFill" />}
          {isReopening(inspection) && <Tag label="Reopened" fill="accentFill" />}
          {criticalCount > 0 && (
            <AppText variant="captionStrong" color="danger">
              ● {criticalLabel}
            </AppText>
          )}
        </View>
      </View>
      <Icon icon={ICONS.chevronRight} size={13} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  heading: { justifyContent: 'space-between' },
});
