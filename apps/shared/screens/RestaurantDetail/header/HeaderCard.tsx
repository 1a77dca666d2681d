import {
  getStanding,
  type Restaurant,
  type RestaurantDetail,
  type Standing,
} from '@placard/domain';
import { formatCuisine, formatName, formatStanding, joinFacts } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, GradeBadge, Touchable } from '../../../components';
import { type FaqId, SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { useBadgeTranslation, useOpenFaq, useTextLayout } from '../../../hooks';
import { RatingsSlot } from '../ratings/RatingsSlot';
import { ContactLines } from './ContactLines';
import { LatestScore } from './LatestScore';
import { RecordNotes } from './RecordNotes';
import { RecordSentences } from './RecordSentences';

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
  restaurant: Restaurant;
  /** Undefined while the API is loading it. */
  detail: RestaurantDetail | undefined;
}

export function HeaderCard({ restaurant, detail }: HeaderCardProps) {
  const t = useTranslate();
  const openFaq = useOpenFaq();
  const { isStacked } = useTextLayout();
  const standing = getStanding(restaurant);
  const standingFaqId = FAQ_BY_STANDING[standing];
  const faqId = standingFaqId === 'scores' && restaurant.caution ? 'newerScore' : standingFaqId;
  const subtitle = joinFacts([formatCuisine(t, restaurant.cuisine), restaurant.neighborhood]);
  const badgeTranslation = useBadgeTranslation(standing);

  return (
    <Card>
      <View style={isStacked ? styles.stackedIdentity : styles.identity}>
        <Touchable
          role="link"
          aria-label={t('detail.header.explainLabel', { standing: formatStanding(t, standing) })}
          onPress={() => openFaq(faqId)}
          style={isStacked ? styles.stackedBadge : styles.badge}
        >
          <GradeBadge standing={standing} size="large" />
          <AppText variant="caption" color="accent" style={styles.badgeLink}>
            {t('detail.header.explain')}
          </AppText>
        </Touchable>
        <View style={styles.lines}>
          <AppText role="heading" variant="name" selectable>
            {formatName(t, restaurant)}
          </AppText>
          {badgeTranslation !== null && <AppText variant="bodyStrong">{badgeTranslation}</AppText>}
          {subtitle !== '' && <AppText color="secondary">{subtitle}</AppText>}
          <RatingsSlot restaurant={restaurant} />
        </View>
      </View>
      <RecordSentences restaurant={restaurant} detail={detail} />
      {restaurant.listed && <RecordNotes restaurant={restaurant} />}
      {restaurant.listed && (
        <LatestScore restaurant={restaurant} inspections={detail?.inspections} />
      )}
      <ContactLines restaurant={restaurant} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stackedIdentity: { gap: SPACING.md },
  badge: { alignItems: 'center', gap: SPACING.xs },
  stackedBadge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badgeLink: { flexShrink: 1 },
  lines: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
