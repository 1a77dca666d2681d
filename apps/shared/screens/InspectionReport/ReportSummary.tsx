import { type Inspection, isAwarded, isClosing, isFullInspection } from '@placard/domain';
import {
  countOf,
  describeAction,
  describeResultingGrade,
  formatDate,
  formatInspectionType,
  listReportNotes,
} from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, GradeBadge, ScoreScale, TextButton } from '../../components';
import { ICONS, SPACING } from '../../constants';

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
  const { date, score, grade } = inspection;
  const isClosure = isClosing(inspection);
  const awardedGrade = isAwarded(grade) ? grade : null;
  const standing = isClosure ? 'Closed' : awardedGrade;
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.lines}>
          <AppText role="heading" variant="name">
            {formatDate(date)}
          </AppText>
          <AppText color="secondary">{formatInspectionType(inspection)}</AppText>
          <TextButton label={restaurantName} onPress={onOpenRestaurant} />
        </View>
        {standing && <GradeBadge standing={standing} />}
      </View>
      <View>
        <AppText variant="captionStrong" color="secondary">
          Grade from this inspection
        </AppText>
        <AppText>{describeResultingGrade(inspection)}</AppText>
      </View>
      <View>
        <AppText variant="captionStrong" color="secondary">
          Action taken
        </AppText>
        <AppText color={isClosure ? 'danger' : 'text'}>{describeAction(inspection)}</AppText>
      </View>
      {isFullInspection(inspection) ? (
        <ScoreScale label="Score" score={inspection.score} />
      ) : (
        score !== null && <AppText variant="bodyStrong">Score: {countOf(score, 'point')}</AppText>
      )}
      {listReportNotes(inspection).map(note => (
        <Banner key={note} icon={ICONS.info} message={note} isRounded />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  lines: { flex: 1, marginBottom: -SPACING.sm },
});
