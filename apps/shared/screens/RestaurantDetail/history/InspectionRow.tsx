import { type Inspection, isClosing, isPartialVisit, isReopening } from '@placard/domain';
import {
  formatDate,
  formatInspectionType,
  formatPoints,
  formatStanding,
  joinFacts,
  joinWithCommas,
} from '@placard/messages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, InlineGrade, Tag, Touchable } from '../../../components';
import { ICONS, SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { useOpenReport } from './useOpenReport';

export const InspectionRow = memo(function InspectionRow({
  inspection,
}: {
  inspection: Inspection;
}) {
  const t = useTranslate();
  const openReport = useOpenReport();
  const { date, score, grade, violations } = inspection;
  const type = formatInspectionType(t, inspection);
  const typeLabel = joinFacts([
    type,
    isPartialVisit(inspection) && t('detail.history.partialVisit'),
  ]);
  const criticalCount = violations.filter(({ critical }) => critical === 'Critical').length;
  const criticalLabel = t('detail.history.criticalCount', { count: criticalCount });
  const scoreLabel = score === null ? t('detail.history.noScore') : formatPoints(t, score);
  const labelParts = [
    formatDate(t, date),
    typeLabel,
    scoreLabel,
    grade && formatStanding(t, grade),
    criticalCount > 0 && criticalLabel,
    isClosing(inspection) && t('record.changes.closed'),
    isReopening(inspection) && t('record.changes.reopened'),
  ];

  return (
    <Touchable
      aria-label={joinWithCommas(t, labelParts)}
      onPress={() => openReport(inspection)}
      style={styles.row}
    >
      <View style={styles.lines}>
        <View style={[styles.line, styles.heading]}>
          <AppText variant="rowTitle">{formatDate(t, date)}</AppText>
          <View style={styles.line}>
            <AppText color={score === null ? 'secondary' : 'text'}>{scoreLabel}</AppText>
            {grade && <InlineGrade grade={grade} />}
          </View>
        </View>
        <AppText variant="caption" color="secondary">
          {typeLabel}
        </AppText>
        <View style={styles.line}>
          {isClosing(inspection) && <Tag label={t('record.changes.closed')} fill="dangerFill" />}
          {isReopening(inspection) && (
            <Tag label={t('record.changes.reopened')} fill="accentFill" />
          )}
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
