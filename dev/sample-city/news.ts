import { addDays, BAND_FLOORS, type CalendarDate } from '@placard/domain';
import { ACTIONS, type InventedRestaurant, type InventedVisit, TYPES } from '../support/city.rows';
import { inventCity } from './city';

/** How one restaurant differs between two consecutive days. */
interface DayChange {
  /** The city's grade codes on the first day, newest first. */
  previousGrades: string[];
  grade: string | undefined;
  newVisits: InventedVisit[];
}

const hasAction = (action: string) => (change: DayChange) =>
  change.newVisits.some(visit => visit.action === action);

const isPoorScore = ({ type, action, score }: InventedVisit) =>
  type === TYPES.initial && action === undefined && Number(score) >= BAND_FLOORS.C;

const NEWS_MATCHERS: Record<string, (change: DayChange) => boolean> = {
  Upgrade: ({ previousGrades: [last], grade }) => (last === 'B' || last === 'C') && grade === 'A',
  Downgrade: ({ previousGrades: [last, earlier], grade }) =>
    last === 'Z' && earlier === 'A' && (grade === 'B' || grade === 'C'),
  'Pending resolved': ({ previousGrades: [last], grade, newVisits }) =>
    last === 'Z' && grade !== 'Z' && newVisits.length === 0,
  Closure: hasAction(ACTIONS.closed),
  'Re-closure': hasAction(ACTIONS.reclosed),
  Reopening: hasAction(ACTIONS.reopened),
  'Poor score, still A': ({ grade, newVisits }) => grade === 'A' && newVisits.some(isPoorScore),
};

export const NEWS_KINDS = Object.keys(NEWS_MATCHERS);

function listGrades({ visits }: InventedRestaurant): string[] {
  return visits
    .toSorted((a, b) => b.date.localeCompare(a.date))
    .flatMap(({ grade }) => (grade && grade !== 'N' ? grade : []));
}

/** Returns a different restaurant for each kind of news that the sample city has on `date`. */
export function findNewsExamples(date: CalendarDate): Map<string, InventedRestaurant> {
  const previousCity = new Map(
    inventCity(addDays(date, -1)).map(restaurant => [restaurant.camis, restaurant]),
  );
  const examples = new Map<string, InventedRestaurant>();
  for (const restaurant of inventCity(date)) {
    const previous = previousCity.get(restaurant.camis);
    if (!previous) continue;
    const change = {
      previousGrades: listGrades(previous),
      grade: listGrades(restaurant)[0],
      newVisits: restaurant.visits.filter(visit => visit.date === date),
    };
    const kind = NEWS_KINDS.find(name => !examples.has(name) && NEWS_MATCHERS[name]!(change));
    if (kind) examples.set(kind, restaurant);
  }
  return examples;
}
