import { type Inspection, isAwarded, isClosing, isFullInspection } from '@placard/domain';
import {
  describeAction,
  describeResultingGrade,
  formatDate,
  formatInspectionType,
  formatPoints,
  listReportNotes,
} from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, GradeBadge, ScoreScale, TextButton } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { useTextLayout } from '../../hooks';

interface ReportSummaryProps {
  inspection: Inspection;
  restaurantName: string;
  onOpenRestaurant: () => void;
}

export function ReportSummary({
  inspection,
  restaurantName,
  onOpenRestaurant,
}: ReportSummaryProps) {
  const t = useTranslate();
  const { isStacked } = useTextLayout();
  const { date, score, grade } = inspection;
  const isClosure = isClosing(inspection);
  const awardedGrade = isAwarded(grade) ? grade : null;
  const standing = isClosure ? 'Closed' : awardedGrade;
  return (
    <Card>
      <View style={[styles.heading, isStacked && styles.stackedHeading]}>
        <View style={styles.lines}>
          <AppText role="heading" variant="name">
            {formatDate(t, date)}
          </AppText>
          <AppText color="secondary">{formatInspectionType(t, inspection)}</AppText>
          <TextButton label={restaurantName} onPress={onOpenRestaurant} />
        </View>
        {standing && <GradeBadge standing={standing} />}
      </View>
      <View>
        <AppText variant="captionStrong" color="secondary">
          {t('detail.report.grade')}
        </AppText>
        <AppText>{describeResultingGrade(t, inspection)}</AppText>
      </View>
      <View>
        <AppText variant="captionStrong" color="secondary">
          {t('detail.report.action')}
        </AppText>
        <AppText color={isClosure ? 'danger' : 'text'}>{describeAction(t, inspection)}</AppText>
      </View>
      {isFullInspection(inspection) ? (
        <ScoreScale label={t('detail.report.score')} score={inspection.score} />
      ) : (
        score !== null && (
          <AppText variant="bodyStrong">
            {t('detail.report.partialScore', { points: formatPoints(t, score) })}
          </AppText>
        )
      )}
      {listReportNotes(t, inspection).map(note => (
        <Banner key={note} icon={ICONS.info} message={note} isRounded />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stackedHeading: { flexDirection: 'column-reverse' },
  lines: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', marginBottom: -SPACING.sm },
});
