export const BOROUGHS = ['Manhattan', 'Brooklyn', 'Queens', 'Bronx', 'Staten Island'] as const;
export type Borough = (typeof BOROUGHS)[number];

export const LETTERS = ['A', 'B', 'C'] as const;
export type Letter = (typeof LETTERS)[number];

export const GRADES = [...LETTERS, 'Pending', 'NotYetGraded', 'None'] as const;
export type Grade = (typeof GRADES)[number];

export const STATUSES = ['open', 'closed', 'reopened'] as const;
export type Status = (typeof STATUSES)[number];

export const EVENT_KINDS = ['graded', 'closed', 'reopened', 'poorScore'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const PESTS = ['rats', 'mice', 'roaches'] as const;
export type Pest = (typeof PESTS)[number];

export const SORT_ORDERS = ['best', 'nearest', 'cleanest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const CRITICAL_FLAGS = ['Critical', 'Not Critical', 'Not Applicable'] as const;
export type CriticalFlag = (typeof CRITICAL_FLAGS)[number];

export const CITY_TIME_ZONE = 'America/New_York';

export const FEED_DAYS = 30;
export const MAX_FEED_DAYS = 366;

export const DEFAULT_PAGE_SIZE = 20;

export const QUERY_LENGTH = { min: 2, max: 500 } as const;

export interface Position {
  lat: number;
  lng: number;
}
