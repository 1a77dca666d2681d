import { type Change, getTrend } from '@placard/domain';
import { describeChange, joinWithCommas, speakChange, type Translate } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { InlineGrade } from './InlineGrade';

const TRENDS = {
  worse: { labelKey: 'common.trends.worse', icon: ICONS.arrowDown, color: 'danger' },
  better: { labelKey: 'common.trends.better', icon: ICONS.arrowUp, color: 'success' },
  neutral: null,
} as const;

export function getChangeAccessibilityLabel(t: Translate, change: Change): string {
  const trend = getTrend(change);
  const hasDirection = change.kind === 'graded' && trend !== 'neutral';
  return joinWithCommas(t, [
    speakChange(t, change),
    hasDirection && t(`common.spokenTrends.${trend}`),
  ]);
}

export function ChangeLabel({ change }: { change: Change }) {
  const t = useTranslate();
  const trend = TRENDS[getTrend(change)];
  if (change.kind !== 'graded') {
    return (
      <AppText variant="captionStrong" color={trend?.color} style={styles.text}>
        {describeChange(t, change)}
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
            {t(trend.labelKey)}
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
