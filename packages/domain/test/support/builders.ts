import { newestFirst } from '../../src';

export const PROPERTY_OPTIONS = { seed: 20260720, numRuns: 100 };

export const CLOSED = 'Establishment Closed by DOHMH.';
export const RECLOSED = 'Establishment re-closed by DOHMH.';
export const REOPENED = 'Establishment re-opened by DOHMH.';

export function buildListing(fields = {}) {
  return {
    id: '1',
    name: 'DROWSY HERON',
    building: '900',
    street: 'GRAND CONCOURSE',
    borough: 'Bronx',
    zip: '10451',
    phone: null,
    cuisine: null,
    lat: null,
    lng: null,
    currentGrade: 'A',
    gradeDate: '2026-01-05',
    latestScore: 9,
    lastInspectionDate: '2026-01-05',
    caution: null,
    status: 'open',
    closedDate: null,
    reopenedDate: null,
    listed: true,
    ...fields,
  };
}

/** Each argument is `[date, fields]`. The result is sorted newest first. */
export function buildHistory(...visits) {
  const defaults = { action: null, score: null, grade: null, gradeDate: null, violations: [] };
  return visits
    .map(([date, { type = 'Cycle Inspection / Initial Inspection', ...fields }]) => ({
      id: `${date} ${type}`,
      date,
      type,
      ...defaults,
      ...fields,
    }))
    .sort(newestFirst);
}
