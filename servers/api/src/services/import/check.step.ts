import { type CalendarDate, isAwarded, isClosing, isReopening, toDayNumber } from '@placard/domain';
import type { InspectionRecord } from '../../db/repositories/inspection.repository';
import type { StoredRestaurant } from '../../db/repositories/restaurant.repository';
import type { DerivedRestaurant } from './derive.step';

export const FORCE_HINT = 'If that is right, import it with --force.';

/** No limit applies to this many records or fewer. */
export const MAX_TOLERATED_COUNT = 20;

const GUARDED_FIELDS = ['name', 'street', 'lat', 'cuisine'] as const;

interface Baseline {
  storedDate: CalendarDate | null;
  publishedDate: CalendarDate | null;
  restaurantCount: number;
  /** Older inspections roll off in the normal course. */
  firstRecentDate: CalendarDate;
  /** Stored inspections since `firstRecentDate`, at the restaurants that are still published. */
  recentInspectionCount: number;
}

/** Returns a function that counts losses by cause, and throws once they exceed `percent` of `total`. */
function createLossCounter(noun: string, total: number, percent: number) {
  const maxCount = Math.max(MAX_TOLERATED_COUNT, (total * percent) / 100);
  const causes = new Set<string>();
  let count = 0;
  return (cause: string, increment = 1) => {
    causes.add(cause);
    count += increment;
    if (count <= maxCount) return;
    throw new Error(
      `At least ${count} of ${total} ${noun} ${[...causes].join(' or ')}, which is over the limit of ${Number(percent.toFixed(2))}%. ${FORCE_HINT}`,
    );
  };
}

function findInspectionLoss(stored: InspectionRecord, published: InspectionRecord | undefined) {
  if (!published) return 'vanished';
  if (isAwarded(stored.grade) && !isAwarded(published.grade)) return 'lost their grade';
  if (stored.score !== null && published.score === null) return 'lost their score';
  if (
    isClosing(stored) !== isClosing(published) ||
    isReopening(stored) !== isReopening(published)
  ) {
    return 'changed their closure action';
  }
}

/** Creates the checks that refuse data which is older than the stored data, or has lost too much. */
export function createLossGuard(baseline: Baseline) {
  const { storedDate, publishedDate, restaurantCount, recentInspectionCount } = baseline;
  if (storedDate && (publishedDate ?? '') < storedDate) {
    throw new Error(
      `The data is dated ${publishedDate}, older than ours of ${storedDate}. ${FORCE_HINT}`,
    );
  }
  const dayCount =
    storedDate && publishedDate ? toDayNumber(publishedDate) - toDayNumber(storedDate) : 0;
  const countGone = createLossCounter('restaurants', restaurantCount, 2 + 0.1 * dayCount);
  const countFieldLoss = createLossCounter('restaurants', restaurantCount, 2);
  const countInspectionLoss = createLossCounter('recent inspections', recentInspectionCount, 0.2);
  const countViolationLoss = createLossCounter(
    'recent inspections',
    recentInspectionCount,
    1 + 0.05 * dayCount,
  );

  function checkRestaurant({ identity, history }: DerivedRestaurant, stored: StoredRestaurant) {
    const field = GUARDED_FIELDS.find(
      name => stored.identity[name] !== null && identity[name] === null,
    );
    if (field) countFieldLoss(`lost their ${field === 'lat' ? 'coordinates' : field}`);

    for (const inspection of stored.history) {
      if (inspection.date < baseline.firstRecentDate) continue;
      const published = history.find(({ id }) => id === inspection.id);
      const loss = findInspectionLoss(inspection, published);
      if (loss) countInspectionLoss(loss);
      const codes = published?.citations.map(([code]) => code);
      if (codes && inspection.citations.some(([code]) => !codes.includes(code)))
        countViolationLoss('lost a violation');
    }
  }

  return { checkRestaurant, checkGoneCount: (count: number) => countGone('are gone', count) };
}

export type LossGuard = ReturnType<typeof createLossGuard>;
