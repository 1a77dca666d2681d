import {
  EVENT_KINDS,
  type EventKind,
  type FeedQuery,
  type Grade,
  parseFilters,
} from '@placard/domain';
import { resolveFilterConflicts } from '../../components';
import type { TabParams } from '../../types';

export interface FeedCriteria extends Pick<
  FeedQuery,
  'borough' | 'neighborhood' | 'grade' | 'trend'
> {
  kind: EventKind;
}

export const NO_FEED_FILTERS = {
  borough: undefined,
  neighborhood: undefined,
  grade: undefined,
  trend: undefined,
};

export function hasFeedFilters({ borough, neighborhood, grade, trend }: FeedCriteria): boolean {
  return [borough, neighborhood, grade, trend].some(value => value !== undefined);
}

/** Returns the values of the grade filter that a row of this list can have. */
export function listFeedGrades({ kind, trend }: FeedCriteria): Grade[] {
  if (kind !== 'graded') return ['A', 'B', 'C', 'Pending', 'NotYetGraded'];
  return trend === 'worse' ? ['B', 'C'] : ['A', 'B', 'C', 'Pending'];
}

/** Drops from `params` every filter that cannot match, or that this screen has no control for. */
export function parseFeedCriteria(params: NonNullable<TabParams['GradeUpdates']>): FeedCriteria {
  const kind = EVENT_KINDS.find(value => value === params.kind) ?? 'graded';
  const trend = kind === 'graded' && params.trend === 'worse' ? 'worse' : undefined;
  const { borough, neighborhood } = resolveFilterConflicts(parseFilters(params));
  const grade = listFeedGrades({ kind, trend }).find(value => value === params.grade);
  return { kind, borough, neighborhood, grade, trend };
}
