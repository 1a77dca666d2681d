import type { Hours, Listing } from '@placard/domain';
import { openingAt } from '@placard/domain/places';
import { describeOpening, joinFacts } from '@placard/messages';
import { AppText } from '../../../components';
import { useNow, useServices, useTranslate } from '../../../contexts';

export function OpeningStatus({ hours, restaurant }: { hours: Hours; restaurant: Listing }) {
  const t = useTranslate();
  const opening = openingAt(hours, restaurant, useNow(useServices().device.clock));
  const status = describeOpening(t, opening);
  return (
    <AppText variant="captionStrong" color="accent" numberOfLines={2}>
      {/* The suffix distinguishes this "Closed" from a closure by the health department. */}
      {joinFacts([status, !opening.openNow && t('detail.ratings.seeHours')])}
    </AppText>
  );
}
