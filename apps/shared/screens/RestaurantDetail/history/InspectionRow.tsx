import {
  countOf,
  formatDate,
  type Inspection,
  isClosing,
  isReopening,
  STANDING_LABELS,
} from '@placard/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, InlineGrade, Tag, Touchable } from '../../../components';
import { ICONS, SPACING } from '../../../constants';
import { useStackNavigation } from '../../../hooks';

export const InspectionRow = memo(function InspectionRow({
  inspection,
}: {
  inspection: Inspection;
}) {
  const navigation = useStackNavigation();
  const { id, restaurantId, date, type, score, grade, violations } = inspection;
  const criticalCount = violations.filter(({ critical }) => critical === 'Critical').length;
  const criticalLabel = `${criticalCount} critical`;
  const scoreLabel = score === null ? 'No score' : countOf(score, 'point');
  const labelParts = [
    formatDate(date),
    type,
    scoreLabel,
    grade && STANDING_LABELS[grade],
    criticalCount > 0 && criticalLabel,
    isClosing(inspection) && 'Closed',
    isReopening(inspection) && 'Reopened',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('InspectionReport', { id: restaurantId, inspectionId: id })
      }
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
          {type ?? 'Inspection'}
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
