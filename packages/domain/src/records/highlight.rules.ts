import { type CalendarDate, type Grade, type Pest, PESTS } from '../core';
import type { Listing } from '../schemas';
import type { Theme } from './theme.rules';

/** What leads wherever a restaurant is shown. Leaving the records and closure outrank any grade. */
export type Standing = Grade | 'Closed' | 'Unlisted';

export function getStanding(
  restaurant: Pick<Listing, 'listed' | 'status' | 'currentGrade'>,
): Standing {
  if (!restaurant.listed) return 'Unlisted';
  return restaurant.status === 'closed' ? 'Closed' : restaurant.currentGrade;
}

/** What was found on one day. `score` is null where it adds nothing to the grade. */
export interface InspectionHighlight {
  kind: 'inspection';
  date: CalendarDate;
  score: number | null;
  pests: Pest[];
}

export type Highlight =
  | { kind: 'unlisted' | 'clean' }
  | { kind: 'closed'; date: CalendarDate; themes: Theme[] }
  | InspectionHighlight;

const MAX_CLOSURE_THEMES = 2;

function findWorstSighting({ pestSightings }: Listing) {
  const getPestIndex = ({ pests }: { pests: Pest[] }) => PESTS.indexOf(pests[0]!);
  return pestSightings.slice().sort((a, b) => getPestIndex(a) - getPestIndex(b))[0];
}

/** Returns the caution, else the score behind Grade Pending, else the worst recent pest. */
export function getInspectionHighlight(restaurant: Listing): InspectionHighlight | null {
  const { caution, pendingInspection, pestSightings } = restaurant;
  const scored = caution ?? pendingInspection;
  if (scored) {
    const pests = pestSightings.find(({ date }) => date === scored.date)?.pests ?? [];
    return { kind: 'inspection', ...scored, pests };
  }
  const sighting = findWorstSighting(restaurant);
  return sighting ? { kind: 'inspection', score: null, ...sighting } : null;
}

/** Returns the one fact that a row adds to the grade, if there is any. */
export function getHighlight(restaurant: Listing): Highlight | null {
  const { listed, status, closedDate, closureThemes, cleanRecord } = restaurant;
  if (!listed) return { kind: 'unlisted' };
  if (status === 'closed' && closedDate) {
    return { kind: 'closed', date: closedDate, themes: closureThemes.slice(0, MAX_CLOSURE_THEMES) };
  }
  return getInspectionHighlight(restaurant) ?? (cleanRecord ? { kind: 'clean' } : null);
}

/** True if Detail should offer other restaurants. */
export function needsAlternatives({
  status,
  caution,
  recentPests,
  currentGrade,
}: Listing): boolean {
  return (
    status === 'closed' ||
    caution !== null ||
    recentPests.length > 0 ||
    currentGrade === 'B' ||
    currentGrade === 'C'
  );
}
