import type { Hours, Listing } from '@placard/domain';
import { openingAt } from '@placard/domain/places';
import { describeOpening } from '@placard/messages';
import { AppText } from '../../../components';
import { useNow, useServices } from '../../../contexts';

export function OpeningStatus({ hours, restaurant }: { hours: Hours; restaurant: Listing }) {
  const opening = openingAt(hours, restaurant, useNow(useServices().device.clock));
  const status = describeOpening(opening);
  return (
    <AppText variant="captionStrong" color="accent" numberOfLines={2}>
      {/* The suffix distinguishes this "Closed" from a closure by the health department. */}
      {opening.openNow ? status : `${status} · see hours`}
    </AppText>
  );
}
