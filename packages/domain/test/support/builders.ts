import { deriveStanding, deriveTrackRecord, newestFirst } from '../../src';

export const PROPERTY_OPTIONS = { seed: 20260720, numRuns: 100 };

export const CLOSED = 'Establishment Closed by DOHMH.';
export const RECLOSED = 'Establishment re-closed by DOHMH.';
export const REOPENED = 'Establishment re-opened by DOHMH.';

export const DEFAULT_IDENTITY = {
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
};

export function buildListing(fields = {}) {
  return {
    ...DEFAULT_IDENTITY,
    neighborhood: null,
    currentGrade: 'A',
    gradeDate: '2026-01-05',
    latestScore: 9,
    lastInspectionDate: '2026-01-05',
    caution: null,
    status: 'open',
    closedDate: null,
    reopenedDate: null,
    listed: true,
    pestSightings: [],
    ...fields,
  };
}

/** Each argument is `[date, fields]`, where `fields.codes` become violations. The result is sorted newest first. */
export function buildHistory(...visits) {
  const defaults = { action: null, score: null, grade: null, gradeDate: null };
  return visits
    .map(([date, { type = 'Cycle Inspection / Initial Inspection', codes = [], ...fields }]) => ({
      id: `${date} ${type}`,
      date,
      type,
      ...defaults,
      violations: codes.map(code => ({ code, description: null })),
      ...fields,
    }))
    .sort(newestFirst);
}

export function buildDetail(visits, recordDate = '2026-07-20') {
  const inspections = buildHistory(...visits);
  const standing = deriveStanding(inspections);
  return buildListing({
    ...standing,
    ...deriveTrackRecord(inspections, standing, recordDate),
    inspections,
  });
}
