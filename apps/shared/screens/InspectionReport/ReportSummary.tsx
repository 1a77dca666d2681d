import { formatDate, type Inspection, isClosing, STANDING_LABELS } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, GradeBadge, ScoreScale, TextButton } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { listReportNotes } from './report.text';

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
  const { date, type, action, score, grade } = inspection;
  const isClosure = isClosing(inspection);
  const standing = isClosure ? 'Closed' : grade;
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.lines}>
          <AppText role="heading" variant="name">
            {formatDate(date)}
          </AppText>
          <AppText color="secondary">{type ?? 'Inspection'}</AppText>
          <TextButton label={restaurantName} onPress={onOpenRestaurant} />
        </View>
        {standing && <GradeBadge standing={standing} />}
      </View>
      <View>
        <AppText variant="captionStrong" color="secondary">
          Grade from this inspection
        </AppText>
        <AppText>{grade ? STANDING_LABELS[grade] : 'None was given'}</AppText>
      </View>
      <View>
        <AppText variant="captionStrong" color="secondary">
          Action taken
        </AppText>
        <AppText color={isClosure ? 'danger' : 'text'}>{action ?? 'None on record'}</AppText>
      </View>
      {score === null ? (
        <AppText color="secondary">This inspection was not scored.</AppText>
      ) : (
        <ScoreScale label="Score" score={score} />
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
