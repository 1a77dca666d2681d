import { type Change, getTrend } from '@placard/domain';
import { describeChange, speakChange } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { ICONS, SPACING } from '../../constants';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { InlineGrade } from './InlineGrade';

const TRENDS = {
  worse: { label: 'Worse', icon: ICONS.arrowDown, color: 'danger' },
  better: { label: 'Better', icon: ICONS.arrowUp, color: 'success' },
  neutral: null,
} as const;

export function getChangeAccessibilityLabel(change: Change): string {
  const trend = getTrend(change);
  const hasDirection = change.kind === 'graded' && trend !== 'neutral';
  return hasDirection ? `${speakChange(change)}, ${trend}` : speakChange(change);
}

export function ChangeLabel({ change }: { change: Change }) {
  const trend = TRENDS[getTrend(change)];
  if (change.kind !== 'graded') {
    return (
      <AppText variant="captionStrong" color={trend?.color} style={styles.text}>
        {describeChange(change)}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <InlineGrade grade={change.from} />
      <AppText variant="bodyStrong">{' → '}</AppText>
      <InlineGrade grade={change.to} />
      {trend && (
        <View style={[styles.row, styles.trend]}>
          <Icon icon={trend.icon} size={12} color={trend.color} />
          <AppText variant="captionStrong" color={trend.color}>
            {trend.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center' },
  trend: { gap: 2, marginLeft: SPACING.sm },
});
