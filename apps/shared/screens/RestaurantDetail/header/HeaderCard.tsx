import {
  displayName,
  type Inspection,
  type Listing,
  type Standing,
  STANDING_LABELS,
  standingOf,
} from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, GradeBadge, ScoreScale, Touchable } from '../../../components';
import { type FaqId, SPACING } from '../../../constants';
import { useOpenFaq, useToday } from '../../../hooks';
import { CautionNotes } from './CautionNotes';
import { ContactLines } from './ContactLines';
import { describeGrade, describeLatestScore } from './header.text';

const FAQ_BY_STANDING: Record<Standing, FaqId> = {
  A: 'scores',
  B: 'scores',
  C: 'scores',
  Pending: 'pending',
  NotYetGraded: 'ungraded',
  None: 'ungraded',
  Closed: 'closures',
  Unlisted: 'coverage',
};

interface HeaderCardProps {
  restaurant: Listing;
  inspections: Inspection[] | undefined;
  /** Omits the score scale and the contact lines. */
  isSummaryOnly: boolean;
}

export function HeaderCard({ restaurant, inspections = [], isSummaryOnly }: HeaderCardProps) {
  const openFaq = useOpenFaq();
  const today = useToday();
  const standing = standingOf(restaurant);
  const grade = describeGrade(restaurant, inspections, today);

  return (
    <Card>
      <View style={styles.summary}>
        <Touchable
          role="link"
          aria-label={`${STANDING_LABELS[standing]}. What it means`}
          onPress={() => openFaq(FAQ_BY_STANDING[standing])}
          style={styles.badge}
        >
          <GradeBadge standing={standing} size="large" />
          <AppText variant="caption" color="accent">
            What it means
          </AppText>
        </Touchable>
        <View style={styles.lines}>
          <AppText role="heading" variant="name" selectable>
            {displayName(restaurant)}
          </AppText>
          {restaurant.cuisine !== null && <AppText color="secondary">{restaurant.cuisine}</AppText>}
          {grade && (
            <View style={styles.grade}>
              <AppText variant="bodyStrong">{grade.title}</AppText>
              <AppText variant="caption" color="secondary">
                {grade.detail}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {restaurant.listed && <CautionNotes restaurant={restaurant} today={today} />}
      {!isSummaryOnly && restaurant.listed && restaurant.latestScore !== null && (
        <ScoreScale
          label="Latest score"
          score={restaurant.latestScore}
          detail={describeLatestScore(restaurant, inspections)}
        />
      )}
      {!isSummaryOnly && <ContactLines restaurant={restaurant} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.lg },
  badge: { alignItems: 'center', gap: SPACING.xs },
  // With large text the badge's link widens, and this column wraps below it.
  lines: { flexGrow: 1, flexBasis: '55%', gap: 2 },
  grade: { marginTop: SPACING.sm },
});
